import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";

const TEXT_FONTS = { Figtree_400Regular, Figtree_400Regular_Italic, Figtree_600SemiBold, Figtree_700Bold };

export const FONT_ASSETS = { ...TEXT_FONTS, ...Ionicons.font, ...MaterialCommunityIcons.font };

/** Android needs one font family for each weight, so styles set `fontFamily` and never `fontWeight`. */
export const FONT_FAMILIES = {
  regular: "Figtree_400Regular",
  italic: "Figtree_400Regular_Italic",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
} satisfies Record<string, keyof typeof TEXT_FONTS>;

export type FontName = keyof typeof FONT_FAMILIES;

/** `maxScale` limits the system font scale: as in the platforms' own type ramps, large text grows less. */
export const TEXT_VARIANTS = {
  title: { fontSize: 32, lineHeight: 38, font: "bold", maxScale: 1.3 },
  value: { fontSize: 26, lineHeight: 32, font: "bold", maxScale: 1.5 },
  heading: { fontSize: 24, lineHeight: 30, font: "bold", maxScale: 1.6 },
  figure: { fontSize: 20, lineHeight: 24, font: "bold", maxScale: 1.8 },
  section: { fontSize: 17, lineHeight: 22, font: "semibold", maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, font: "regular", maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 19, font: "regular", maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, font: "regular", maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The font scale limit in a space of fixed size, such as a native header or a calendar day. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
