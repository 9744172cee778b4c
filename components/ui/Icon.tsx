import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
