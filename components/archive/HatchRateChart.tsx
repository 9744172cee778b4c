import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { Text } from "@/components/ui/Text";
import { BARS_PER_PAGE, getChartBars, getChartPage, type ChartBar } from "@/lib/archive/chart";
import { formatPercentage } from "@/lib/incubation/rates";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";
import { formatCount } from "@/lib/text/formatCount";
import { useTheme } from "@/theme/ThemeProvider";
import { BarPlot } from "./BarPlot";

type HatchRateChartProps = { runs: Incubation[]; averageRate: number };

/** One bar a run, a page at a time. `runs` is ordered latest first. */
export function HatchRateChart({ runs, averageRate }: HatchRateChartProps): ReactNode {
  const { tw } = useTheme();
  const [selectedRunId, setSelectedRunId] = useState<string>();
  const bars = getChartBars(runs);
  const selectedIndex = Math.max(
    0,
    bars.findIndex((bar) => bar.run.id === selectedRunId),
  );
  const selectedBar = bars[selectedIndex];
  if (!selectedBar) return null;

  const { startIndex, pageBars } = getChartPage(bars, selectedIndex);
  const earlierPageBar = bars[startIndex + BARS_PER_PAGE];
  const laterPageBar = bars[startIndex - 1];
  const hasPages = bars.length > BARS_PER_PAGE;
  const selectionTitle = `${formatPercentage(selectedBar.hatchRate)} · ${selectedBar.run.varietyName}`;

  function selectBar(bar: ChartBar | undefined): void {
    if (bar) setSelectedRunId(bar.run.id);
  }

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Hatch rate chart of ${formatCount(bars.length, "run")}, averaging ${formatPercentage(averageRate)}`}
        aria-valuetext={`${selectionTitle}, ${formatRunName(selectedBar.run)}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(bars[selectedIndex + (nativeEvent.actionName === "increment" ? -1 : 1)])
        }
      >
        <BarPlot bars={pageBars} selectedBar={selectedBar} averageRate={averageRate} onSelect={selectBar} />
      </View>
      <View style={tw`flex-row items-center`}>
        {hasPages && (
          <RoundButton
            icon="chevron-back"
            color="primary"
            label="Earlier runs"
            isDisabled={!earlierPageBar}
            onPress={() => selectBar(earlierPageBar)}
          />
        )}
        <View accessible style={tw`flex-1 pb-1.5`}>
          <Text variant="secondary" font="semibold" color="primary" style={tw`text-center`}>
            {selectionTitle}
          </Text>
          <Text variant="caption" color="textSecondary" style={tw`text-center`}>
            {formatRunName(selectedBar.run)}
          </Text>
        </View>
        {hasPages && (
          <RoundButton
            icon="chevron-forward"
            color="primary"
            label="Later runs"
            isDisabled={!laterPageBar}
            onPress={() => selectBar(laterPageBar)}
          />
        )}
      </View>
    </View>
  );
}
