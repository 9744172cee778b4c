import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useReminderState } from "@/contexts/ReminderContext";
import { useTheme } from "@/theme/ThemeProvider";

type ReminderBannerProps = { style?: StyleProp<ViewStyle> };

/** Renders nothing while reminders work. */
export function ReminderBanner({ style }: ReminderBannerProps): ReactNode {
  const { tw } = useTheme();
  const { areRemindersOff, enableReminders } = useReminderState();
  if (!areRemindersOff) return null;

  return (
    <Touchable
      onPress={enableReminders}
      style={[tw`flex-row items-center gap-3 rounded-2xl bg-warningSubtle px-4 py-3`, style]}
    >
      <Icon name="notifications-off" color="warning" />
      <Text font="semibold" color="warning" style={tw`flex-1`}>
        Reminders are off
      </Text>
      <Text font="bold" color="warning">
        Turn on
      </Text>
    </Touchable>
  );
}
