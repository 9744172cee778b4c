import type { Connection } from "@/lib/database/connection";
import { readIncubations } from "@/lib/database/incubationTable";
import { replaceNotificationIds } from "@/lib/database/notificationIds";
import type { TimeOfDay } from "@/lib/dates/calendarDate";
import { planReminders, type ReminderPlan } from "./plan";
import type { PermissionStatus, Reminder, Reminders, ScheduledReminder } from "./reminders";

/** "failed" means that permission is granted, but a reminder could not be scheduled or cancelled. */
export type ReminderStatus = PermissionStatus | "failed";

type SyncOptions = { connection: Connection; reminders: Reminders; notifyTime: TimeOfDay; getNow: () => Date };

/** Makes the device's triggers match the plan for the stored runs. It never rejects, and calls must not overlap. */
export async function syncReminders(options: SyncOptions): Promise<ReminderStatus> {
  try {
    const isComplete = await applyPlan(options);
    const permissionStatus = await options.reminders.getPermissionStatus();
    return permissionStatus === "granted" && !isComplete ? "failed" : permissionStatus;
  } catch {
    return "failed";
  }
}

/** Returns whether every call succeeded. One failed call does not prevent the others. */
async function applyPlan({ connection, reminders, notifyTime, getNow }: SyncOptions): Promise<boolean> {
  const activeRuns = await connection.runQuery((database) => readIncubations(database, "active"));
  const existingReminders = await reminders.getScheduledReminders();
  const now = getNow();
  const plan = planReminders(activeRuns, notifyTime, now);
  let isComplete = true;

  // Notifee's cancellation resolves early and can delete a trigger created after it, so a planned id is only replaced.
  for (const { id } of existingReminders.filter((reminder) => isObsolete(reminder, plan, now))) {
    try {
      await reminders.cancelReminder(id);
    } catch {
      isComplete = false;
    }
  }

  // Android lists stored triggers, not live alarms, so a listed reminder is scheduled again as well.
  const scheduledReminders: Reminder[] = [];
  for (const reminder of plan.pending) {
    try {
      await reminders.scheduleReminder(reminder);
      scheduledReminders.push(reminder);
    } catch {
      // A reminder whose time passed during this sync is rejected too, which is not a fault.
      if (reminder.fireAt > getNow()) isComplete = false;
    }
  }

  await connection.runTransaction((database) => replaceNotificationIds(database, scheduledReminders));
  return isComplete;
}

function isObsolete({ id, fireAt }: ScheduledReminder, plan: ReminderPlan, now: Date): boolean {
  const isAwaitingDelivery = fireAt <= now && plan.elapsedIds.includes(id);
  return !isAwaitingDelivery && !plan.pending.some((reminder) => reminder.id === id);
}
