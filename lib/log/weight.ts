import type { Weighing } from "./entries";

export type WeightUnit = "g" | "oz";

const GRAMS_PER_UNIT: Record<WeightUnit, number> = { g: 1, oz: 28.349523125 };
const DECIMAL_PLACES: Record<WeightUnit, number> = { g: 2, oz: 3 };

export function convertToGrams(weight: number, unit: WeightUnit): number {
  return weight * GRAMS_PER_UNIT[unit];
}

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return grams / GRAMS_PER_UNIT[unit];
}

export function getGramsPerEgg({ totalWeightGrams, eggCount }: Weighing): number {
  return totalWeightGrams / eggCount;
}

/** Returns `grams` in `unit` without trailing zeros, such as "23.38". */
export function formatWeightValue(grams: number, unit: WeightUnit): string {
  return String(Number(convertFromGrams(grams, unit).toFixed(DECIMAL_PLACES[unit])));
}

export function formatWeight(grams: number, unit: WeightUnit): string {
  return `${formatWeightValue(grams, unit)} ${unit}`;
}
