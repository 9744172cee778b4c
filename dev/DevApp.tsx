import { App } from "@/app/App";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { useEffect, useState, type ReactNode } from "react";
import { Linking } from "react-native";
import { DevPanel } from "./DevPanel";
import { loadScenario } from "./scenarios/loadScenario";
import { devServices, outcomeStore } from "./services";

/** The app with fake services, under the dev panel. */
export function DevApp(): ReactNode {
  const [isRunning, setIsRunning] = useState(false);
  const [hasPanel, setHasPanel] = useState(false);

  useEffect(() => {
    applyLaunchParameters().then(({ panel }) => {
      setHasPanel(panel !== "hidden");
      setIsRunning(true);
    });
  }, []);

  async function restartApp(scenarioName?: string): Promise<void> {
    setIsRunning(false);
    // Lets the app unmount, so that it releases its connection and starts from scratch.
    await new Promise((resolve) => setTimeout(resolve));
    if (scenarioName) await loadScenario(scenarioName);
    setIsRunning(true);
  }

  return (
    <ThemeProvider>
      {isRunning && <App services={devServices} />}
      {hasPanel && <DevPanel onRestart={restartApp} />}
    </ThemeProvider>
  );
}

/** Applies a launch URL's query, such as `?scenario=busy-season&permission=denied&panel=hidden`. */
async function applyLaunchParameters(): Promise<{ panel?: string }> {
  const query = (await Linking.getInitialURL())?.split("?")[1];
  const { scenario, panel, ...outcomes } = Object.fromEntries(new URLSearchParams(query));
  await outcomeStore.persist.rehydrate();
  if (scenario) await loadScenario(scenario);
  outcomeStore.setState(outcomes);
  return { panel };
}
