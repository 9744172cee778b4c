import { compareDates, type IsoDate } from "@/lib/dates/calendarDate";
import { getSteps, isSetPending, type Step } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";

/** `id` stays the same when the run is edited. */
export type CalendarEvent = Step & { id: string; run: Incubation };

/** Returns the milestones of `runs`, and the set dates that are still pending, in date order. */
export function getCalendarEvents(runs: Incubation[], today: IsoDate): CalendarEvent[] {
  return runs
    .flatMap((run) => getSteps(run).map((step) => ({ ...step, id: `${run.id}-${step.kind}`, run })))
    .filter(({ kind, run }) => kind !== "set" || isSetPending(run, today))
    .sort((first, second) => compareDates(first.date, second.date));
}
