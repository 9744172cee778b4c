import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";
import { ChartLabel } from "@/components/ui/ChartLabel";
import { GridLine } from "@/components/ui/GridLine";
import { useLayoutWidth } from "@/hooks/useLayoutWidth";
import { getAxisTicks } from "@/lib/charts/axisTicks";
import { convertFromGrams, convertToGrams, formatWeight, type WeightUnit } from "@/lib/log/weight";
import { getTargetWeightRange, type WeightLoss, type WeightPoint } from "@/lib/log/weightLoss";
import { useTheme } from "@/theme/ThemeProvider";

const HEIGHT = 210;
const PLOT = { left: 48, right: 10, top: 10, bottom: 180 };
/** The fraction by which the weight axis extends past the data. */
const AXIS_MARGIN = 0.015;

type WeightChartProps = { weightLoss: WeightLoss; periodDays: number; unit: WeightUnit };

/** Weight per egg by day, over the target band, with the projection to hatch day as a dotted line. */
export function WeightChart({ weightLoss, periodDays, unit }: WeightChartProps): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const { points, projection } = weightLoss;
  const bandPoints = getBandPoints(weightLoss, periodDays);
  const projectedPoints = projection?.line ?? [];

  const allPoints = [...points, ...bandPoints, ...projectedPoints];
  const lastDay = Math.max(periodDays, ...points.map(({ day }) => day));
  const minGrams = Math.min(...allPoints.map(({ grams }) => grams)) * (1 - AXIS_MARGIN);
  const maxGrams = Math.max(...allPoints.map(({ grams }) => grams)) * (1 + AXIS_MARGIN);
  const weightTicks = getAxisTicks({ min: convertFromGrams(minGrams, unit), max: convertFromGrams(maxGrams, unit) }, 5);

  const getX = (day: number): number => PLOT.left + ((width - PLOT.left - PLOT.right) * day) / lastDay;
  const getY = (grams: number): number =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * (grams - minGrams)) / (maxGrams - minGrams);
  const formatPoints = (linePoints: WeightPoint[]): string =>
    linePoints.map(({ day, grams }) => `${getX(day)},${getY(grams)}`).join(" ");
  const description = points.map(({ day, grams }) => `day ${day}, ${formatWeight(grams, unit)}`).join("; ");

  return (
    <View accessible role="img" aria-label={`Chart of weight per egg: ${description}`} onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        {weightTicks.map((weight) => (
          <GridLine
            key={weight}
            startX={PLOT.left}
            endX={width}
            y={getY(convertToGrams(weight, unit))}
            label={`${weight} ${unit}`}
          />
        ))}
        {getAxisTicks({ min: 0, max: lastDay }, 6).map((day) => (
          <ChartLabel
            key={day}
            x={getX(day)}
            y={HEIGHT - 10}
            anchor="middle"
            text={day === 0 ? "Day 0" : String(day)}
          />
        ))}
        {bandPoints.length > 0 && (
          <Polygon points={formatPoints(bandPoints)} fill={colors.primary} fillOpacity={0.18} />
        )}
        {projection && (
          <Polyline
            points={formatPoints(projectedPoints)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeDasharray={[3, 4]}
          />
        )}
        <Polyline
          points={formatPoints(points)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ weighing, day, grams }) => (
          <Circle
            key={weighing.id}
            cx={getX(day)}
            cy={getY(grams)}
            r={5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Returns the corners of the target band: a triangle from the starting weight to the range on hatch day. */
function getBandPoints({ startGrams, target }: WeightLoss, periodDays: number): WeightPoint[] {
  if (startGrams === null) return [];
  const { min, max } = getTargetWeightRange(startGrams, target, periodDays, periodDays);
  return [
    { day: 0, grams: startGrams },
    { day: periodDays, grams: max },
    { day: periodDays, grams: min },
  ];
}
