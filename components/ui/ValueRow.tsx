import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import type { FontName } from "@/theme/typography";
import { Text } from "./Text";

type ValueRowProps = { label: string; value: string; font?: FontName };

/** A read-only label and value, which a screen reader reads as one item. */
export function ValueRow({ label, value, font }: ValueRowProps): ReactNode {
  const { tw } = useTheme();

  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={tw`flex-row flex-wrap items-center justify-between gap-x-4 py-[15px]`}
    >
      <Text color="textSecondary">{label}</Text>
      <Text font={font} style={tw`shrink`}>
        {value}
      </Text>
    </View>
  );
}
