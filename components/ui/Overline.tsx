import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

/** A small uppercase heading, above a group of rows or a figure. */
export function Overline({ style, ...props }: TextProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Text
      role="heading"
      variant="caption"
      font="semibold"
      color="textSecondary"
      style={[tw`uppercase`, { letterSpacing: 0.7 }, style]}
      {...props}
    />
  );
}
