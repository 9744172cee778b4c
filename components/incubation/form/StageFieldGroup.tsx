import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { NumberField } from "@/components/form/NumberField";
import { RowGroup } from "@/components/ui/RowGroup";
import { useTextField } from "@/hooks/useTextField";
import type { Variety } from "@/lib/catalog/variety";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import { HUMIDITY_LIMITS, parseIntegerInRange } from "@/lib/incubation/limits";
import { getHumidityHint, getTemperatureHint, getTypicalRanges, type Stage } from "@/lib/incubation/stages";
import { formatTemperature, getOtherUnit } from "@/lib/incubation/temperature";
import { formatTemperatureInput, parseTemperatureInput } from "@/lib/incubation/temperatureInput";
import { calculateWetBulbF } from "@/lib/incubation/wetBulb";

type StageFieldGroupProps = { stage: Stage; variety: Variety | undefined };

export function StageFieldGroup({ stage, variety }: StageFieldGroupProps): ReactNode {
  const { control } = useFormContext<IncubationFormValues>();
  const unit = useWatch({ control, name: "unit" });
  const { field: temperatureField, fieldState } = useController({ control, name: stage.temperatureField });
  const humidityField = useTextField(control, stage.humidityField);

  const temperatureF = parseTemperatureInput(temperatureField.value, unit);
  const humidity = parseIntegerInRange(humidityField.value, HUMIDITY_LIMITS);
  const wetBulbF = temperatureF !== null && humidity !== null ? calculateWetBulbF(temperatureF, humidity) : null;
  const ranges = variety && getTypicalRanges(variety, stage);

  return (
    <RowGroup>
      <NumberField
        label={`${stage.label} temperature`}
        description={temperatureF === null ? "—" : formatTemperature(temperatureF, getOtherUnit(unit))}
        suffix={`°${unit}`}
        isDecimal
        value={formatTemperatureInput(temperatureField.value, unit)}
        error={fieldState.error?.message}
        warning={
          ranges && temperatureF !== null ? getTemperatureHint(temperatureF, ranges.temperatureF, unit) : undefined
        }
        onChangeText={temperatureField.onChange}
        onBlur={temperatureField.onBlur}
      />
      <NumberField
        {...humidityField}
        label={`${stage.label} humidity`}
        description={`Wet bulb approx. ${wetBulbF === null ? "—" : formatTemperature(wetBulbF, unit)}`}
        suffix="%"
        warning={ranges && humidity !== null ? getHumidityHint(humidity, ranges.humidity) : undefined}
      />
    </RowGroup>
  );
}
