import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

const MIN_WIDTH = 84;

const TITLE_STYLES = {
  regular: { font: "regular", color: "text" },
  strong: { font: "semibold", color: "text" },
  muted: { font: "regular", color: "textSecondary" },
  action: { font: "semibold", color: "primary" },
} as const;

export type RowLabelProps = { title: string; subtitle?: string; emphasis?: keyof typeof TITLE_STYLES };

/** The text of a row. Its minimum width grows with the font size, which wraps the row's control onto the next line. */
export function RowLabel({ title, subtitle, emphasis = "regular", ...props }: RowLabelProps & ViewProps): ReactNode {
  const { tw } = useTheme();
  const fontScale = useFontScale();

  return (
    <View style={[tw`min-h-11 flex-1 justify-center`, { minWidth: MIN_WIDTH * fontScale }]} {...props}>
      <Text {...TITLE_STYLES[emphasis]}>{title}</Text>
      {subtitle ? (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
