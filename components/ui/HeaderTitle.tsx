import type { ReactNode } from "react";
import { useWindowDimensions, type ColorValue } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";

type HeaderTitleProps = {
  children: string;
  tintColor?: ColorValue;
  /** The width to keep free on each side for the header's buttons. */
  sideWidth?: number;
};

/** A centred title that never overlaps the header's buttons, whatever its length or the system font size. */
export function HeaderTitle({ children, tintColor, sideWidth = 96 }: HeaderTitleProps): ReactNode {
  const { tw, colors } = useTheme();
  const maxWidth = useWindowDimensions().width - 2 * sideWidth;

  return (
    <Text
      variant="section"
      role="heading"
      numberOfLines={2}
      allowFontScaling={false}
      style={[tw`text-center`, { maxWidth, lineHeight: 20, color: tintColor ?? colors.text }]}
    >
      {children}
    </Text>
  );
}
