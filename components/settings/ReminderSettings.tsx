import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { DateTimeField } from "@/components/form/DateTimeField";
import { useReminderState } from "@/contexts/ReminderContext";
import { useServices } from "@/contexts/ServicesContext";
import type { ReminderStatus } from "@/lib/reminders/sync";
import { updatePreferences, usePreferences } from "@/stores/preferencesStore";
import { IconTile } from "./IconTile";
import { TileRow } from "./TileRow";
import { TitledGroup } from "./TitledGroup";

const STATUS_LABELS: Record<ReminderStatus, string> = {
  granted: "On",
  denied: "Off",
  undetermined: "Off",
  failed: "Not working",
};

export function ReminderSettings(): ReactNode {
  const { reminders } = useServices();
  const { status, areRemindersOff, enableReminders } = useReminderState();
  const notifyTime = usePreferences((preferences) => preferences.notifyTime);

  return (
    <TitledGroup title="Reminders">
      <TileRow
        icon="notifications"
        tileColor="red"
        title="Notifications"
        value={status ? STATUS_LABELS[status] : undefined}
        onPress={areRemindersOff ? enableReminders : () => Linking.openSettings()}
      />
      <DateTimeField
        mode="time"
        label="Time of day"
        leading={<IconTile icon="time" tileColor="amber" />}
        value={notifyTime}
        onChange={(time) => updatePreferences({ notifyTime: time })}
      />
      {Platform.OS === "android" && (
        <TileRow
          icon="battery-half"
          tileColor="green"
          title="Battery settings"
          subtitle="If reminders come late, stop optimizing Pipwell"
          onPress={reminders.openBatterySettings}
        />
      )}
    </TitledGroup>
  );
}
