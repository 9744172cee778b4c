export type Reminder = {
  /** Deterministic, so that scheduling a reminder again replaces its trigger. */
  id: string;
  /** The run that a press opens; null when the reminder concerns several runs. */
  runId: string | null;
  fireAt: Date;
  title: string;
  text: string;
};

export type ScheduledReminder = Pick<Reminder, "id" | "fireAt">;

/** "denied" includes a blocked notification channel. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export type Reminders = {
  /** Returns the reminder's id. Rejects when `fireAt` is not in the future. */
  scheduleReminder(reminder: Reminder): Promise<string>;
  cancelReminder(id: string): Promise<void>;
  getScheduledReminders(): Promise<ScheduledReminder[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<void>;
  /** Calls `listener` once for each press, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (runId: string | null) => void): () => void;
  /** Android only: opens the settings that exempt an app from battery optimization. */
  openBatterySettings(): Promise<void>;
};
