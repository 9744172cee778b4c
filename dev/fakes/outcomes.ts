import type { StoreApi } from "zustand";

/** The behaviours that the dev panel and the tests can select for each fake. */
export const OUTCOME_OPTIONS = {
  permission: ["undetermined", "granted", "denied"],
  permissionPrompt: ["granted", "denied"],
  scheduling: ["succeeds", "fails"],
  store: ["reachable", "unreachable", "unresponsive"],
  purchase: ["succeeds", "cancelled", "pending", "fails", "unresponsive"],
  ownership: ["notOwned", "owned", "ownedAfterRestore"],
  speciesExtra: ["unavailable", "found", "refused", "timeout"],
  database: ["working", "failsToWrite", "failsToRead", "failsToOpen", "newerVersion", "corruptRows"],
} as const;

export type OutcomeName = keyof typeof OUTCOME_OPTIONS;
export type Outcomes = { [Name in OutcomeName]: (typeof OUTCOME_OPTIONS)[Name][number] };
export type OutcomeStore = StoreApi<Outcomes>;

export const OUTCOME_NAMES = Object.keys(OUTCOME_OPTIONS) as OutcomeName[];

/** The first option of each fake. */
export const DEFAULT_OUTCOMES = Object.fromEntries(
  OUTCOME_NAMES.map((name) => [name, OUTCOME_OPTIONS[name][0]]),
) as Outcomes;
