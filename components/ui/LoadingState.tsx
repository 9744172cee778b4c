import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

export function LoadingState(): ReactNode {
  const { tw, colors } = useTheme();
  return <ActivityIndicator accessible accessibilityLabel="Loading" color={colors.primary} style={tw`grow py-4`} />;
}
