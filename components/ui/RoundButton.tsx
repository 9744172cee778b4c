import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type RoundButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without `fill` the button is a bare icon, as in a native header. */
  fill?: "primary" | "input";
  color?: ColorName;
  isDisabled?: boolean;
};

export function RoundButton({ icon, label, onPress, fill, color = "text", isDisabled }: RoundButtonProps): ReactNode {
  const { tw, colors, scheme } = useTheme();
  const circleStyle = tw`h-11 w-11 items-center justify-center rounded-full`;
  const pressableProps = { "aria-label": label, disabled: isDisabled, onPress: () => onPress() };
  const iconElement = <Icon name={icon} size={22} color={fill === "primary" ? "onPrimary" : color} />;

  // Glass has its own pressed state, and does not render under the reduced opacity that Touchable applies.
  if (fill && isLiquidGlassAvailable()) {
    return (
      <Pressable role="button" {...pressableProps}>
        <GlassView
          isInteractive
          colorScheme={scheme}
          tintColor={fill === "primary" ? colors.primary : undefined}
          style={circleStyle}
        >
          {iconElement}
        </GlassView>
      </Pressable>
    );
  }

  return (
    <Touchable {...pressableProps} style={[circleStyle, fill && { backgroundColor: colors[fill] }]}>
      {iconElement}
    </Touchable>
  );
}
