import type { Theme as NavigationTheme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { Theme } from "./ThemeProvider";
import { FONT_FAMILIES, TEXT_VARIANTS } from "./typography";

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === "dark",
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal" },
      medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "normal" },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
    },
  };
}

export function createStackOptions({ colors }: Theme): NativeStackNavigationOptions {
  return {
    contentStyle: { backgroundColor: colors.background },
    headerBackButtonDisplayMode: "minimal",
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleAlign: "center",
    headerTitleStyle: { fontSize: TEXT_VARIANTS.section.fontSize },
  };
}
