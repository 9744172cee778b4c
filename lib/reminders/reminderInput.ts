import type { Incubation } from "@/lib/incubation/schema";

const REMINDER_FIELDS = [
  "id",
  "method",
  "incubatorName",
  "runNumber",
  "varietyId",
  "varietyName",
  "setDate",
  "candleDay",
  "stopRotationDay",
  "pipDay",
  "periodDays",
  "incTempF",
  "hatchTempF",
  "incRH",
  "hatchRH",
  "hasSetReminder",
  "turningTimes",
  "coolingTime",
] as const;

/** The fields of a run that its reminders depend on. The plan can read no others. */
export type ReminderInput = Pick<Incubation, (typeof REMINDER_FIELDS)[number]>;

/** Returns a string that changes when, and only when, an input of the reminder plan changes. */
export function serializeReminderInputs(runs: ReminderInput[]): string {
  return JSON.stringify(runs, [...REMINDER_FIELDS]);
}
