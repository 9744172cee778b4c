import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconName } from "./Icon";

export type IconStyle = { icon: IconName; tone: Tone };

type IconCircleProps = IconStyle & { isFilled?: boolean; size?: number };

export function IconCircle({ icon, tone, isFilled = false, size = 32 }: IconCircleProps): ReactNode {
  const { tw, colors } = useTheme();
  const backgroundColor = isFilled ? colors[tone] : colors[`${tone}Subtle`];

  return (
    <View style={[tw`items-center justify-center rounded-full`, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={isFilled ? "surface" : tone} />
    </View>
  );
}
