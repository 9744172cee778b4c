import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { create, type TailwindFn } from "twrnc";
import { COLORS, type Colors, type ColorScheme } from "./colors";

export type Theme = { scheme: ColorScheme; colors: Colors; tw: TailwindFn };

function createTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  const tw = create({ theme: { extend: { colors, borderRadius: { card: "20px", input: "12px" } } } });
  return { scheme, colors, tw };
}

// One twrnc instance for each scheme: `tw` changes identity with the scheme, which invalidates the styles that the
// React Compiler has memoized. A single instance with `dark:` classes would keep them stale.
export const THEMES: Record<ColorScheme, Theme> = { light: createTheme("light"), dark: createTheme("dark") };

const ThemeContext = createContext(THEMES.light);

type ThemeProviderProps = {
  /** Overrides the system's colour scheme. */
  scheme?: ColorScheme;
  children: ReactNode;
};

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return <ThemeContext value={THEMES[scheme ?? systemScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
