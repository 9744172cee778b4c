import type { ReactNode } from "react";
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { FONT_FAMILIES, TEXT_VARIANTS, type FontName, type TextVariant } from "@/theme/typography";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  font?: FontName;
  color?: ColorName;
  /** Gives all digits one width, so that figures align and do not shift as they change. */
  isTabular?: boolean;
};

export function Text({ variant = "body", font, color = "text", isTabular, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, font: variantFont, maxScale } = TEXT_VARIANTS[variant];

  // Android keeps scaling a line height after the font size has reached its limit.
  const isAtScaleLimit = PixelRatio.getFontScale() > (props.maxFontSizeMultiplier ?? maxScale);

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        { fontSize, fontFamily: FONT_FAMILIES[font ?? variantFont], color: colors[color] },
        !isAtScaleLimit && { lineHeight },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
