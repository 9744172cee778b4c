import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { Range } from "@/lib/incubation/limits";
import { useTheme } from "@/theme/ThemeProvider";

type RangeRowProps = {
  label: string;
  valueText: string;
  secondaryValueText?: string;
  caption: string;
  value: number;
  range: Range;
  /** The values at the two ends of the bar. It widens when `range` extends past it. */
  scale: Range;
};

export function RangeRow({
  label,
  valueText,
  secondaryValueText,
  caption,
  value,
  range,
  scale,
}: RangeRowProps): ReactNode {
  const { tw } = useTheme();
  const scaleMin = Math.min(scale.min, range.min);
  const scaleMax = Math.max(scale.max, range.max);
  const getPercent = (position: number): number => ((position - scaleMin) / (scaleMax - scaleMin)) * 100;

  return (
    <View accessible style={tw`gap-2.5 py-3.5`}>
      <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
        <Text style={tw`grow`}>{label}</Text>
        <Text font="bold">{valueText}</Text>
        {secondaryValueText !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {secondaryValueText}
          </Text>
        )}
      </View>
      <View style={tw`h-1.5 rounded-full bg-input`}>
        <View
          style={[
            tw`absolute h-1.5 rounded-full bg-primary opacity-40`,
            { left: `${getPercent(range.min)}%`, right: `${100 - getPercent(range.max)}%` },
          ]}
        />
        <View
          style={[
            tw`absolute -top-1 -ml-[7px] h-3.5 w-3.5 rounded-full border-2 border-surface bg-primary`,
            { left: `${getPercent(value)}%` },
          ]}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}
