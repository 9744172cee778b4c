import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { getLocales, useCalendars } from "expo-localization";
import { ActionSheetIOS, AppState, TextInput } from "react-native";
import { createStore } from "zustand";
import { App } from "@/app/App";
import { createFakeBilling } from "@/dev/fakes/billing";
import { injectDatabaseFaults } from "@/dev/fakes/databaseFaults";
import { DEFAULT_OUTCOMES } from "@/dev/fakes/outcomes";
import { createFakeReminders } from "@/dev/fakes/reminders";
import { createFakeSpeciesExtras } from "@/dev/fakes/speciesExtras";
import { createSequentialId } from "@/dev/scenarios/factories";
import { readIncubations } from "@/lib/database/incubationTable";
import { getDefaultPreferences, usePreferences } from "@/stores/preferencesStore";
import { openTestConnection } from "./database";

const appStateListeners = new Set();

/** Sets up a fresh install that holds `incubations`, on a fake clock. `now` is a local time. */
export async function installApp({
  incubations = [],
  now = "2025-03-01T10:00",
  outcomes = {},
  temperatureUnit = "fahrenheit",
  firstWeekday = 1,
  services: serviceOverrides = {},
} = {}) {
  const { database } = await openTestConnection(incubations);
  jest.useFakeTimers({ now: new Date(now), doNotFake: ["hrtime"] });
  jest.clearAllMocks();
  jest.spyOn(ActionSheetIOS, "showActionSheetWithOptions").mockImplementation();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  getLocales.mockReturnValue([{ temperatureUnit }]);
  useCalendars.mockReturnValue([{ firstWeekday }]);
  usePreferences.setState(getDefaultPreferences());

  const outcomeStore = createStore(() => ({ ...DEFAULT_OUTCOMES, permission: "granted", ...outcomes }));
  const services = {
    openDatabase: async () => injectDatabaseFaults(database, outcomeStore),
    createId: createSequentialId,
    createSpeciesExtras: () => createFakeSpeciesExtras(outcomeStore),
    reminders: createFakeReminders(outcomeStore),
    billing: createFakeBilling(outcomeStore),
    files: { shareFile: jest.fn(async () => undefined), pickFile: jest.fn(async () => null) },
    DateTimePicker: FakeDateTimePicker,
    ...serviceOverrides,
  };

  return {
    ...services,
    database,
    readRuns: (status = "active") => readIncubations(database, status),
    setOutcomes: (changes) => runAndSettle(() => outcomeStore.setState(changes)),
    async launchApp() {
      render(<App services={services} />);
      await settleApp();
    },
  };
}

/** Installs and launches the whole app, with fake services and a real SQLite database. */
export async function renderApp(options) {
  const app = await installApp(options);
  await app.launchApp();

  /** Discards everything in memory, and launches again from the stored data. */
  async function restartApp() {
    screen.unmount();
    const storedPreferences = await AsyncStorage.getItem("preferences");
    usePreferences.setState(getDefaultPreferences());
    await AsyncStorage.setItem("preferences", storedPreferences);
    await app.launchApp();
  }

  return { ...app, restartApp };
}

/** Runs pending promises and short timers. Each round lets React render, which can start a dependent query. */
export async function settleApp() {
  for (let round = 0; round < 6; round++) await advanceTime(50);
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function runAndSettle(action) {
  await act(async () => action());
  await settleApp();
}

export function changeAppState(state) {
  return runAndSettle(() => [...appStateListeners].forEach((listener) => listener(state)));
}

function FakeDateTimePicker({ label, value, onChange, onClose }) {
  function handleChange(text) {
    onClose();
    onChange(text);
  }
  return <TextInput aria-label={label} value={value} onChangeText={handleChange} />;
}
