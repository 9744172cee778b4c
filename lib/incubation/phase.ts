import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatCount } from "@/lib/text/formatCount";
import { clampToRange } from "./limits";
import { getDayNumber, type Schedule } from "./milestones";

const ARCHIVE_PROMPT_DELAY_DAYS = 7;

export type Phase =
  | "notStarted"
  | "setDay"
  | "turning"
  | "candleDay"
  | "lockdownDay"
  | "lockdown"
  | "pipping"
  | "hatchDay"
  | "late"
  | "readyToArchive";

export function getPhase(schedule: Schedule, today: IsoDate): Phase {
  const dayNumber = getDayNumber(schedule, today);
  if (dayNumber >= schedule.periodDays + ARCHIVE_PROMPT_DELAY_DAYS) return "readyToArchive";
  if (dayNumber > schedule.periodDays) return "late";
  // Offsets may coincide. Lockdown takes precedence, because it is the one that requires an action.
  if (dayNumber === schedule.stopRotationDay) return "lockdownDay";
  if (dayNumber === schedule.periodDays) return "hatchDay";
  if (dayNumber >= schedule.pipDay) return "pipping";
  if (dayNumber > schedule.stopRotationDay) return "lockdown";
  if (dayNumber === schedule.candleDay) return "candleDay";
  if (dayNumber > 0) return "turning";
  return dayNumber === 0 ? "setDay" : "notStarted";
}

/** Returns which targets apply on `today`, or null before the set date. */
export function getTargetStage(schedule: Schedule, today: IsoDate): "incubating" | "hatching" | null {
  const dayNumber = getDayNumber(schedule, today);
  if (dayNumber < 0) return null;
  return dayNumber < schedule.stopRotationDay ? "incubating" : "hatching";
}

/** Returns the elapsed fraction of the period, from 0 to 1. */
export function getProgress(schedule: Schedule, today: IsoDate): number {
  return clampToRange(getDayNumber(schedule, today) / schedule.periodDays, { min: 0, max: 1 });
}

/** Returns the day counter in two parts that read as one phrase, such as "Day 18" and "of 21". */
export function getDayCounter(schedule: Schedule, today: IsoDate): { primaryText: string; secondaryText: string } {
  const dayNumber = getDayNumber(schedule, today);
  if (dayNumber < 0) return { primaryText: "Starts", secondaryText: `in ${formatCount(-dayNumber, "day")}` };
  if (dayNumber === 0) return { primaryText: "Set", secondaryText: "today" };
  return { primaryText: `Day ${dayNumber}`, secondaryText: `of ${schedule.periodDays}` };
}
