import { useWindowDimensions } from "react-native";
import { TEXT_VARIANTS } from "@/theme/typography";

/** Returns the factor by which body text is enlarged, for widths that must grow with their text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, TEXT_VARIANTS.body.maxScale);
}
