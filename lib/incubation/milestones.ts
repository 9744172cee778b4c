import { addDays, compareDates, countDaysBetween, getLocalDate, type IsoDate } from "@/lib/dates/calendarDate";
import type { Incubation, IncubationMethod, Offsets } from "./schema";

export const MILESTONE_KINDS = ["candle", "stopRotation", "pip", "hatch"] as const;

export type MilestoneKind = (typeof MILESTONE_KINDS)[number];
export type Schedule = Offsets & { setDate: IsoDate };
export type Milestone = { kind: MilestoneKind; day: number; date: IsoDate; done: boolean };

/** A dated task of a run: one of the four milestones, or setting the eggs. */
export type StepKind = MilestoneKind | "set";
export type Step = { kind: StepKind; date: IsoDate };

export const OFFSET_FIELD_BY_KIND: Record<MilestoneKind, keyof Offsets> = {
  candle: "candleDay",
  stopRotation: "stopRotationDay",
  pip: "pipDay",
  hatch: "periodDays",
};

const STEP_LABELS: Record<StepKind, string> = {
  set: "Set eggs",
  candle: "Candle",
  stopRotation: "Stop turning",
  pip: "Pipping",
  hatch: "Hatch",
};

export function getStepLabel(kind: StepKind, method: IncubationMethod): string {
  return kind === "stopRotation" && method === "broody" ? "Leave nest alone" : STEP_LABELS[kind];
}

/** Returns the four milestones in order. The set date is day 0, and `done` is true from a milestone's date on. */
export function getMilestones(schedule: Schedule, today: IsoDate): Milestone[] {
  return MILESTONE_KINDS.map((kind) => {
    const day = schedule[OFFSET_FIELD_BY_KIND[kind]];
    const date = addDays(schedule.setDate, day);
    return { kind, day, date, done: today >= date };
  });
}

/** Returns the set date and the four milestones, in order. */
export function getSteps(schedule: Schedule): Step[] {
  const milestones = getMilestones(schedule, schedule.setDate).map(({ kind, date }) => ({ kind, date }));
  return [{ kind: "set", date: schedule.setDate }, ...milestones];
}

export function getHatchDate({ setDate, periodDays }: Pick<Schedule, "setDate" | "periodDays">): IsoDate {
  return addDays(setDate, periodDays);
}

export function getSetDateForHatch(hatchDate: IsoDate, periodDays: number): IsoDate {
  return addDays(hatchDate, -periodDays);
}

/** Returns the day of the run on `date`: 0 on the set date, negative before it. */
export function getDayNumber({ setDate }: Pick<Schedule, "setDate">, date: IsoDate): number {
  return countDaysBetween(setDate, date);
}

/** Returns whether the eggs are still to be set: before the set date, and on it when the run was planned earlier. */
export function isSetPending({ setDate, createdAt }: Incubation, today: IsoDate): boolean {
  return setDate > today || (setDate === today && getLocalDate(new Date(createdAt)) < today);
}

/** Returns the first step dated `today` or later, or null after the hatch date. */
export function getNextStep(run: Incubation, today: IsoDate): Step | null {
  if (isSetPending(run, today)) return { kind: "set", date: run.setDate };

  const dayNumber = getDayNumber(run, today);
  const kind = MILESTONE_KINDS.find((candidate) => run[OFFSET_FIELD_BY_KIND[candidate]] >= dayNumber);
  return kind ? { kind, date: addDays(run.setDate, run[OFFSET_FIELD_BY_KIND[kind]]) } : null;
}

/** Returns the next step, or the overdue hatch when no step is left. */
export function getCurrentStep(run: Incubation, today: IsoDate): Step {
  return getNextStep(run, today) ?? { kind: "hatch", date: getHatchDate(run) };
}

/** Sorts by the date of the next step. A run past its hatch date sorts by that date, and so comes first. */
export function sortByNextStep(runs: Incubation[], today: IsoDate): Incubation[] {
  return runs
    .map((run) => ({ run, date: getCurrentStep(run, today).date }))
    .sort((first, second) => compareDates(first.date, second.date))
    .map(({ run }) => run);
}
