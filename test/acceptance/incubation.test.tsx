import { screen } from "@testing-library/react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import {
  chooseRunAction,
  fillField,
  getListItem,
  openFormWithBird,
  openRun,
  openTab,
  pickValue,
  pressButton,
  pressControl,
} from "../support/actions";
import { renderApp } from "../support/renderApp";

test("check 1: a fresh install shows the empty states of home and Archive", async () => {
  await renderApp();
  expect(screen.getByText("No incubations yet")).toBeOnTheScreen();

  await openTab("Archive");

  expect(screen.getByText("Finished runs appear here")).toBeOnTheScreen();
});

test("check 2: a variety prefills the milestone dates", async () => {
  await renderApp({ now: "2025-03-03T10:00" });

  await openFormWithBird("Chicken");
  await pickValue("Set date", "2025-03-01");
  await pressButton("Save");

  expect(getListItem("Candle")).toHaveTextContent(/Day 7 · Sat, Mar 8/);
  expect(getListItem("Stop turning")).toHaveTextContent(/Day 18 · Wed, Mar 19/);
  expect(getListItem("Pipping")).toHaveTextContent(/Day 20 · Fri, Mar 21/);
  expect(getListItem("Hatch")).toHaveTextContent(/Day 21 · Sat, Mar 22/);
});

test("check 3: Detail shows 99.5 °F as 37.5 °C", async () => {
  await renderApp({ incubations: [buildIncubation({ incTempF: 99.5 })] });

  await openRun();

  expect(screen.getByText("37.5 °C")).toBeOnTheScreen();
});

test("check 4: 37.5 °C at 50 % gives a wet bulb within 0.5 of 28 °C", async () => {
  await renderApp({ incubations: [buildIncubation({ incTempF: 100, incRH: 45 })] });

  await openRun();
  await pressButton("Edit");
  await pressControl("radio", "°C");
  await fillField("Incubating temperature", "37.5");
  await fillField("Incubating humidity", "50");
  await pressButton("Save");

  expect(screen.getByText("82.9 °F · 28.3 °C")).toBeOnTheScreen();
});

test("check 5: 12 set, 10 fertile and 8 hatched give the three percentages", async () => {
  await renderApp({ incubations: [buildIncubation({ eggsSet: 0 })] });

  await openRun();
  await fillField("Set count", "12");
  await fillField("Fertile count", "10");
  await fillField("Hatched count", "8");

  expect(screen.getByLabelText("Fertile: 83.3 %")).toBeOnTheScreen();
  expect(screen.getByLabelText("Hatch of set: 66.7 %")).toBeOnTheScreen();
  expect(screen.getByLabelText("Hatch of fertile: 80.0 %")).toBeOnTheScreen();
});

test("check 6: 11 fertile of 10 set is an error on the field and is not saved", async () => {
  const { readRuns } = await renderApp({ incubations: [buildIncubation({ eggsSet: 0 })] });

  await openRun();
  await fillField("Set count", "10");
  await fillField("Fertile count", "11");

  expect(screen.getByRole("alert")).toHaveTextContent(/Fertile can't be more than the 10 set/);
  expect(await readRuns()).toMatchObject([{ eggsSet: 10, eggsFertile: null }]);
});

test("check 8: a clone has the same settings, the next run number, today's date and no counts", async () => {
  const settings = {
    varietyId: "duck",
    incTempF: 99.6,
    hatchTempF: 98.7,
    incRH: 52,
    hatchRH: 72,
    candleDay: 8,
    stopRotationDay: 24,
    pipDay: 27,
    periodDays: 29,
  };
  const source = buildIncubation({ ...settings, runNumber: 4, eggsFertile: 10, eggsHatched: 8 });
  const { readRuns } = await renderApp({
    incubations: [source],
    now: "2025-04-02T10:00",
    outcomes: { ownership: "owned" },
  });

  await openRun(4);
  await chooseRunAction("Clone");

  expect(screen.getByLabelText("Run number")).toHaveDisplayValue("5");
  expect(screen.getByLabelText("Eggs set count")).toHaveDisplayValue("0");
  expect(screen.getByLabelText("Incubating temperature")).toHaveDisplayValue("99.6");
  expect(screen.getByRole("button", { name: "Set date: Wed, Apr 2" })).toBeOnTheScreen();
  await pressButton("Save");
  expect((await readRuns())[0]).toMatchObject({
    ...settings,
    eggsFertile: null,
    eggsHatched: null,
    clonedFromId: source.id,
  });
});
