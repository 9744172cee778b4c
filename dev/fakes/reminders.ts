import type { Reminder, Reminders } from "@/lib/reminders/reminders";
import type { OutcomeStore } from "./outcomes";

type FakeReminders = Reminders & {
  /** Returns the scheduled reminders, earliest first. */
  getTriggers(): Reminder[];
  /** Simulates a press. Without a subscriber it is kept for the next one, as on a cold start. */
  pressReminder(runId: string | null): void;
};

export function createFakeReminders(outcomes: OutcomeStore): FakeReminders {
  const triggers = new Map<string, Reminder>();
  const queuedRunIds: (string | null)[] = [];
  let pressListener: ((runId: string | null) => void) | null = null;

  function getTriggers(): Reminder[] {
    return [...triggers.values()].sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
  }

  return {
    async scheduleReminder(reminder) {
      if (outcomes.getState().scheduling === "fails") throw new Error("Simulated scheduling failure");
      if (reminder.fireAt <= new Date())
        throw new Error(`fireAt ${reminder.fireAt.toISOString()} is not in the future`);
      triggers.set(reminder.id, reminder);
      return reminder.id;
    },
    async cancelReminder(id) {
      triggers.delete(id);
    },
    // iOS hides the triggers while permission is denied.
    getScheduledReminders: async () => (outcomes.getState().permission === "denied" ? [] : getTriggers()),
    getPermissionStatus: async () => outcomes.getState().permission,
    async requestPermission() {
      const { permission, permissionPrompt } = outcomes.getState();
      if (permission === "undetermined") outcomes.setState({ permission: permissionPrompt });
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      for (const runId of queuedRunIds.splice(0)) listener(runId);
      return () => {
        pressListener = null;
      };
    },
    openBatterySettings: async () => undefined,
    getTriggers,
    pressReminder(runId) {
      if (pressListener) pressListener(runId);
      else queuedRunIds.push(runId);
    },
  };
}
