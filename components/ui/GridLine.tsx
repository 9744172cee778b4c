import type { ReactNode } from "react";
import { G, Line } from "react-native-svg";
import { useTheme } from "@/theme/ThemeProvider";
import { ChartLabel } from "./ChartLabel";

const LABEL_GAP = 6;

type GridLineProps = { startX: number; endX: number; y: number; label: string };

export function GridLine({ startX, endX, y, label }: GridLineProps): ReactNode {
  const { colors } = useTheme();

  return (
    <G>
      <Line x1={startX} x2={endX} y1={y} y2={y} stroke={colors.border} />
      <ChartLabel x={startX - LABEL_GAP} y={y} anchor="end" text={label} />
    </G>
  );
}
