import { clampToRange, isInRange, TEMPERATURE_LIMITS_F, type Range } from "./limits";

export type TemperatureUnit = "F" | "C";

export function convertToCelsius(fahrenheit: number): number {
  return ((fahrenheit - 32) * 5) / 9;
}

export function convertToFahrenheit(celsius: number): number {
  return (celsius * 9) / 5 + 32;
}

export function getOtherUnit(unit: TemperatureUnit): TemperatureUnit {
  return unit === "F" ? "C" : "F";
}

/** Returns `fahrenheit` in `unit`, rounded to the displayed 0.1. */
export function getDisplayedTemperature(fahrenheit: number, unit: TemperatureUnit): number {
  return Math.round((unit === "F" ? fahrenheit : convertToCelsius(fahrenheit)) * 10) / 10;
}

export function getDisplayedRange(rangeF: Range, unit: TemperatureUnit): Range {
  return { min: getDisplayedTemperature(rangeF.min, unit), max: getDisplayedTemperature(rangeF.max, unit) };
}

/**
 * Returns the °F to store for a typed `value`, or null when it is outside the limits as displayed in `unit`.
 * The displayed °C limits are rounded outward (32.2 °C is 89.96 °F), so the result is clamped.
 */
export function getStoredTemperature(value: number, unit: TemperatureUnit): number | null {
  if (!isInRange(value, getDisplayedRange(TEMPERATURE_LIMITS_F, unit))) return null;
  return clampToRange(unit === "F" ? value : convertToFahrenheit(value), TEMPERATURE_LIMITS_F);
}

/** Returns "37.5". */
export function formatDegrees(fahrenheit: number, unit: TemperatureUnit): string {
  return getDisplayedTemperature(fahrenheit, unit).toFixed(1);
}

/** Returns "37.5 °C". */
export function formatTemperature(fahrenheit: number, unit: TemperatureUnit): string {
  return `${formatDegrees(fahrenheit, unit)} °${unit}`;
}

/** Returns "99.5 °F · 37.5 °C", with `primaryUnit` first. */
export function formatInBothUnits(fahrenheit: number, primaryUnit: TemperatureUnit): string {
  return `${formatTemperature(fahrenheit, primaryUnit)} · ${formatTemperature(fahrenheit, getOtherUnit(primaryUnit))}`;
}

/** Returns "99.5–100.0 °F", or one figure when both ends display the same. */
export function formatTemperatureRange(rangeF: Range, unit: TemperatureUnit): string {
  const min = formatDegrees(rangeF.min, unit);
  const max = formatDegrees(rangeF.max, unit);
  return min === max ? `${min} °${unit}` : `${min}–${max} °${unit}`;
}

export function getTemperatureLimitMessage(unit: TemperatureUnit): string {
  const { min, max } = TEMPERATURE_LIMITS_F;
  return `Enter a temperature from ${formatDegrees(min, unit)} to ${formatTemperature(max, unit)}.`;
}
