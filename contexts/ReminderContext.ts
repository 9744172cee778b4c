import { createContext } from "react";
import type { ReminderStatus } from "@/lib/reminders/sync";
import { useRequiredContext } from "./useRequiredContext";

export type ReminderState = {
  /** The result of the latest sync; null until the first one finishes. */
  status: ReminderStatus | null;
  areRemindersOff: boolean;
  /** Asks for notification permission if the system still allows it, then syncs. */
  requestPermission: () => Promise<void>;
  /** Asks for permission if it is undetermined. Otherwise syncs again, and opens the system settings if still off. */
  enableReminders: () => Promise<void>;
};

export const ReminderContext = createContext<ReminderState | null>(null);

export function useReminderState(): ReminderState {
  return useRequiredContext(ReminderContext, "ReminderContext");
}
