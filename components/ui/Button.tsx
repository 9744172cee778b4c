import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { classes: "min-h-13 bg-primary px-6", color: "onPrimary", textVariant: "section" },
  subtle: { classes: "bg-primarySubtle px-3", color: "primary", textVariant: "body" },
  plain: { classes: "px-1", color: "primary", textVariant: "body" },
  destructive: { classes: "px-1", color: "error", textVariant: "body" },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", icon, accessibilityLabel, isBusy, isDisabled, style } = props;
  const { tw, colors } = useTheme();
  const { classes, color, textVariant } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[tw.style("flex-row items-center justify-center gap-1.5 rounded-full py-2", classes), style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && <Icon name={icon} size={variant === "primary" ? 22 : 16} color={color} />}
      <Text variant={textVariant} font="semibold" color={color} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
