import type { Variety } from "@/lib/catalog/variety";
import { isInRange, type Range } from "./limits";
import type { IncubationMethod } from "./schema";
import {
  formatTemperatureRange,
  getDisplayedRange,
  getDisplayedTemperature,
  type TemperatureUnit,
} from "./temperature";

/** The two stages of a run and the fields that hold their targets. Hatching starts on `stopRotationDay`. */
export const STAGES = [
  { name: "incubating", label: "Incubating", temperatureField: "incTempF", humidityField: "incRH" },
  { name: "hatching", label: "Hatching", temperatureField: "hatchTempF", humidityField: "hatchRH" },
] as const;

export type Stage = (typeof STAGES)[number];

export const TARGET_NOTES: Record<IncubationMethod, string> = {
  incubator: "The suggested targets assume an incubator with a fan. For a still-air incubator, follow its manual.",
  broody: "For reference only: a broody bird keeps her own temperature and humidity.",
};

export function getTypicalRanges(variety: Variety, stage: Stage): { temperatureF: Range; humidity: Range } {
  if (stage.name === "incubating") {
    return {
      temperatureF: { min: variety.incTempMinF, max: variety.incTempMaxF },
      humidity: { min: variety.incRHMin, max: variety.incRHMax },
    };
  }
  return {
    temperatureF: { min: variety.hatchTempMinF, max: variety.hatchTempMaxF },
    humidity: { min: variety.hatchRHMin, max: variety.hatchRHMax },
  };
}

/** Returns "40–60 %", or one figure when both ends are equal. */
export function formatPercentRange({ min, max }: Range): string {
  return min === max ? `${min} %` : `${min}–${max} %`;
}

/** Compares the figures as displayed in `unit`, so that a value that reads the same as a limit gets no hint. */
export function getTemperatureHint(fahrenheit: number, rangeF: Range, unit: TemperatureUnit): string | undefined {
  if (isInRange(getDisplayedTemperature(fahrenheit, unit), getDisplayedRange(rangeF, unit))) return undefined;
  return `Outside typical range (${formatTemperatureRange(rangeF, unit)})`;
}

export function getHumidityHint(humidity: number, range: Range): string | undefined {
  return isInRange(humidity, range) ? undefined : `Outside typical range (${formatPercentRange(range)})`;
}
