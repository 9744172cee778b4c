import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { FormScreen } from "@/components/form/FormScreen";
import { NumberField } from "@/components/form/NumberField";
import { Stepper } from "@/components/form/Stepper";
import { EggsSetPrompt } from "@/components/incubation/EggsSetPrompt";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { useEntryEditor } from "@/hooks/useEntryEditor";
import { useTextField } from "@/hooks/useTextField";
import { useToday } from "@/hooks/useToday";
import { useFormValues, useValidatedForm } from "@/hooks/useValidatedForm";
import type { Incubation } from "@/lib/incubation/schema";
import type { Weighing } from "@/lib/log/entries";
import {
  createWeighing,
  findWeighingFormErrors,
  formatWeightInput,
  getNewWeighingValues,
  getStoredWeighingValues,
  type WeighingValues,
} from "@/lib/log/weighingForm";
import { formatWeight, getGramsPerEgg, type WeightUnit } from "@/lib/log/weight";
import { updatePreferences, usePreferences } from "@/stores/preferencesStore";
import { EntryDateField } from "./EntryDateField";

const UNIT_SEGMENTS: Segment<WeightUnit>[] = [
  { value: "g", label: "Grams" },
  { value: "oz", label: "Ounces" },
];

type WeighingFormProps = { incubation: Incubation; entry?: Weighing };

export function WeighingForm({ incubation, entry }: WeighingFormProps): ReactNode {
  const today = useToday();
  const initialUnit = usePreferences((preferences) => preferences.weightUnit);
  const { entryId, saveEntry, deleteEntry } = useEntryEditor(incubation.id, entry);
  const form = useValidatedForm(
    entry ? getStoredWeighingValues(entry, initialUnit) : getNewWeighingValues(incubation, entryId, today, initialUnit),
    (currentValues) => findWeighingFormErrors(incubation, currentValues, today),
  );
  const values = useFormValues(form.control);
  const { field: weightField, fieldState: weightState } = useController({ control: form.control, name: "weight" });
  const eggCountField = useTextField(form.control, "eggCount");
  const gramsPerEgg = getGramsPerEgg(createWeighing(values));

  // The figure is what the scale showed, so changing the unit relabels it and does not convert it.
  function handleUnitChange(unit: WeightUnit): void {
    form.setValue("weight", formatWeightInput(values));
    form.setValue("unit", unit, { shouldDirty: true });
  }

  async function handleSubmit(submittedValues: WeighingValues): Promise<void> {
    await saveEntry(createWeighing(submittedValues));
    updatePreferences({ weightUnit: submittedValues.unit });
  }

  return (
    <FormScreen form={form} title="Weighing" onSubmit={handleSubmit} onDelete={deleteEntry}>
      <EggsSetPrompt incubation={incubation} />
      <RowGroup>
        <NumberField
          label="Total weight"
          description={
            Number.isFinite(gramsPerEgg) ? `${formatWeight(gramsPerEgg, values.unit)} an egg` : "Without the tray"
          }
          suffix={values.unit}
          isDecimal
          isWide
          autoFocus={!entry}
          value={formatWeightInput(values)}
          error={weightState.error?.message}
          onChangeText={weightField.onChange}
          onBlur={weightField.onBlur}
        />
        <Stepper label="Eggs weighed" {...eggCountField} />
        <Row
          title="Unit"
          hasControl
          trailing={
            <SegmentedControl
              label="Weight unit"
              segments={UNIT_SEGMENTS}
              value={values.unit}
              onChange={handleUnitChange}
            />
          }
        />
      </RowGroup>
      <EntryDateField incubation={incubation} />
      <Footnote>
        Weigh the same eggs each time. Pipwell follows the weight of an average egg, so taking eggs out doesn’t count as
        loss.
      </Footnote>
    </FormScreen>
  );
}
