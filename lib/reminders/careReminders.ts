import { addDays, getLocalInstant, type IsoDate, type TimeOfDay } from "@/lib/dates/calendarDate";
import { getDayNumber } from "@/lib/incubation/milestones";
import { formatRunReference } from "@/lib/incubation/runName";
import type { ReminderInput } from "./reminderInput";
import type { Reminder } from "./reminders";

const FIRST_TURNING_DAY = 1;
export const FIRST_COOLING_DAY = 10;
const FINAL_DAYS_WITHOUT_COOLING = 3;
const MAX_NAMED_RUN_COUNT = 4;

const CARE_TITLES = { turning: "Turn the eggs", cooling: "Cool the eggs for 15–20 minutes, then mist" };

type CareKind = keyof typeof CARE_TITLES;
/** A task that repeats daily from `firstDay` up to, but not including, `endDay`. */
type CareTask = { kind: CareKind; time: TimeOfDay; firstDay: number; endDay: number };
type CareOccurrence = { kind: CareKind; time: TimeOfDay; daysFromToday: number; runs: ReminderInput[] };

/** Returns the daily care reminders from `today` on. Runs that are due at the same time share one reminder. */
export function getCareReminders(runs: ReminderInput[], today: IsoDate): Reminder[] {
  const occurrences = new Map<string, CareOccurrence>();

  for (const run of runs) {
    const currentDay = getDayNumber(run, today);
    for (const { kind, time, firstDay, endDay } of getCareTasks(run)) {
      for (let day = Math.max(firstDay, currentDay); day < endDay; day++) {
        const daysFromToday = day - currentDay;
        const key = `${kind} ${daysFromToday} ${time}`;
        const occurrence = occurrences.get(key) ?? { kind, time, daysFromToday, runs: [] };
        occurrence.runs.push(run);
        occurrences.set(key, occurrence);
      }
    }
  }
  return [...occurrences.values()].map((occurrence) => createReminder(occurrence, today));
}

function getCareTasks({ turningTimes, coolingTime, stopRotationDay, periodDays }: ReminderInput): CareTask[] {
  const tasks = turningTimes.map((time): CareTask => ({
    kind: "turning",
    time,
    firstDay: FIRST_TURNING_DAY,
    endDay: stopRotationDay,
  }));
  if (coolingTime !== null) {
    const endDay = Math.min(stopRotationDay, periodDays - FINAL_DAYS_WITHOUT_COOLING);
    tasks.push({ kind: "cooling", time: coolingTime, firstDay: FIRST_COOLING_DAY, endDay });
  }
  return tasks;
}

function createReminder({ kind, time, daysFromToday, runs }: CareOccurrence, today: IsoDate): Reminder {
  const date = addDays(today, daysFromToday);
  const names = runs.slice(0, MAX_NAMED_RUN_COUNT).map(formatRunReference).join(", ");
  const onlyRun = runs.length === 1 ? runs[0] : undefined;
  return {
    id: `${kind}:${date}T${time}`,
    runId: onlyRun?.id ?? null,
    fireAt: getLocalInstant(date, time),
    title: CARE_TITLES[kind],
    text: runs.length > MAX_NAMED_RUN_COUNT ? `${names} and ${runs.length - MAX_NAMED_RUN_COUNT} more` : names,
  };
}
