import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line, Rect } from "react-native-svg";
import { ChartLabel } from "@/components/ui/ChartLabel";
import { GridLine } from "@/components/ui/GridLine";
import { useLayoutWidth } from "@/hooks/useLayoutWidth";
import type { ChartBar } from "@/lib/archive/chart";
import { formatDateFields } from "@/lib/dates/formatDate";
import { useTheme } from "@/theme/ThemeProvider";

const HEIGHT = 144;
const PLOT = { left: 30, top: 8, bottom: 120 };
const MAX_BAR_WIDTH = 36;
/** Keeps a 0 % bar visible. */
const MIN_BAR_HEIGHT = 2;

type BarPlotProps = { bars: ChartBar[]; selectedBar: ChartBar; averageRate: number; onSelect: (bar: ChartBar) => void };

/** Draws hatch rates as bars. Touching the plot, or dragging across it, selects the bar under the finger. */
export function BarPlot({ bars, selectedBar, averageRate, onSelect }: BarPlotProps): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const slotWidth = (width - PLOT.left) / bars.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
  const firstMonth = formatMonth(bars[0] ?? selectedBar);
  const lastMonth = formatMonth(bars.at(-1) ?? selectedBar);

  function selectBarAt({ x }: { x: number }): void {
    const bar = bars[Math.floor((x - PLOT.left) / slotWidth)];
    if (bar) onSelect(bar);
  }

  // The offsets leave vertical drags to the list.
  const pan = Gesture.Pan()
    .withTestId("hatchRatePan")
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onBegin(selectBarAt)
    .onUpdate(selectBarAt);

  return (
    <GestureDetector gesture={pan}>
      <View onLayout={onLayout} collapsable={false}>
        <Svg width="100%" height={HEIGHT}>
          {[0, 50, 100].map((rate) => (
            <GridLine key={rate} startX={PLOT.left} endX={width} y={getY(rate)} label={String(rate)} />
          ))}
          {bars.map((bar, index) => {
            const height = Math.max(PLOT.bottom - getY(bar.hatchRate), MIN_BAR_HEIGHT);
            return (
              <Rect
                key={bar.run.id}
                x={PLOT.left + slotWidth * (index + 0.5) - barWidth / 2}
                y={PLOT.bottom - height}
                width={barWidth}
                height={height}
                rx={Math.min(5, barWidth / 3)}
                fill={colors.primary}
                fillOpacity={bar === selectedBar ? 1 : 0.38}
              />
            );
          })}
          <Line
            x1={PLOT.left}
            x2={width}
            y1={getY(averageRate)}
            y2={getY(averageRate)}
            stroke={colors.text}
            strokeDasharray={[3, 4]}
          />
          {firstMonth !== lastMonth && <ChartLabel x={PLOT.left} y={HEIGHT - 10} anchor="start" text={firstMonth} />}
          <ChartLabel x={width} y={HEIGHT - 10} anchor="end" text={lastMonth} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

function getY(rate: number): number {
  return PLOT.bottom - ((PLOT.bottom - PLOT.top) * rate) / 100;
}

function formatMonth({ run }: ChartBar): string {
  return formatDateFields(run.setDate, { month: "short", year: "numeric" });
}
