const lightColors = {
  background: "#F8F6F2",
  surface: "#FFFFFF",
  /** The selected segment of a control whose track is `input`. */
  raised: "#FFFFFF",
  input: "#EFECE6",
  border: "#E7E3DC",
  text: "#1C1917",
  textSecondary: "#6B645E",
  primary: "#047857",
  primarySubtle: "#E3F3EB",
  onPrimary: "#FFFFFF",
  warning: "#A84D08",
  warningSubtle: "#FDF0D5",
  stopRotation: "#4F46E5",
  stopRotationSubtle: "#EAEAFD",
  pip: "#BE185D",
  pipSubtle: "#FCE7F0",
  error: "#B91C1C",
  errorSubtle: "#FDE8E8",
  white: "#FFFFFF",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = "light" | "dark";
/** A colour that also has a subtle fill, named `${tone}Subtle`. */
export type Tone = "primary" | "warning" | "stopRotation" | "pip" | "error";

const darkColors: Colors = {
  background: "#121110",
  surface: "#1F1D1B",
  raised: "#48433E",
  input: "#2C2926",
  border: "#33302C",
  text: "#F5F3F0",
  textSecondary: "#ABA49D",
  primary: "#4ADE9F",
  primarySubtle: "#12332A",
  onPrimary: "#052E20",
  warning: "#FBBF4D",
  warningSubtle: "#382A10",
  stopRotation: "#A9B0FC",
  stopRotationSubtle: "#26264A",
  pip: "#F9A0C8",
  pipSubtle: "#40192C",
  error: "#FCA5A5",
  errorSubtle: "#411B1B",
  white: "#FFFFFF",
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The fills of the icon tiles in Settings, the same in both schemes. */
export const TILE_COLORS = {
  orange: "#EA580C",
  red: "#DC2626",
  amber: "#D97706",
  green: "#047857",
  blue: "#0284C7",
  teal: "#0E7490",
  pink: "#BE185D",
  grey: "#57534E",
};
