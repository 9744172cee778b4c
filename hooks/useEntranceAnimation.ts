import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

/** Returns a value that animates from 0 to 1 once, on mount. Reanimated skips the animation under reduced motion. */
export function useEntranceAnimation(): SharedValue<number> {
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withTiming(1, { duration: 600, easing: Easing.out(Easing.cubic) }));
  }, [fraction]);
  return fraction;
}
