import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { FormScreen } from "@/components/form/FormScreen";
import { ActionRow } from "@/components/ui/ActionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { showToast } from "@/hooks/toasts";
import { useIncubationForm, type IncubationFormOptions } from "@/hooks/useIncubationForm";
import { useToday } from "@/hooks/useToday";
import { findVariety } from "@/lib/catalog/catalog";
import { MILESTONE_KINDS } from "@/lib/incubation/milestones";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { DailyCareSection } from "./DailyCareSection";
import { DateFieldGroup } from "./DateFieldGroup";
import { DraftConflictNotice } from "./DraftConflictNotice";
import { EggSourceField } from "./EggSourceField";
import { OffsetField } from "./OffsetField";
import { RunFieldGroup } from "./RunFieldGroup";
import { TargetFieldsSection } from "./TargetFieldsSection";
import { VarietyField } from "./VarietyField";

export function IncubationForm(options: IncubationFormOptions): ReactNode {
  const { incubation, history } = options;
  const navigation = useRootNavigation();
  const today = useToday();
  const { form, run, loadTemplate, saveIncubation } = useIncubationForm(options);
  const [prefill, method] = useWatch({ control: form.control, name: ["prefill", "method"] });
  const variety = prefill ? findVariety(prefill.varietyId) : undefined;
  const canClone = !incubation && history.incubators.length > 0;

  function resetToDefaults(varietyId: string): void {
    loadTemplate({ varietyId });
    showToast("success", "Targets and days reset");
  }

  return (
    <FormScreen form={form} title={incubation ? "Edit incubation" : "New incubation"} onSubmit={saveIncubation}>
      <VarietyField />
      <RunFieldGroup history={history} />
      <Section title="Dates">
        <DateFieldGroup today={today} canPlanBackward={!incubation || incubation.setDate > today} />
        {prefill && (
          <RowGroup>
            {MILESTONE_KINDS.map((kind) => (
              <OffsetField key={kind} kind={kind} today={today} />
            ))}
          </RowGroup>
        )}
        <DraftConflictNotice run={run} today={today} />
      </Section>
      {prefill && <TargetFieldsSection variety={variety} />}
      {(variety || canClone) && (
        <RowGroup>
          {variety && (
            <ActionRow icon="refresh" title="Reset to variety defaults" onPress={() => resetToDefaults(variety.id)} />
          )}
          {canClone && (
            <ActionRow icon="copy-outline" title="Clone from…" onPress={() => navigation.navigate("ClonePicker")} />
          )}
        </RowGroup>
      )}
      {prefill && method === "incubator" && <DailyCareSection varietyId={prefill.varietyId} />}
      <Section title="For your records">
        <RowGroup>
          <EggSourceField history={history} />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
