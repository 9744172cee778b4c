import { z } from "zod";
import { parseWholeNumber } from "@/lib/text/parseNumber";

/** An inclusive range. */
export type Range = { min: number; max: number };

export const TEMPERATURE_LIMITS_F: Range = { min: 90, max: 105 };
export const HUMIDITY_LIMITS: Range = { min: 10, max: 95 };
export const DAY_LIMITS: Range = { min: 1, max: 90 };
export const RUN_NUMBER_LIMITS: Range = { min: 1, max: 9999 };
export const EGG_COUNT_LIMITS: Range = { min: 0, max: 500 };
export const MAX_NAME_LENGTH = 40;
export const MAX_TURNING_TIME_COUNT = 7;

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}

/** Parses typed digits, or returns null when they are not a whole number within `range`. */
export function parseIntegerInRange(text: string, range: Range): number | null {
  const value = parseWholeNumber(text);
  return value !== null && isInRange(value, range) ? value : null;
}

/** Returns a schema that gives one message, naming the limits, for every invalid value. */
export function createIntegerSchema({ min, max }: Range, unitSuffix = ""): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${max}${unitSuffix}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

export const isoDateSchema = z.iso.date({ error: "Pick a valid date.", abort: true });
export const timeOfDaySchema = z.iso.time({ precision: -1, error: "Pick a valid time." });
