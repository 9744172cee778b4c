import { getLocalInstant, type TimeOfDay } from "@/lib/dates/calendarDate";
import { getSteps } from "@/lib/incubation/milestones";
import { formatRunReference } from "@/lib/incubation/runName";
import { getStepInstruction } from "@/lib/incubation/stepInstructions";
import type { ReminderInput } from "./reminderInput";
import type { Reminder } from "./reminders";

/** Returns the reminders for a run's four milestones, and for its set date when the keeper opted in. */
export function getStepReminders(run: ReminderInput, notifyTime: TimeOfDay): Reminder[] {
  return getSteps(run)
    .filter(({ kind }) => kind !== "set" || run.hasSetReminder)
    .map(({ kind, date }) => ({
      id: `${run.id}:${kind}`,
      runId: run.id,
      fireAt: getLocalInstant(date, notifyTime),
      title: run.varietyName,
      text: `${formatRunReference(run)}: ${getStepInstruction(run, kind)}`,
    }));
}
