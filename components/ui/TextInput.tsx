import type { ReactNode, Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { FONT_FAMILIES, TEXT_VARIANTS, type FontName, type TextVariant } from "@/theme/typography";

type TextInputProps = NativeTextInputProps & { variant?: TextVariant; font?: FontName; ref?: Ref<NativeTextInput> };

export function TextInput({ variant = "body", font, style, ...props }: TextInputProps): ReactNode {
  const { tw, colors, scheme } = useTheme();
  const { fontSize, font: variantFont, maxScale } = TEXT_VARIANTS[variant];

  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[tw`min-h-11 min-w-0 p-0 text-text`, { fontSize, fontFamily: FONT_FAMILIES[font ?? variantFont] }, style]}
      {...props}
    />
  );
}
