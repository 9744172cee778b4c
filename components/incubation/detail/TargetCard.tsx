import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Overline } from "@/components/ui/Overline";
import { Text } from "@/components/ui/Text";
import { useFontScale } from "@/hooks/useFontScale";
import { formatDegrees, formatTemperature, getOtherUnit } from "@/lib/incubation/temperature";
import { formatWetBulb } from "@/lib/incubation/wetBulb";
import { usePreferences } from "@/stores/preferencesStore";
import { useTheme } from "@/theme/ThemeProvider";

const MIN_CARD_WIDTH = 156;

type TargetCardProps = { label: string; temperatureF: number; humidity: number; isCurrent: boolean };

export function TargetCard({ label, temperatureF, humidity, isCurrent }: TargetCardProps): ReactNode {
  const { tw } = useTheme();
  const unit = usePreferences((preferences) => preferences.primaryUnit);
  const minWidth = MIN_CARD_WIDTH * Math.min(useFontScale(), 1.8);

  return (
    <Card accessible style={tw.style("flex-1 px-3.5 py-3.5", isCurrent && "border-primary", { minWidth })}>
      <View style={tw`mb-1.5 min-h-6 flex-row items-center justify-between`}>
        <Overline>{label}</Overline>
        {isCurrent && <Badge label="Now" tone="primary" />}
      </View>
      <Text variant="value">
        {formatDegrees(temperatureF, unit)}
        <Text color="textSecondary" font="semibold">{` °${unit}`}</Text>
      </Text>
      <Text variant="secondary" color="textSecondary">
        {formatTemperature(temperatureF, getOtherUnit(unit))}
      </Text>
      <Text variant="value" style={tw`mt-2`}>
        {humidity}
        <Text color="textSecondary" font="semibold">
          {" % humidity"}
        </Text>
      </Text>
      <View style={tw`mt-2 border-t border-border pt-2.5`}>
        <Text variant="caption" color="textSecondary">
          Wet bulb, approx.
        </Text>
        <Text variant="secondary">{formatWetBulb(temperatureF, humidity, unit)}</Text>
      </View>
    </Card>
  );
}
