import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type BadgeProps = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View style={tw.style("flex-row items-center gap-1 rounded-full px-2.5 py-1", `bg-${tone}Subtle`)}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" font="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}
