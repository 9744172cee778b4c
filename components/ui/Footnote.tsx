import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

/** Explanatory text under a card. */
export function Footnote({ style, ...props }: TextProps): ReactNode {
  const { tw } = useTheme();
  return <Text variant="secondary" color="textSecondary" style={[tw`px-1`, style]} {...props} />;
}
