import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { UnitControl } from "@/components/incubation/UnitControl";
import { Footnote } from "@/components/ui/Footnote";
import { Section } from "@/components/ui/Section";
import type { Variety } from "@/lib/catalog/variety";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import { STAGES, TARGET_NOTES } from "@/lib/incubation/stages";
import type { TemperatureUnit } from "@/lib/incubation/temperature";
import { parseTemperatureInput } from "@/lib/incubation/temperatureInput";
import { StageFieldGroup } from "./StageFieldGroup";

type TargetFieldsSectionProps = { variety: Variety | undefined };

export function TargetFieldsSection({ variety }: TargetFieldsSectionProps): ReactNode {
  const { control, getValues, setValue } = useFormContext<IncubationFormValues>();
  const [unit, method] = useWatch({ control, name: ["unit", "method"] });

  // A valid temperature is converted. Invalid text is kept as typed, since it may have been meant in `nextUnit`.
  function handleUnitChange(nextUnit: TemperatureUnit): void {
    for (const { temperatureField } of STAGES) {
      const input = getValues(temperatureField);
      setValue(temperatureField, parseTemperatureInput(input, unit) ?? input);
    }
    setValue("unit", nextUnit);
  }

  return (
    <Section title="Targets" action={<UnitControl value={unit} onChange={handleUnitChange} />} hasControl>
      {STAGES.map((stage) => (
        <StageFieldGroup key={stage.name} stage={stage} variety={variety} />
      ))}
      <Footnote>{TARGET_NOTES[method]}</Footnote>
    </Section>
  );
}
