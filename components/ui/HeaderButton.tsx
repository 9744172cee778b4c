import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { COMPACT_MAX_FONT_SCALE } from "@/theme/typography";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  cancel: { classes: "px-2", color: "textSecondary", font: "regular" },
  action: { classes: "", color: "primary", font: "semibold" },
  confirm: { classes: "mx-1 rounded-full bg-primary px-4 py-[7px]", color: "onPrimary", font: "semibold" },
} as const;

type HeaderButtonProps = { label: string; variant: keyof typeof VARIANTS; onPress: () => void };

export function HeaderButton({ label, variant, onPress }: HeaderButtonProps): ReactNode {
  const { tw } = useTheme();
  const { classes, color, font } = VARIANTS[variant];

  return (
    <Touchable onPress={() => onPress()} style={tw`items-center justify-center px-2`}>
      <View style={tw.style(classes)}>
        <Text color={color} font={font} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
