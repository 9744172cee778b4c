import { fireEvent, screen } from "@testing-library/react-native";
import { buildArchivedIncubation, buildIncubation } from "@/dev/scenarios/factories";
import {
  chooseMenuOption,
  fillField,
  openFormWithBird,
  openRun,
  pressButton,
  pressControl,
  selectVariety,
  typeText,
} from "../support/actions";
import { renderApp, runAndSettle } from "../support/renderApp";

const PAST_RUNS = [
  buildArchivedIncubation({
    incubatorName: "Cabinet",
    runNumber: 30,
    setDate: "2024-05-01",
    varietyId: "duck",
    incRH: 47,
  }),
  buildArchivedIncubation({ incubatorName: "Barn", runNumber: 4, setDate: "2024-06-01", varietyId: "marans" }),
];

async function renderChickenForm(options) {
  const app = await renderApp(options);
  await openFormWithBird("Chicken");
  return app;
}

describe("suggestions", () => {
  test("a repeat keeper saves the next run in four taps", async () => {
    const { readRuns } = await renderApp({ incubations: PAST_RUNS });

    await pressButton("New incubation");
    await pressButton("Choose a bird");
    await pressButton(/^Marans, /);
    await pressButton("Save");

    expect(await readRuns()).toMatchObject([
      { varietyName: "Marans", incubatorName: "Barn", runNumber: 5, setDate: "2025-03-01" },
    ]);
  });

  test("an incubator chip continues that incubator's run numbers", async () => {
    await renderChickenForm({ incubations: PAST_RUNS });

    await pressControl("radio", "Cabinet");

    expect(screen.getByLabelText("Run number")).toHaveDisplayValue("31");
  });

  test("an incubator chip keeps a typed run number", async () => {
    await renderChickenForm({ incubations: PAST_RUNS });

    await fillField("Run number", "77");
    await pressControl("radio", "Cabinet");

    expect(screen.getByLabelText("Run number")).toHaveDisplayValue("77");
  });

  test("switching the method and back keeps a typed name", async () => {
    await renderChickenForm();

    await fillField("Incubator name", "Shed");
    await pressControl("radio", "Broody bird");
    await pressControl("radio", "Incubator");

    expect(screen.getByLabelText("Incubator name")).toHaveDisplayValue("Shed");
  });

  test("Clone from… copies an archived run", async () => {
    const { readRuns } = await renderChickenForm({ incubations: PAST_RUNS });

    await pressButton("Clone from…");
    await openRun(30);
    await pressButton("Save");

    expect(await readRuns()).toMatchObject([
      { varietyId: "duck", incubatorName: "Cabinet", runNumber: 31, incRH: 47, eggsSet: 0 },
    ]);
  });

  test("Reset restores the variety's defaults", async () => {
    await renderChickenForm();
    await fillField("Hatch", "25");

    await pressButton("Reset to variety defaults");

    expect(screen.getByLabelText("Hatch")).toHaveDisplayValue("21");
  });

  test("an offset shows its resulting date", async () => {
    await renderChickenForm();

    await typeText("Candle", "10");

    expect(screen.getByText("Tue, Mar 11")).toBeOnTheScreen();
  });
});

describe("validation", () => {
  test("a value outside the typical range gets a hint and still saves", async () => {
    const { readRuns } = await renderChickenForm();

    await fillField("Incubating humidity", "30");
    expect(screen.getByText("Outside typical range (40–60 %)")).toBeOnTheScreen();
    await pressButton("Save");

    expect(await readRuns()).toMatchObject([{ incRH: 30 }]);
  });

  test("an invalid temperature blocks Save and names the limits in the keeper's unit", async () => {
    const { readRuns } = await renderChickenForm({ temperatureUnit: "celsius" });

    await typeText("Incubating temperature", "37abc");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/from 32.2 to 40.6 °C/);
    expect(screen.getByLabelText("Incubating temperature")).toHaveDisplayValue("37abc");
    expect(await readRuns()).toEqual([]);
  });

  test("a °C figure typed under °F becomes valid when the unit is switched", async () => {
    await renderChickenForm();
    await fillField("Incubating temperature", "37.6");

    await pressControl("radio", "°C");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByText("99.7 °F")).toBeOnTheScreen();
  });

  test("an error clears when another field corrects it", async () => {
    await renderChickenForm();
    await fillField("Pipping", "17");
    expect(screen.getByRole("alert")).toHaveTextContent(/day 18 or later/);

    await typeText("Stop turning", "16");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a much longer period warns that lockdown has not moved", async () => {
    await renderChickenForm();

    await typeText("Hatch", "28");

    expect(screen.getByText("That is 10 days before the hatch; 3 is usual.")).toBeOnTheScreen();
  });

  test("Save without a bird asks for one", async () => {
    await renderApp();
    await pressButton("Start one");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Choose a bird first/);
  });
});

describe("saving and leaving", () => {
  test("a double tap on Save creates one run", async () => {
    const { readRuns } = await renderChickenForm();
    const saveButton = screen.getByRole("button", { name: "Save" });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readRuns()).toHaveLength(1);
    expect(screen.getByText("Today is day 0")).toBeOnTheScreen();
  });

  test("a failed write says so and keeps the form for another try", async () => {
    const { readRuns, setOutcomes } = await renderChickenForm({ outcomes: { database: "failsToWrite" } });
    await fillField("Eggs set count", "9");
    await pressButton("Save");
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

    await setOutcomes({ database: "working" });
    await pressButton("Save");

    expect(await readRuns()).toMatchObject([{ eggsSet: 9 }]);
  });

  test("a saved run is there after a restart", async () => {
    const { restartApp } = await renderChickenForm();
    await pressButton("Save");

    await restartApp();

    expect(screen.getByText("My incubator · Run 1")).toBeOnTheScreen();
  });

  test.each([
    ["Keep editing", "Dates"],
    ["Discard changes", "No incubations yet"],
  ])("leaving a changed form asks first: %s", async (option, expectedText) => {
    await renderChickenForm();

    await pressButton("Cancel");
    await chooseMenuOption(option);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("leaving an unchanged form asks nothing", async () => {
    await renderApp();
    await pressButton("New incubation");

    await pressButton("Cancel");

    expect(screen.getByText("No incubations yet")).toBeOnTheScreen();
  });
});

describe("editing", () => {
  test("changing the bird updates the same run", async () => {
    const run = buildIncubation();
    const { readRuns } = await renderApp({ incubations: [run] });
    await openRun();
    await pressButton("Edit");

    await pressButton("Change");
    await selectVariety("Duck");
    await pressButton("Save");

    expect(await readRuns()).toMatchObject([{ id: run.id, varietyName: "Duck", periodDays: 28 }]);
  });

  test("a run whose variety has left the catalog stays editable", async () => {
    const { readRuns } = await renderApp({
      incubations: [{ ...buildIncubation(), varietyId: "removed", varietyName: "Old name" }],
    });
    await openRun();
    await pressButton("Edit");

    await fillField("Hatch", "22");
    await pressButton("Save");

    expect(await readRuns()).toMatchObject([{ varietyName: "Old name", periodDays: 22 }]);
  });
});
