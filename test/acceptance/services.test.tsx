import { screen } from "@testing-library/react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import { createCachedSpeciesExtras } from "@/lib/catalog/speciesExtras";
import {
  chooseRunAction,
  fillField,
  goBack,
  openFormWithBird,
  openRun,
  openTab,
  pressButton,
  selectVariety,
} from "../support/actions";
import { renderApp } from "../support/renderApp";

test("check 7: the free limit opens Upgrade until the active run is archived", async () => {
  await renderApp({ incubations: [buildIncubation()] });

  await pressButton("New incubation");
  expect(screen.getByRole("button", { name: "Buy for $4.99" })).toBeOnTheScreen();

  await pressButton("Close");
  await openRun();
  await chooseRunAction("Archive");
  await pressButton("Archive");
  await goBack();
  await pressButton("New incubation");
  expect(screen.getByRole("button", { name: "Choose a bird" })).toBeOnTheScreen();
});

test("check 9: a longer period moves the hatch reminder and keeps four reminders", async () => {
  const { reminders } = await renderApp({ now: "2025-03-01T10:00" });
  await openFormWithBird("Chicken");
  await pressButton("Save");
  expect(reminders.getTriggers().at(-1).fireAt).toEqual(new Date("2025-03-22T08:00"));

  await pressButton("Edit");
  await fillField("Hatch", "22");
  await pressButton("Save");

  expect(reminders.getTriggers()).toHaveLength(4);
  expect(reminders.getTriggers().at(-1).fireAt).toEqual(new Date("2025-03-23T08:00"));
});

test("check 10: with permission denied, the run saves and the banner appears", async () => {
  const { readRuns } = await renderApp({ outcomes: { permission: "undetermined", permissionPrompt: "denied" } });

  await openFormWithBird("Chicken");
  await pressButton("Save");

  expect(await readRuns()).toHaveLength(1);
  expect(screen.getByText("Reminders are off")).toBeOnTheScreen();
});

test("check 11: two archived runs at 50 % and 100 % total 20 set, 15 hatched and 75.0 %", async () => {
  const incubations = [
    buildIncubation({ runNumber: 1, eggsSet: 10, eggsHatched: 5 }),
    buildIncubation({ runNumber: 2, eggsSet: 10, eggsHatched: 10 }),
  ];
  await renderApp({ incubations, now: "2025-03-23T10:00" });

  for (const { runNumber } of incubations) {
    await openRun(runNumber);
    await chooseRunAction("Archive");
    await goBack();
  }
  await openTab("Archive");

  expect(screen.getByLabelText("Set: 20")).toBeOnTheScreen();
  expect(screen.getByLabelText("Hatched: 15")).toBeOnTheScreen();
  expect(screen.getByLabelText("Hatch of set: 75.0 %")).toBeOnTheScreen();
});

test("check 12: offline, search and Variety Detail work and the extras show the offline message", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
  await renderApp({ outcomes: { store: "unreachable" }, services: { createSpeciesExtras: createCachedSpeciesExtras } });

  await openTab("Catalog");
  await selectVariety("Coturnix Quail");
  await pressButton("More about this species");

  expect(screen.getByText("Extra info unavailable offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("Genus: Coturnix")).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
