import type { ReactNode } from "react";
import { Text as SvgText } from "react-native-svg";
import { useTheme } from "@/theme/ThemeProvider";
import { FONT_FAMILIES, TEXT_VARIANTS } from "@/theme/typography";

const { fontSize } = TEXT_VARIANTS.caption;

type ChartLabelProps = { x: number; y: number; anchor: "start" | "middle" | "end"; text: string };

/** An axis label, centred vertically on `y`. */
export function ChartLabel({ x, y, anchor, text }: ChartLabelProps): ReactNode {
  const { colors } = useTheme();

  return (
    <SvgText
      x={x}
      y={y + fontSize / 3}
      textAnchor={anchor}
      fontSize={fontSize}
      fontFamily={FONT_FAMILIES.regular}
      fill={colors.textSecondary}
    >
      {text}
    </SvgText>
  );
}
