import { parseDecimal } from "@/lib/text/parseNumber";
import { formatDegrees, getStoredTemperature, type TemperatureUnit } from "./temperature";

/**
 * The value of a temperature field: the exact °F until the keeper edits it, then the typed text.
 * An untouched field therefore never drifts through a rounded °C round trip.
 */
export type TemperatureInput = number | string;

/** Returns the °F to store, or null when the typed text is not a temperature within the limits. */
export function parseTemperatureInput(input: TemperatureInput, unit: TemperatureUnit): number | null {
  if (typeof input === "number") return input;
  const value = parseDecimal(input);
  return value === null ? null : getStoredTemperature(value, unit);
}

export function formatTemperatureInput(input: TemperatureInput, unit: TemperatureUnit): string {
  return typeof input === "number" ? formatDegrees(input, unit) : input;
}
