import { compareDates, type IsoDate } from "@/lib/dates/calendarDate";
import { BEFORE_SET_DATE_MESSAGE } from "@/lib/incubation/consistency";
import { deriveFertileCount } from "@/lib/incubation/counts";
import { findFieldErrors, type Incubation } from "@/lib/incubation/schema";
import { formatCount } from "@/lib/text/formatCount";
import { logEntrySchema, sumRemovedEggs, type Candling, type LogEntry, type Weighing } from "./entries";

type EntryErrors = Partial<Record<keyof Candling | keyof Weighing, string>>;

const NO_EGGS_MESSAGE = "Enter how many eggs you set first.";

/** Adds `entry` to the log, or replaces the entry with its id. Entries with one date keep their order. */
export function saveLogEntry(incubation: Incubation, entry: LogEntry): Incubation {
  const index = incubation.log.findIndex(({ id }) => id === entry.id);
  const log = index === -1 ? [...incubation.log, entry] : incubation.log.with(index, entry);
  log.sort((first, second) => compareDates(first.date, second.date));
  return deriveFertileCount({ ...incubation, log });
}

export function deleteLogEntry(incubation: Incubation, entryId: string): Incubation {
  return deriveFertileCount({ ...incubation, log: incubation.log.filter(({ id }) => id !== entryId) });
}

/** Validates the date of something that has happened during a run. */
export function findEventDateError({ setDate }: Incubation, date: IsoDate, today: IsoDate): string | undefined {
  if (date < setDate) return BEFORE_SET_DATE_MESSAGE;
  return date > today ? "The date can't be in the future." : undefined;
}

/** Returns the errors that prevent saving `entry` to the log of `incubation`. */
export function findEntryErrors(incubation: Incubation, entry: LogEntry, today: IsoDate): EntryErrors {
  const errors: EntryErrors = { date: findEventDateError(incubation, entry.date, today) };
  const { error } = logEntrySchema.safeParse(entry);
  for (const issue of error?.issues ?? []) errors[issue.path[0] as keyof EntryErrors] ??= issue.message;
  if (error) return errors;

  if (entry.kind === "candling") return { ...errors, ...findCandlingErrors(incubation, entry) };
  if (entry.kind === "weighing") return { ...errors, ...findWeighingErrors(incubation, entry) };
  return errors;
}

function findCandlingErrors(incubation: Incubation, candling: Candling): EntryErrors {
  const removedElsewhere = sumRemovedEggs(deleteLogEntry(incubation, candling.id).log);
  const remainingCount = incubation.eggsSet - removedElsewhere.clearCount - removedElsewhere.stoppedCount;

  if (candling.clearCount + candling.stoppedCount > remainingCount) {
    const message =
      incubation.eggsSet === 0
        ? NO_EGGS_MESSAGE
        : `You can't remove more than the ${formatCount(remainingCount, "egg")} left.`;
    return candling.clearCount > remainingCount ? { clearCount: message } : { stoppedCount: message };
  }
  return { clearCount: findFieldErrors(saveLogEntry(incubation, candling)).eggsFertile };
}

function findWeighingErrors({ eggsSet }: Incubation, { eggCount }: Weighing): EntryErrors {
  if (eggCount <= eggsSet) return {};
  return { eggCount: eggsSet === 0 ? NO_EGGS_MESSAGE : `You can't weigh more than the ${eggsSet} set.` };
}
