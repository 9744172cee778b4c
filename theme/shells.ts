import { COLORS, type ColorScheme } from "./colors";

export type ShellStyle = { fill: string; tile: string; markings?: { pattern: "fine" | "large"; color: string } };

/** `tile` is the background behind the egg in the light scheme. */
export const SHELL_STYLES = {
  white: { fill: "#FBF9F4", tile: "#DDE8F1" },
  cream: { fill: "#F0D9BD", tile: "#F6E9DF" },
  brown: { fill: "#D9A273", tile: "#F8EBDD" },
  darkBrown: { fill: "#8A4B2D", tile: "#F3E4DA", markings: { pattern: "fine", color: "#5E2F1A" } },
  blue: { fill: "#A9D6D6", tile: "#E4F2F1" },
  paleGreen: { fill: "#D9E9D6", tile: "#DCEBE6" },
  olive: { fill: "#A7A06C", tile: "#EFEEDC" },
  darkGreen: { fill: "#1F5A55", tile: "#DCEBE8", markings: { pattern: "fine", color: "#6FA59B" } },
  speckled: { fill: "#F1E0C5", tile: "#F3E6DC", markings: { pattern: "fine", color: "#B98452" } },
  blotched: { fill: "#EADDC3", tile: "#F1ECDF", markings: { pattern: "large", color: "#5B4028" } },
} satisfies Record<string, ShellStyle>;

export function getTileColor(shell: keyof typeof SHELL_STYLES, scheme: ColorScheme): string {
  return scheme === "dark" ? COLORS.dark.input : SHELL_STYLES[shell].tile;
}
