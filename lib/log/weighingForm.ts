import type { IsoDate } from "@/lib/dates/calendarDate";
import type { Incubation } from "@/lib/incubation/schema";
import { parseDecimal, parseWholeNumber } from "@/lib/text/parseNumber";
import { findEntryErrors } from "./edits";
import { getWeighings, sumRemovedEggs, type Weighing } from "./entries";
import { convertToGrams, formatWeightValue, type WeightUnit } from "./weight";

/** `weight` is the stored number of grams until the keeper edits it, then the text typed in `unit`. */
export type WeighingValues = { id: string; date: IsoDate; weight: number | string; unit: WeightUnit; eggCount: string };

/** "1,250" is 1250 with a thousands separator and 1.25 with a decimal comma. */
const AMBIGUOUS_GRAMS = /^[1-9]\d{0,2},\d{3}$/;

/** Heavier than any bird's egg, which rules out the thousands reading. */
const MAX_EGG_GRAMS = 2500;

export function getStoredWeighingValues(
  { id, date, totalWeightGrams, eggCount }: Weighing,
  unit: WeightUnit,
): WeighingValues {
  return { id, date, unit, weight: totalWeightGrams, eggCount: String(eggCount) };
}

/** Suggests the number of eggs weighed last time, or the number left if that is fewer. */
export function getNewWeighingValues(
  { eggsSet, log }: Incubation,
  id: string,
  today: IsoDate,
  unit: WeightUnit,
): WeighingValues {
  const { clearCount, stoppedCount } = sumRemovedEggs(log);
  const eggCount = Math.min(eggsSet - clearCount - stoppedCount, getWeighings(log).at(-1)?.eggCount ?? eggsSet);
  return { id, date: today, unit, weight: "", eggCount: String(Math.max(1, eggCount)) };
}

export function formatWeightInput({ weight, unit }: WeighingValues): string {
  return typeof weight === "number" ? formatWeightValue(weight, unit) : weight;
}

export function createWeighing({ id, date, weight, unit, eggCount }: WeighingValues): Weighing {
  const totalWeightGrams = typeof weight === "number" ? weight : convertToGrams(parseDecimal(weight) ?? NaN, unit);
  return { id, kind: "weighing", date, totalWeightGrams, eggCount: parseWholeNumber(eggCount) ?? NaN };
}

export function findWeighingFormErrors(
  incubation: Incubation,
  values: WeighingValues,
  today: IsoDate,
): Partial<Record<keyof WeighingValues, string>> {
  const { date, totalWeightGrams, eggCount } = findEntryErrors(incubation, createWeighing(values), today);
  return { date, eggCount, weight: findAmbiguityError(values) ?? totalWeightGrams };
}

function findAmbiguityError(values: WeighingValues): string | undefined {
  const text = formatWeightInput(values).trim();
  if (values.unit !== "g" || !AMBIGUOUS_GRAMS.test(text)) return undefined;
  const thousandsReading = Number(text.replace(",", ""));
  if (thousandsReading / createWeighing(values).eggCount > MAX_EGG_GRAMS) return undefined;
  return `${text} can be read two ways. Enter ${thousandsReading} or ${text.slice(0, -1)}.`;
}
