import { getCandlings, sumRemovedEggs } from "@/lib/log/entries";
import { parseWholeNumber } from "@/lib/text/parseNumber";
import { findFieldErrors, type EggCounts, type Incubation } from "./schema";

export type CountField = keyof EggCounts;
/** The text of the count fields that the keeper has edited. */
export type CountDrafts = Partial<Record<CountField, string>>;
export type CountErrors = Partial<Record<CountField, string>>;

const COUNT_FIELDS: CountField[] = ["eggsSet", "eggsFertile", "eggsHatched"];

/** Sets `eggsFertile` to set minus clear, or to null without a candling. A count that the keeper entered is kept. */
export function deriveFertileCount(incubation: Incubation): Incubation {
  if (incubation.isFertileCountManual) return incubation;
  const { eggsSet, log } = incubation;
  const eggsFertile = getCandlings(log).length > 0 ? eggsSet - sumRemovedEggs(log).clearCount : null;
  return { ...incubation, eggsFertile };
}

/** Applies the keeper's counts. Clearing `eggsFertile` makes it follow the candlings again. */
export function applyCounts(incubation: Incubation, counts: Partial<EggCounts>): Incubation {
  const isFertileCountManual =
    counts.eggsFertile === undefined ? incubation.isFertileCountManual : counts.eggsFertile !== null;
  return deriveFertileCount({ ...incubation, ...counts, isFertileCountManual });
}

/** Returns null for empty `text`, and NaN, which the schema rejects, for text that is not a whole number. */
export function parseOptionalCount(text: string): number | null {
  return text.trim() === "" ? null : (parseWholeNumber(text) ?? NaN);
}

/** Splits `drafts` into the counts that are valid together and an error for each of the others. */
export function resolveCountDrafts(
  incubation: Incubation,
  drafts: CountDrafts,
): { counts: Partial<EggCounts>; errors: CountErrors } {
  const counts = parseDrafts(drafts);
  const errors: CountErrors = {};

  // Each count is limited by the ones before it, so a conflict between two drafts rejects the later field.
  while (true) {
    const fieldErrors = findFieldErrors(applyCounts(incubation, counts));
    const invalidField = COUNT_FIELDS.findLast((field) => field in counts && field in fieldErrors);
    if (!invalidField) return { counts, errors };
    errors[invalidField] = fieldErrors[invalidField];
    delete counts[invalidField];
  }
}

/** Returns `drafts` without those whose value is in `savedCounts`. A draft that changed since the save is kept. */
export function removeSavedDrafts(drafts: CountDrafts, savedCounts: Partial<EggCounts>): CountDrafts {
  return Object.fromEntries(
    Object.entries(drafts).filter(([field, text]) => parseOptionalCount(text) !== savedCounts[field as CountField]),
  );
}

function parseDrafts(drafts: CountDrafts): Partial<EggCounts> {
  return Object.fromEntries(Object.entries(drafts).map(([field, text]) => [field, parseOptionalCount(text)]));
}
