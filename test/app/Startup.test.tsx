import { screen } from "@testing-library/react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import { openRun, pressButton } from "../support/actions";
import { installApp, renderApp } from "../support/renderApp";

test("a database from a newer version is explained and left intact", async () => {
  const run = buildIncubation();
  const { database, launchApp, readRuns } = await installApp({ incubations: [run] });
  await database.execAsync("PRAGMA user_version = 2");

  await launchApp();

  expect(screen.getByText(/saved by a newer Pipwell/)).toBeOnTheScreen();
  expect(await readRuns()).toEqual([run]);
});

test.each([
  ["failsToOpen", "Couldn't open your records"],
  ["failsToRead", "Couldn't read your records"],
])("a database that %s can be retried", async (database, expectedTitle) => {
  const { setOutcomes } = await renderApp({ incubations: [buildIncubation()], outcomes: { database } });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await setOutcomes({ database: "working" });
  await pressButton("Try again");

  expect(screen.getByText("Incubator A · Run 1")).toBeOnTheScreen();
});

test("a render error shows a recovery screen that leads back to the saved runs", async () => {
  const consoleSpy = jest.spyOn(console, "error").mockImplementation();
  await renderApp({ incubations: [buildIncubation()], outcomes: { database: "corruptRows" } });
  await openRun();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  consoleSpy.mockRestore();

  await pressButton("Try again");

  expect(screen.getByText("Incubator A · Run 1")).toBeOnTheScreen();
});
