import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Preferences } from "@/lib/preferences/preferences";

export function getDefaultPreferences(): Preferences {
  return {
    primaryUnit: getLocales()[0].temperatureUnit === "fahrenheit" ? "F" : "C",
    weightUnit: "g",
    notifyTime: "08:00",
  };
}

/** Hydrated by `useStartup`, before the first screen renders. */
export const usePreferences = create<Preferences>()(
  persist(getDefaultPreferences, {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

/** Returns the current preferences, for code that runs outside a render. */
export function getPreferences(): Preferences {
  return usePreferences.getState();
}
