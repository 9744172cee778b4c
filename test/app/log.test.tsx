import { screen } from "@testing-library/react-native";
import { buildCandling, buildIncubation, buildNote, buildWeighing } from "@/dev/scenarios/factories";
import { COLORS } from "@/theme/colors";
import {
  chooseMenuOption,
  fillField,
  openFormWithBird,
  openRun,
  pickValue,
  pressButton,
  pressControl,
  typeText,
} from "../support/actions";
import { renderApp } from "../support/renderApp";

async function renderDetail(overrides, now = "2025-03-08T20:00") {
  const app = await renderApp({ incubations: [buildIncubation(overrides)], now });
  await openRun();
  return app;
}

describe("candling", () => {
  test("12 set with 2 clear and 1 stopped gives 10 fertile and 9 developing", async () => {
    await renderDetail({ eggsSet: 12 });

    await pressButton("Record what you see");
    await fillField("Clear count", "2");
    await pressButton("Increase Stopped");
    await pressButton("Save");

    expect(screen.getByLabelText("Fertile count")).toHaveDisplayValue("10");
    expect(screen.getByText("9 still developing")).toBeOnTheScreen();
  });

  test("the candle-day action reopens today's candling", async () => {
    await renderDetail({ log: [buildCandling("2025-03-08", 2, 0)] });

    await pressButton("Edit today's candling");

    expect(screen.getByLabelText("Clear count")).toHaveDisplayValue("2");
  });

  test("a missing egg count can be entered in the same form", async () => {
    const { readRuns } = await renderDetail({ eggsSet: 0 });

    await pressButton("Add candling");
    await typeText("Eggs set count", "12");
    await pressButton("Increase Clear");
    await pressButton("Save");

    expect(await readRuns()).toMatchObject([{ eggsSet: 12, eggsFertile: 11 }]);
  });

  test("a corrected fertile count survives a later candling", async () => {
    await renderDetail({ log: [buildCandling("2025-03-07", 2, 0)] });
    await pressButton("Increase Fertile");

    await pressButton("Add candling");
    await pressButton("Increase Clear");
    await pressButton("Save");

    expect(screen.getByLabelText("Fertile count")).toHaveDisplayValue("11");
  });

  test("removing more eggs than remain is a field error", async () => {
    await renderDetail({ eggsSet: 3 });

    await pressButton("Add candling");
    await fillField("Clear count", "4");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/more than the 3 eggs left/);
  });

  test("the screen is dark in the light scheme", async () => {
    await renderDetail();

    await pressButton("Add candling");

    expect(screen.getByText("What to look for")).toHaveStyle({ color: COLORS.dark.text });
  });

  test("dark shells lead to weighing", async () => {
    await renderDetail({ varietyId: "emu" });

    await pressButton("Add candling");
    await pressButton("Weigh them instead");

    expect(screen.getByLabelText("Total weight")).toBeOnTheScreen();
  });
});

describe("weighing", () => {
  test("the published Amazon parrot weights are on track", async () => {
    await renderDetail(
      { varietyId: "blue-fronted-amazon", eggsSet: 1, stopRotationDay: 22, pipDay: 23, periodDays: 25 },
      "2025-03-21T10:00",
    );

    for (const [date, weight] of Object.entries({
      "03-01": "26.49",
      "03-06": "25,71",
      "03-16": "24.21",
      "03-21": "23.38",
    })) {
      await pressButton("Add weight");
      await fillField("Total weight", weight);
      await pickValue("Date", `2025-${date}`);
      await pressButton("Save");
    }
    await pressButton("Weight loss");

    expect(screen.getByText("14.6 %")).toBeOnTheScreen();
    expect(screen.getByText(/keep the humidity where it is/)).toBeOnTheScreen();
  });

  test("a weight entered in ounces reads back in ounces, per egg", async () => {
    await renderDetail({ eggsSet: 12 });

    await pressButton("Add weight");
    await fillField("Total weight", "24");
    await pressControl("radio", "Ounces");
    await pressButton("Save");

    expect(screen.getByText("2 oz an egg")).toBeOnTheScreen();
  });

  test("a weight of zero is a field error", async () => {
    await renderDetail();

    await pressButton("Add weight");
    await fillField("Total weight", "0");

    expect(screen.getByRole("alert")).toHaveTextContent(/above zero/);
  });

  test("the chart has a text alternative", async () => {
    await renderDetail({ log: [buildWeighing("2025-03-03", 60)] });

    await pressButton("Weight loss");

    expect(screen.getByRole("img", { name: "Chart of weight per egg: day 2, 60 g" })).toBeOnTheScreen();
  });
});

describe("entries", () => {
  const log = [buildNote("2025-03-03", "Topped up water")];

  test("can be edited", async () => {
    const { readRuns } = await renderDetail({ log });

    await pressButton("Topped up water");
    await fillField("Note", " Power cut ");
    await pressButton("Save");

    expect((await readRuns())[0].log).toEqual([{ ...log[0], note: "Power cut" }]);
  });

  test("can be deleted", async () => {
    const { readRuns } = await renderDetail({ log });

    await pressButton("Topped up water");
    await pressButton("Delete entry");
    await chooseMenuOption("Delete");

    expect((await readRuns())[0].log).toEqual([]);
  });

  test("cannot be dated in the future", async () => {
    await renderDetail();

    await pressButton("Add note");
    await fillField("Note", "Tomorrow");
    await pickValue("Date", "2025-03-09");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/in the future/);
  });

  test("prevent moving the set date past them", async () => {
    await renderDetail({ log });

    await pressButton("Edit");
    await pickValue("Set date", "2025-03-04");
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/after the log entry of Mar 3/);
  });

  test("older than the latest three are under See all", async () => {
    await renderDetail({ log: ["First", "Second", "Third", "Fourth"].map((note) => buildNote("2025-03-03", note)) });
    expect(screen.queryByText("First")).toBeNull();

    await pressButton("See all");

    expect(screen.getByText("First")).toBeOnTheScreen();
  });
});

test("an earlier egg source is offered for a new run", async () => {
  await renderApp({ incubations: [buildIncubation({ eggSource: "Hill Farm" })], outcomes: { ownership: "owned" } });
  await openFormWithBird();

  await pressControl("radio", "Hill Farm");
  await pressButton("Save");

  expect(screen.getByText("Egg source: Hill Farm")).toBeOnTheScreen();
});
