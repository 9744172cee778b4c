import { addDays, compareDates, type IsoDate } from "@/lib/dates/calendarDate";
import { formatShortDate } from "@/lib/dates/formatDate";
import { getNameKey } from "@/lib/text/names";
import { getDayNumber } from "./milestones";
import type { Incubation } from "./schema";

/** The days on which one of two runs in an incubator is in lockdown while the other still needs turning. */
type LockdownConflict = { otherRun: Incubation; isOtherRunTurning: boolean; startDate: IsoDate; endDate: IsoDate };

/** Returns the conflicts of `incubation` with `activeRuns` that have not ended before `today`, earliest first. */
export function findLockdownConflicts(
  incubation: Incubation,
  activeRuns: Incubation[],
  today: IsoDate,
): LockdownConflict[] {
  const conflicts: LockdownConflict[] = [];
  for (const otherRun of activeRuns.filter((run) => shareIncubator(incubation, run))) {
    const ownLockdownDates = findOverlap(incubation, otherRun);
    const dates = ownLockdownDates ?? findOverlap(otherRun, incubation);
    if (dates && dates.endDate >= today)
      conflicts.push({ otherRun, isOtherRunTurning: ownLockdownDates !== null, ...dates });
  }
  return conflicts.sort((first, second) => compareDates(first.startDate, second.startDate));
}

export function describeLockdownConflict(conflict: LockdownConflict, today: IsoDate): string {
  const { otherRun, isOtherRunTurning, startDate, endDate } = conflict;
  const otherName = `Run ${otherRun.runNumber} (${otherRun.varietyName})`;
  const start = formatShortDate(startDate, today);
  const dates = startDate === endDate ? `on ${start}` : `from ${start} to ${formatShortDate(endDate, today)}`;
  return isOtherRunTurning
    ? `${otherName} still needs turning ${dates}, while this run is in lockdown.`
    : `${otherName} is in lockdown ${dates}, while this run still needs turning.`;
}

function shareIncubator(first: Incubation, second: Incubation): boolean {
  return (
    first.id !== second.id &&
    first.method === "incubator" &&
    second.method === "incubator" &&
    getNameKey(first.incubatorName) === getNameKey(second.incubatorName)
  );
}

function findOverlap(lockedRun: Incubation, turningRun: Incubation): { startDate: IsoDate; endDate: IsoDate } | null {
  // Day numbers are those of `lockedRun`.
  const firstTurningDay = getDayNumber(lockedRun, turningRun.setDate);
  const startDay = Math.max(lockedRun.stopRotationDay, firstTurningDay);
  const endDay = Math.min(lockedRun.periodDays, firstTurningDay + turningRun.stopRotationDay - 1);
  return startDay <= endDay
    ? { startDate: addDays(lockedRun.setDate, startDay), endDate: addDays(lockedRun.setDate, endDay) }
    : null;
}
