import type { Services } from "@/contexts/ServicesContext";
import { openDatabase } from "@/services/database";
import { deviceFiles } from "@/services/files";
import { createId } from "@/services/ids";
import { NativeDateTimePicker } from "@/services/NativeDateTimePicker";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { BrowserDateTimePicker } from "./browser/BrowserDateTimePicker";
import { browserFiles } from "./browser/browserFiles";
import { createFakeBilling } from "./fakes/billing";
import { injectDatabaseFaults } from "./fakes/databaseFaults";
import { DEFAULT_OUTCOMES } from "./fakes/outcomes";
import { createFakeReminders } from "./fakes/reminders";
import { createFakeSpeciesExtras } from "./fakes/speciesExtras";

/** Persisted, so that the fake store still lists a purchase after a reload. */
export const outcomeStore = createStore(
  persist(() => DEFAULT_OUTCOMES, {
    name: "dev-outcomes",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const fakeReminders = createFakeReminders(outcomeStore);

const isBrowser = Platform.OS === "web";

export const devServices: Services = {
  openDatabase: async () => injectDatabaseFaults(await openDatabase(), outcomeStore),
  createId,
  createSpeciesExtras: () => createFakeSpeciesExtras(outcomeStore),
  reminders: fakeReminders,
  billing: createFakeBilling(outcomeStore),
  files: isBrowser ? browserFiles : deviceFiles,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
};
