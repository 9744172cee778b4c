import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import {
  chooseMenuOption,
  chooseRunAction,
  fillField,
  getListItem,
  goBack,
  openRun,
  pressButton,
  typeText,
} from "../support/actions";
import { changeAppState, renderApp, runAndSettle } from "../support/renderApp";

async function renderDetail(overrides, options) {
  const app = await renderApp({ incubations: [buildIncubation(overrides)], ...options });
  await openRun();
  return app;
}

test.each([
  ["02-27", "Set the eggs on Sat, Mar 1"],
  ["03-01", "Today is day 0"],
  ["03-04", "Keep turning"],
  ["03-08", "Candle the eggs today"],
  ["03-19", "Lockdown starts today"],
  ["03-20", "In lockdown"],
  ["03-21", "Watch for pips"],
  ["03-22", "Hatch day"],
  ["03-24", "2 days past hatch day"],
  ["03-29", "Finish and archive?"],
])("on %s Detail opens with %j", async (date, expectedTitle) => {
  await renderDetail({}, { now: `2025-${date}T10:00` });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("a milestone dated today reads Today, not Done", async () => {
  await renderDetail({}, { now: "2025-03-19T10:00" });

  expect(getListItem("Candle")).toHaveTextContent(/Done$/);
  expect(getListItem("Stop turning")).toHaveTextContent(/Today$/);
});

test("a broody run's targets are labelled as reference", async () => {
  await renderDetail({ method: "broody" });

  expect(screen.getByText(/For reference only/)).toBeOnTheScreen();
});

test.each([
  ["Delete run", 0],
  ["Cancel", 1],
])("Delete asks first: %s leaves %i runs", async (option, expectedCount) => {
  const { readRuns } = await renderDetail();

  await chooseRunAction("Delete");
  await chooseMenuOption(option);

  expect(await readRuns()).toHaveLength(expectedCount);
});

describe("egg counts", () => {
  test("twenty fast taps count twenty", async () => {
    const { readRuns } = await renderDetail({ eggsSet: 0 });
    const button = screen.getByRole("button", { name: "Increase Set" });

    await runAndSettle(() => {
      for (let tapCount = 0; tapCount < 20; tapCount++) fireEvent.press(button);
    });

    expect(screen.getByLabelText("Set count")).toHaveDisplayValue("20");
    expect(await readRuns()).toMatchObject([{ eggsSet: 20 }]);
  });

  test("a stepper is adjustable with a screen reader", async () => {
    const { readRuns } = await renderDetail({ eggsSet: 12 });

    await runAndSettle(() =>
      fireEvent(screen.getByRole("adjustable", { name: "Set" }), "accessibilityAction", {
        nativeEvent: { actionName: "decrement" },
      }),
    );

    expect(await readRuns()).toMatchObject([{ eggsSet: 11 }]);
  });

  test("an invalid stepped count is announced and not saved", async () => {
    const { readRuns } = await renderDetail({ eggsSet: 10, eggsFertile: 10 });

    await pressButton("Decrease Set");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Set can't be fewer than the 10 already counted.",
    );
    expect(await readRuns()).toMatchObject([{ eggsSet: 10 }]);
  });

  test("an invalid count is saved once another count makes it valid", async () => {
    const { readRuns } = await renderDetail({ eggsSet: 10 });
    await fillField("Fertile count", "11");

    await pressButton("Increase Set");

    expect(await readRuns()).toMatchObject([{ eggsSet: 11, eggsFertile: 11 }]);
  });

  test("a count's error does not outlive an edit of the run", async () => {
    await renderDetail({ eggsSet: 8 });
    await fillField("Fertile count", "10");

    await pressButton("Edit");
    await fillField("Eggs set count", "12");
    await pressButton("Save");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByLabelText("Fertile count")).toHaveDisplayValue("");
  });

  test("emptying a field clears its count", async () => {
    const { readRuns } = await renderDetail({ eggsFertile: 10 });

    await fillField("Fertile count", "");

    expect(await readRuns()).toMatchObject([{ eggsFertile: null }]);
  });

  test.each([
    ["the screen", goBack],
    ["the app", () => changeAppState("background")],
  ])("a typed count is saved on leaving %s", async (_description, leaveField) => {
    const { readRuns } = await renderDetail();
    await typeText("Hatched count", "7");

    await leaveField();

    expect(await readRuns()).toMatchObject([{ eggsHatched: 7 }]);
  });

  test("Edit opens with a count that was still being typed", async () => {
    await renderDetail();
    await typeText("Set count", "30");

    await pressButton("Edit");

    expect(screen.getByLabelText("Eggs set count")).toHaveDisplayValue("30");
  });
});
