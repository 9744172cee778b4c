import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { tw } = useTheme();
  return <View style={[tw`rounded-card border border-border bg-surface px-4 py-4`, style]} {...props} />;
}
