import type { ReactNode } from "react";
import { View } from "react-native";
import { useFontScale } from "@/hooks/useFontScale";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

const MIN_STAT_WIDTH = 72;

export type Stat = { label: string; value: string; color?: ColorName };

type StatRowProps = { stats: Stat[] };

export function StatRow({ stats }: StatRowProps): ReactNode {
  const { tw } = useTheme();
  const minWidth = MIN_STAT_WIDTH * useFontScale();

  return (
    <View style={tw`flex-row flex-wrap gap-y-3 py-3`}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={tw.style("flex-1 items-center px-1", index > 0 && "border-l border-border", { minWidth })}
        >
          <Text variant="figure" color={color} isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" style={tw`text-center`}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
