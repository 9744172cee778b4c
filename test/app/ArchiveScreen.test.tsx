import { fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildArchivedIncubation, buildNote } from "@/dev/scenarios/factories";
import { generateArchivedRuns } from "@/dev/scenarios/generatedRuns";
import {
  chooseMenuOption,
  getListItem,
  openRun,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from "../support/actions";
import { renderApp, runAndSettle } from "../support/renderApp";

const RUNS = [
  buildArchivedIncubation({
    runNumber: 1,
    setDate: "2024-04-01",
    eggsSet: 10,
    eggsHatched: 3,
    eggSource: "Shipped",
    log: [buildNote("2024-04-02", "Arrived late")],
  }),
  buildArchivedIncubation({ runNumber: 2, setDate: "2024-05-01", eggsSet: 10, eggsHatched: 9 }),
  buildArchivedIncubation({
    runNumber: 3,
    setDate: "2024-06-01",
    eggsSet: 10,
    eggsHatched: 8,
    varietyId: "duck",
    incubatorName: "Cabinet",
  }),
];

async function renderArchive(incubations = RUNS) {
  const app = await renderApp({ incubations });
  await openTab("Archive");
  return app;
}

function getChart() {
  return screen.getByRole("adjustable", { name: /Hatch rate chart/ });
}

function fireRowEvent(eventName, actionName) {
  return runAndSettle(() =>
    fireEvent(screen.getByRole("button", { name: /Run 2/ }), eventName, { nativeEvent: { actionName } }),
  );
}

test("a row shows its hatch rate", async () => {
  await renderArchive();

  expect(screen.getByRole("button", { name: /Run 2/ })).toHaveTextContent(/90.0 %9 of 10/);
});

test.each([
  ["Birds", "Chicken", /60.0 %2 runs/],
  ["Incubators", "Cabinet", /80.0 %1 run/],
  ["Sources", "Shipped", /30.0 %1 run/],
])("%s shows the pooled rate of %s", async (view, name, expectedText) => {
  await renderArchive();

  await pressControl("radio", view);

  expect(getListItem(name)).toHaveTextContent(expectedText);
});

test("search narrows the totals to the matching runs", async () => {
  await renderArchive();

  await pressButton("Search");
  await typeText("Search finished runs", "chick");

  expect(screen.getByLabelText("Hatch of set: 60.0 %")).toBeOnTheScreen();
});

test("a run reopens read-only", async () => {
  await renderArchive();

  await openRun(1);

  expect(screen.getByText("Arrived late")).toBeOnTheScreen();
  expect(screen.getAllByRole("button").map((button) => button.props.accessibilityLabel)).toEqual(["More actions"]);
});

test("a long press offers Unarchive", async () => {
  const { readRuns } = await renderArchive();

  await fireRowEvent("longPress");
  await chooseMenuOption("Unarchive");

  expect(await readRuns()).toMatchObject([{ runNumber: 2, archivedAt: null }]);
});

test("a screen reader can delete a row", async () => {
  await renderArchive();

  await fireRowEvent("accessibilityAction", "Delete");
  await chooseMenuOption("Delete run");

  expect(screen.getByText("2 finished runs")).toBeOnTheScreen();
});

test("the share button exports the CSV", async () => {
  const { files } = await renderArchive();

  await pressButton("Export as CSV");

  expect(files.shareFile).toHaveBeenCalledWith({
    baseName: "pipwell-archive-2025-03-01",
    extension: "csv",
    content: expect.stringContaining("Duck,Incubator,Cabinet,3"),
  });
});

describe("the chart", () => {
  test("follows the finger", async () => {
    await renderArchive();

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId("hatchRatePan"), [{ x: 240 }, { x: 140 }, { x: 40 }]),
    );

    expect(screen.getByText("30.0 % · Chicken")).toBeOnTheScreen();
  });

  test("reads out each run to a screen reader", async () => {
    await renderArchive();

    fireEvent(getChart(), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

    expect(getChart()).toHaveAccessibilityValue({ text: "90.0 % · Chicken, Incubator A · Run 2" });
  });

  test("pages through a long archive", async () => {
    await renderArchive(generateArchivedRuns(60, "2025-03-01"));

    await pressButton("Earlier runs");

    expect(getChart()).toHaveAccessibilityValue({ text: /Run 36$/ });
  });
});
