import { isWaterfowl } from "@/lib/catalog/catalog";
import { parseWholeNumber } from "@/lib/text/parseNumber";
import { deriveFertileCount } from "./counts";
import type { IncubationFormValues } from "./formValues";
import { OFFSET_FIELD_BY_KIND } from "./milestones";
import type { RunFields } from "./newIncubation";
import { findFieldErrors, type FieldErrors, type Incubation } from "./schema";
import { getTemperatureLimitMessage } from "./temperature";
import { parseTemperatureInput } from "./temperatureInput";

/** Returns `run` with the form's values. Text that does not parse becomes NaN, which the schema rejects. */
export function applyFormValues(run: RunFields, values: IncubationFormValues): Incubation {
  const varietyId = values.prefill?.varietyId ?? "";
  const usesIncubator = values.method === "incubator";

  return deriveFertileCount({
    ...run,
    method: values.method,
    incubatorName: values.incubatorName,
    runNumber: parseWholeNumber(values.runNumber) ?? NaN,
    varietyId,
    varietyName: values.prefill?.varietyName ?? "",
    eggsSet: parseWholeNumber(values.eggsSet) ?? NaN,
    eggSource: values.eggSource,
    setDate: values.setDate,
    incTempF: parseTemperatureInput(values.incTempF, values.unit) ?? NaN,
    hatchTempF: parseTemperatureInput(values.hatchTempF, values.unit) ?? NaN,
    incRH: parseWholeNumber(values.incRH) ?? NaN,
    hatchRH: parseWholeNumber(values.hatchRH) ?? NaN,
    candleDay: parseWholeNumber(values.candleDay) ?? NaN,
    stopRotationDay: parseWholeNumber(values.stopRotationDay) ?? NaN,
    pipDay: parseWholeNumber(values.pipDay) ?? NaN,
    periodDays: parseWholeNumber(values.periodDays) ?? NaN,
    hasSetReminder: values.hasSetReminder,
    turningTimes: usesIncubator ? [...new Set(values.turningTimes)].sort() : [],
    coolingTime: usesIncubator && isWaterfowl(varietyId) ? values.coolingTime : null,
    clonedFromId: values.clonedFromId,
  });
}

/** Validates `values` with the incubation schema, and words and places the errors for the form. */
export function findFormErrors(run: RunFields, values: IncubationFormValues): FieldErrors & { prefill?: string } {
  const incubation = applyFormValues(run, values);
  const errors = findFieldErrors(incubation);

  // The prefilled offsets were in order, so a violation belongs to an offset that the keeper changed.
  for (const field of Object.values(OFFSET_FIELD_BY_KIND)) {
    if (incubation[field] === values.prefill?.[field]) delete errors[field];
  }

  const temperatureMessage = getTemperatureLimitMessage(values.unit);
  return {
    ...errors,
    prefill: errors.varietyId,
    incTempF: errors.incTempF && temperatureMessage,
    hatchTempF: errors.hatchTempF && temperatureMessage,
  };
}

/** Warns when lockdown has become at least two days longer than prefilled, as after extending only the period. */
export function getLockdownHint({ prefill, periodDays, stopRotationDay }: IncubationFormValues): string | undefined {
  if (!prefill) return undefined;
  const lockdownDays = (parseWholeNumber(periodDays) ?? NaN) - (parseWholeNumber(stopRotationDay) ?? NaN);
  const prefilledDays = prefill.periodDays - prefill.stopRotationDay;
  return lockdownDays >= prefilledDays + 2
    ? `That is ${lockdownDays} days before the hatch; ${prefilledDays} is usual.`
    : undefined;
}
