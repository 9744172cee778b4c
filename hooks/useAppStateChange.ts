import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `onEnter` each time the app enters `state`. */
export function useAppStateChange(state: "active" | "background", onEnter: () => void): void {
  const handleChange = useEffectEvent((nextState: AppStateStatus) => {
    if (nextState === state) onEnter();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (nextState) => handleChange(nextState));
    return () => subscription.remove();
  }, []);
}
