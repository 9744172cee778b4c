import { getLocalDate, getLocalInstant, type TimeOfDay } from "@/lib/dates/calendarDate";
import { getCareReminders } from "./careReminders";
import type { ReminderInput } from "./reminderInput";
import type { Reminder } from "./reminders";
import { getStepReminders } from "./stepReminders";

/** iOS silently drops triggers past 64, and Notifee documents a limit of 50 for Android. */
export const MAX_PENDING_COUNT = 50;

export type ReminderPlan = {
  /** The future reminders that should be scheduled. */
  pending: Reminder[];
  /** The ids of valid reminders whose time passed earlier today. Android may still deliver them. */
  elapsedIds: string[];
};

export function planReminders(activeRuns: ReminderInput[], notifyTime: TimeOfDay, now: Date): ReminderPlan {
  const today = getLocalDate(now);
  const startOfToday = getLocalInstant(today, "00:00");
  const remindersByPriority = [
    ...sortByTime(activeRuns.flatMap((run) => getStepReminders(run, notifyTime))),
    ...sortByTime(getCareReminders(activeRuns, today)),
  ];

  return {
    pending: applyPendingLimit(remindersByPriority.filter(({ fireAt }) => fireAt > now)),
    elapsedIds: remindersByPriority.filter(({ fireAt }) => fireAt >= startOfToday && fireAt <= now).map(({ id }) => id),
  };
}

/** Past the limit, the last trigger asks the keeper to open the app, at the time of the earliest omitted reminder. */
function applyPendingLimit(remindersByPriority: Reminder[]): Reminder[] {
  if (remindersByPriority.length <= MAX_PENDING_COUNT) return remindersByPriority;

  const firstOmitted = remindersByPriority
    .slice(MAX_PENDING_COUNT - 1)
    .reduce((earliest, reminder) => (reminder.fireAt < earliest.fireAt ? reminder : earliest));
  const overflowNotice: Reminder = {
    id: "overflow",
    runId: null,
    fireAt: firstOmitted.fireAt,
    title: "Open Pipwell to keep your reminders coming",
    text: `${firstOmitted.title} · ${firstOmitted.text}`,
  };
  return [...remindersByPriority.slice(0, MAX_PENDING_COUNT - 1), overflowNotice];
}

function sortByTime(reminders: Reminder[]): Reminder[] {
  return reminders.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}
