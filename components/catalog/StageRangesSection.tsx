import type { ReactNode } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Variety } from "@/lib/catalog/variety";
import { HUMIDITY_LIMITS, type Range } from "@/lib/incubation/limits";
import { formatPercentRange, getTypicalRanges, type Stage } from "@/lib/incubation/stages";
import { formatTemperature, formatTemperatureRange, getOtherUnit } from "@/lib/incubation/temperature";
import { formatWetBulb } from "@/lib/incubation/wetBulb";
import { usePreferences } from "@/stores/preferencesStore";
import { RangeRow } from "./RangeRow";

const TEMPERATURE_SCALE_F: Range = { min: 96, max: 102 };

type StageRangesSectionProps = { variety: Variety; stage: Stage };

export function StageRangesSection({ variety, stage }: StageRangesSectionProps): ReactNode {
  const unit = usePreferences((preferences) => preferences.primaryUnit);
  const otherUnit = getOtherUnit(unit);
  const ranges = getTypicalRanges(variety, stage);
  const temperatureF = variety[stage.temperatureField];
  const humidity = variety[stage.humidityField];

  return (
    <Section title={stage.label}>
      <RowGroup>
        <RangeRow
          label="Temperature"
          valueText={formatTemperature(temperatureF, unit)}
          secondaryValueText={formatTemperature(temperatureF, otherUnit)}
          caption={`Typical ${formatTemperatureRange(ranges.temperatureF, unit)} · ${formatTemperatureRange(ranges.temperatureF, otherUnit)}`}
          value={temperatureF}
          range={ranges.temperatureF}
          scale={TEMPERATURE_SCALE_F}
        />
        <RangeRow
          label="Humidity"
          valueText={`${humidity} %`}
          caption={`Typical ${formatPercentRange(ranges.humidity)} · wet bulb approx. ${formatWetBulb(temperatureF, humidity, unit)}`}
          value={humidity}
          range={ranges.humidity}
          scale={HUMIDITY_LIMITS}
        />
      </RowGroup>
    </Section>
  );
}
