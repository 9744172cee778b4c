import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** The content width of a card on the narrowest supported screen, used until the first layout. */
const INITIAL_WIDTH = 254;

/** Returns the width of the view that receives `onLayout`. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width || INITIAL_WIDTH) };
}
