import { findVariety } from "@/lib/catalog/catalog";
import { getVarietySettings, type RunFields, type VarietySettings } from "./newIncubation";
import type { Incubation, Offsets } from "./schema";
import { getNextRunNumber, type UsageHistory } from "./suggestions";
import type { TemperatureUnit } from "./temperature";
import type { TemperatureInput } from "./temperatureInput";

/** What the form copies its values from. */
export type FormTemplate = { varietyId: string } | { cloneSource: Incubation };

type SettingsValues = Record<keyof Offsets | "incRH" | "hatchRH", string> &
  Record<"incTempF" | "hatchTempF", TemperatureInput> & {
    /** The chosen variety with the settings that were last filled in; null until the keeper chooses a bird. */
    prefill: VarietySettings | null;
  };

export type IncubationFormValues = SettingsValues &
  Record<"runNumber" | "eggsSet", string> &
  Pick<Incubation, "method" | "incubatorName" | "eggSource" | "setDate" | "clonedFromId"> &
  Pick<Incubation, "hasSetReminder" | "turningTimes" | "coolingTime"> & { unit: TemperatureUnit };

function getSettingsValues(settings: VarietySettings | null): SettingsValues {
  return {
    prefill: settings,
    incTempF: settings?.incTempF ?? "",
    hatchTempF: settings?.hatchTempF ?? "",
    incRH: String(settings?.incRH ?? ""),
    hatchRH: String(settings?.hatchRH ?? ""),
    candleDay: String(settings?.candleDay ?? ""),
    stopRotationDay: String(settings?.stopRotationDay ?? ""),
    pipDay: String(settings?.pipDay ?? ""),
    periodDays: String(settings?.periodDays ?? ""),
  };
}

function getRunValues(run: RunFields): Omit<IncubationFormValues, keyof SettingsValues | "unit"> {
  return {
    method: run.method,
    incubatorName: run.incubatorName,
    runNumber: String(run.runNumber),
    eggsSet: String(run.eggsSet),
    eggSource: run.eggSource,
    setDate: run.setDate,
    clonedFromId: run.clonedFromId,
    hasSetReminder: run.hasSetReminder,
    turningTimes: run.turningTimes,
    coolingTime: run.coolingTime,
  };
}

export function getEditFormValues(incubation: Incubation, unit: TemperatureUnit): IncubationFormValues {
  return { unit, ...getRunValues(incubation), ...getSettingsValues(incubation) };
}

/** Returns the values of a new run, continuing from the keeper's most recently used incubator. */
export function getNewFormValues(run: RunFields, history: UsageHistory, unit: TemperatureUnit): IncubationFormValues {
  const [latestUsage] = history.incubators;
  const suggestedFields = latestUsage && { ...latestUsage, runNumber: getNextRunNumber(latestUsage.runNumber) };
  return { unit, ...getRunValues({ ...run, ...suggestedFields }), ...getSettingsValues(null) };
}

export function applyTemplate(values: IncubationFormValues, template: FormTemplate): IncubationFormValues {
  if ("varietyId" in template) {
    const variety = findVariety(template.varietyId);
    return variety ? { ...values, ...getSettingsValues(getVarietySettings(variety)) } : values;
  }

  const { cloneSource } = template;
  return {
    ...values,
    ...getSettingsValues(cloneSource),
    method: cloneSource.method,
    incubatorName: cloneSource.incubatorName,
    runNumber: String(getNextRunNumber(cloneSource.runNumber)),
    turningTimes: cloneSource.turningTimes,
    coolingTime: cloneSource.coolingTime,
    clonedFromId: cloneSource.id,
  };
}
