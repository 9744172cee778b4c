import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, a 44-point target, and pressed and disabled states. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  const { tw } = useTheme();

  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [tw`min-h-11 min-w-11`, style, (pressed || disabled) && tw`opacity-55`]}
      {...props}
    />
  );
}
