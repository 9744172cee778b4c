import { StackActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { EggTile } from "@/components/egg/EggTile";
import { FormScreen } from "@/components/form/FormScreen";
import { Stepper } from "@/components/form/Stepper";
import { EggsSetPrompt } from "@/components/incubation/EggsSetPrompt";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useArchiveIncubation } from "@/hooks/useIncubationMutations";
import { useTextField } from "@/hooks/useTextField";
import { useToday } from "@/hooks/useToday";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { parseOptionalCount } from "@/lib/incubation/counts";
import { formatRunName } from "@/lib/incubation/runName";
import { findFieldErrors, type Incubation } from "@/lib/incubation/schema";
import { findEventDateError } from "@/lib/log/edits";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";
import { HatchDateField } from "./HatchDateField";

type FinishValues = { eggsHatched: string; actualHatchDate: IsoDate | null };

type FinishFormProps = { incubation: Incubation };

export function FinishForm({ incubation }: FinishFormProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const today = useToday();
  const { mutateAsync: archiveIncubation } = useArchiveIncubation();
  const form = useValidatedForm<FinishValues>(
    { eggsHatched: "", actualHatchDate: incubation.actualHatchDate },
    (values) => ({
      eggsHatched: findFieldErrors(applyResult(incubation, values)).eggsHatched,
      actualHatchDate: values.actualHatchDate
        ? findEventDateError(incubation, values.actualHatchDate, today)
        : undefined,
    }),
  );
  const hatchedField = useTextField(form.control, "eggsHatched");
  const { field: dateField, fieldState: dateState } = useController({ control: form.control, name: "actualHatchDate" });

  async function handleSubmit(values: FinishValues): Promise<void> {
    await archiveIncubation({ id: incubation.id, edit: (stored) => applyResult(stored, values) });
    navigation.dispatch(StackActions.popTo("IncubationDetail", { incubationId: incubation.id }));
  }

  return (
    <FormScreen form={form} title="Finish run" submitLabel="Archive" onSubmit={handleSubmit}>
      <View style={tw`items-center gap-1 py-4`}>
        <EggTile varietyId={incubation.varietyId} size={80} />
        <Text variant="heading" role="heading" style={tw`mt-2 text-center`}>
          How did the hatch go?
        </Text>
        <Text color="textSecondary" style={tw`text-center`}>
          {incubation.varietyName} · {formatRunName(incubation)}
        </Text>
      </View>
      <EggsSetPrompt incubation={incubation} />
      <RowGroup>
        <Stepper
          label="Hatched"
          description={
            incubation.eggsFertile === null ? `Of ${incubation.eggsSet} set` : `Of ${incubation.eggsFertile} fertile`
          }
          isOptional
          {...hatchedField}
        />
        <HatchDateField
          schedule={incubation}
          today={today}
          value={dateField.value}
          error={dateState.error?.message}
          onChange={dateField.onChange}
        />
      </RowGroup>
      <Footnote>You can skip both. A run without a hatched count is left out of your hatch rates.</Footnote>
    </FormScreen>
  );
}

function applyResult(incubation: Incubation, { eggsHatched, actualHatchDate }: FinishValues): Incubation {
  return { ...incubation, eggsHatched: parseOptionalCount(eggsHatched), actualHatchDate };
}
