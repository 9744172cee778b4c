import { useEffect, useEffectEvent, useState } from "react";
import { Linking } from "react-native";
import { useConnection } from "@/contexts/ConnectionContext";
import type { ReminderState } from "@/contexts/ReminderContext";
import { useServices } from "@/contexts/ServicesContext";
import { createSerialQueue } from "@/lib/async/serialQueue";
import { serializeReminderInputs } from "@/lib/reminders/reminderInput";
import { syncReminders, type ReminderStatus } from "@/lib/reminders/sync";
import { getPreferences, usePreferences } from "@/stores/preferencesStore";
import { useAppStateChange } from "./useAppStateChange";
import { useActiveIncubations } from "./useIncubationQueries";

/** Syncs reminders at launch, on foreground and whenever an input of the plan changes. Call it once, at the root. */
export function useReminderSync(): ReminderState {
  const connection = useConnection();
  const { reminders } = useServices();
  const notifyTime = usePreferences((preferences) => preferences.notifyTime);
  const { data: serializedInputs } = useActiveIncubations(serializeReminderInputs);
  const [enqueueTask] = useState(createSerialQueue);
  const [status, setStatus] = useState<ReminderStatus | null>(null);
  const [isPrompting, setIsPrompting] = useState(false);

  function runSync(): Promise<ReminderStatus> {
    return enqueueTask(async () => {
      const nextStatus = await syncReminders({
        connection,
        reminders,
        notifyTime: getPreferences().notifyTime,
        getNow: () => new Date(),
      });
      setStatus(nextStatus);
      return nextStatus;
    });
  }

  const handleInputChange = useEffectEvent(runSync);
  useEffect(() => {
    if (serializedInputs !== undefined) handleInputChange();
  }, [serializedInputs, notifyTime]);
  useAppStateChange("active", runSync);

  async function requestPermission(): Promise<void> {
    if (status === "granted") return;
    setIsPrompting(true);
    await reminders.requestPermission();
    await runSync();
    setIsPrompting(false);
  }

  async function enableReminders(): Promise<void> {
    if (status === "undetermined") return requestPermission();
    if ((await runSync()) !== "granted") await Linking.openSettings();
  }

  const areRemindersOff = status !== null && status !== "granted" && !isPrompting;
  return { status, areRemindersOff, requestPermission, enableReminders };
}
