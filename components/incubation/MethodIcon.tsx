import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { IncubationMethod } from "@/lib/incubation/schema";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";

type MethodIconProps = { method: IncubationMethod; color?: ColorName };

export function MethodIcon({ method, color = "textSecondary" }: MethodIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      name={method === "broody" ? "bird" : "heat-wave"}
      size={16}
      color={colors[color]}
      aria-hidden
    />
  );
}
