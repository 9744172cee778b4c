import { deduplicateNames, getNameKey } from "@/lib/text/names";
import { RUN_NUMBER_LIMITS } from "./limits";
import type { Incubation, IncubationMethod } from "./schema";

/** An incubator or broody bird, with the number of its latest run. */
export type IncubatorUsage = Pick<Incubation, "method" | "incubatorName" | "runNumber">;

/** Values from the keeper's runs, most recently used first. */
export type UsageHistory = { incubators: IncubatorUsage[]; eggSources: string[]; varietyIds: string[] };

const COMMON_EGG_SOURCES = ["Own flock", "Local seller", "Shipped"];

export function suggestEggSources(history: UsageHistory): string[] {
  return deduplicateNames([...history.eggSources, ...COMMON_EGG_SOURCES]);
}

export function getNextRunNumber(runNumber: number): number {
  return runNumber >= RUN_NUMBER_LIMITS.max ? RUN_NUMBER_LIMITS.min : runNumber + 1;
}

export function suggestIncubatorNames(history: UsageHistory, method: IncubationMethod): string[] {
  const names = history.incubators.filter((usage) => usage.method === method).map((usage) => usage.incubatorName);
  return deduplicateNames(names).filter((name) => name !== "");
}

/** Returns the number after the latest run of `incubatorName`: each incubator has its own sequence. */
export function suggestRunNumber(history: UsageHistory, method: IncubationMethod, incubatorName: string): number {
  const latestUsage = history.incubators.find(
    (usage) => usage.method === method && getNameKey(usage.incubatorName) === getNameKey(incubatorName),
  );
  return latestUsage ? getNextRunNumber(latestUsage.runNumber) : RUN_NUMBER_LIMITS.min;
}
