import { groupBy } from "@/lib/collections/groupBy";
import type { Reminder } from "@/lib/reminders/reminders";
import type { Database } from "./database";

/** Sets every run's `notificationIds` to the ids of its `reminders`. It leaves `updatedAt` unchanged. */
export async function replaceNotificationIds(database: Database, reminders: Reminder[]): Promise<void> {
  await database.runAsync("UPDATE incubations SET notificationIds = '[]' WHERE notificationIds != '[]'", []);
  for (const [runId, runReminders] of groupBy(reminders, (reminder) => reminder.runId)) {
    if (runId === null) continue;
    const ids = JSON.stringify(runReminders.map((reminder) => reminder.id));
    await database.runAsync("UPDATE incubations SET notificationIds = ? WHERE id = ?", [ids, runId]);
  }
}
