import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon } from "./Icon";
import { IconCircle, type IconStyle } from "./IconCircle";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type NoticeAction = { label: string; onPress: () => void };

type NoticeProps = IconStyle & { title?: string; message: string; action?: NoticeAction };

export function Notice({ icon, tone, title, message, action }: NoticeProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View style={tw.style("flex-row gap-3 rounded-card p-4", `bg-${tone}Subtle`)}>
      <IconCircle icon={icon} tone={tone} size={36} isFilled />
      <View style={tw`flex-1 justify-center gap-0.5`}>
        {title !== undefined && (
          <Text variant="section" color={tone}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={tw`-mb-2.5 flex-row items-center gap-1 self-start`}>
            <Text font="semibold" color={tone} style={tw`shrink`}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} color={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
