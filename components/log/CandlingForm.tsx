import { StackActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FormScreen } from "@/components/form/FormScreen";
import { Stepper } from "@/components/form/Stepper";
import { EggsSetPrompt } from "@/components/incubation/EggsSetPrompt";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { StatRow, type Stat } from "@/components/ui/StatRow";
import { useEntryEditor } from "@/hooks/useEntryEditor";
import { useTextField } from "@/hooks/useTextField";
import { useToday } from "@/hooks/useToday";
import { useFormValues, useValidatedForm } from "@/hooks/useValidatedForm";
import { isTooDarkToCandle } from "@/lib/catalog/catalog";
import { parseOptionalCount } from "@/lib/incubation/counts";
import { getDayNumber } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";
import { countCandledEggs, getCandlingStage } from "@/lib/log/candling";
import { findEntryErrors, saveLogEntry } from "@/lib/log/edits";
import type { Candling } from "@/lib/log/entries";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";
import { CandlingGuide } from "./CandlingGuide";
import { EntryDateField } from "./EntryDateField";
import { NoteField } from "./NoteField";

type CandlingValues = Record<"date" | "clearCount" | "stoppedCount" | "note", string>;

type CandlingFormProps = { incubation: Incubation; entry?: Candling };

export function CandlingForm({ incubation, entry }: CandlingFormProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const today = useToday();
  const { entryId, saveEntry, deleteEntry } = useEntryEditor(incubation.id, entry);
  const form = useValidatedForm<CandlingValues>(
    {
      date: entry?.date ?? today,
      clearCount: String(entry?.clearCount ?? 0),
      stoppedCount: String(entry?.stoppedCount ?? 0),
      note: entry?.note ?? "",
    },
    (values) => findEntryErrors(incubation, createCandling(entryId, values), today),
  );
  const clearField = useTextField(form.control, "clearCount");
  const stoppedField = useTextField(form.control, "stoppedCount");
  const draft = createCandling(entryId, useFormValues(form.control));
  const dayNumber = getDayNumber(incubation, draft.date);

  function switchToWeighing(): void {
    navigation.dispatch(StackActions.replace("WeighingForm", { incubationId: incubation.id }));
  }

  return (
    <FormScreen
      form={form}
      title={dayNumber >= 0 ? `Candling · Day ${dayNumber}` : "Candling"}
      onSubmit={(values) => saveEntry(createCandling(entryId, values))}
      onDelete={deleteEntry}
    >
      <CandlingGuide stage={getCandlingStage(dayNumber, incubation.periodDays)} />
      {dayNumber < incubation.candleDay && (
        <Notice
          icon="hourglass"
          tone="warning"
          message={`Before day ${incubation.candleDay} a fertile egg can still look clear.`}
        />
      )}
      {isTooDarkToCandle(incubation.varietyId) && (
        <Notice
          icon="scale"
          tone="warning"
          message="These shells may be too dark to see through."
          action={{ label: "Weigh them instead", onPress: switchToWeighing }}
        />
      )}
      <EggsSetPrompt incubation={incubation} />
      <RowGroup>
        <Stepper label="Clear" description="Never started" {...clearField} />
        <Stepper label="Stopped" description="Blood ring or no growth" {...stoppedField} />
        <StatRow stats={getStats(saveLogEntry(incubation, draft), draft)} />
      </RowGroup>
      <Footnote style={tw`text-center`}>Not sure about an egg? Leave it in and look again.</Footnote>
      {incubation.isFertileCountManual && (
        <Footnote style={tw`text-center`}>
          You entered the fertile count yourself, so candling leaves it as it is.
        </Footnote>
      )}
      <NoteField />
      <EntryDateField incubation={incubation} />
    </FormScreen>
  );
}

function createCandling(id: string, { date, clearCount, stoppedCount, note }: CandlingValues): Candling {
  return {
    id,
    kind: "candling",
    date,
    clearCount: parseOptionalCount(clearCount) ?? 0,
    stoppedCount: parseOptionalCount(stoppedCount) ?? 0,
    note: note.trim(),
  };
}

function getStats(incubation: Incubation, candling: Candling): Stat[] {
  const { candledCount, developingCount } = countCandledEggs(incubation, candling);
  // An invalid draft gives a negative count or NaN.
  const formatStat = (count: number | null): string => (count !== null && count >= 0 ? String(count) : "—");
  return [
    { label: "Candled", value: formatStat(candledCount) },
    { label: "Fertile", value: formatStat(incubation.eggsFertile) },
    { label: "Still developing", value: formatStat(developingCount), color: "primary" },
  ];
}
