import { screen } from "@testing-library/react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import {
  fillField,
  openFormWithBird,
  openRun,
  pickValue,
  pressButton,
  pressControl,
  selectVariety,
} from "../support/actions";
import { renderApp } from "../support/renderApp";

test.each([
  ["21", "2016-03-05"],
  ["26", "2016-02-29"],
])("a hatch on 2016-03-26 after %s days is set on %s", async (periodDays, setDate) => {
  const { readRuns } = await renderApp({ now: "2016-02-01T10:00" });
  await openFormWithBird();
  await fillField("Hatch", periodDays);

  await pickValue("Hatch date", "2016-03-26");
  await pressButton("Save");

  expect(await readRuns()).toMatchObject([{ setDate }]);
});

test("a hatch date that is too soon says when the eggs had to be set", async () => {
  await renderApp();
  await openFormWithBird();

  await pickValue("Hatch date", "2025-03-19");

  expect(screen.getByText(/had to be set 3 days ago/)).toBeOnTheScreen();
});

test("a started run's hatch date is read-only", async () => {
  await renderApp({ incubations: [buildIncubation()] });
  await openRun();

  await pressButton("Edit");

  expect(screen.getByText("Hatch date")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Hatch date/ })).toBeNull();
});

test("a future run can opt into a reminder to set the eggs", async () => {
  const { reminders } = await renderApp();
  await openFormWithBird();
  await pickValue("Set date", "2025-03-05");

  await pressControl("switch", "Remind me to set the eggs");
  await pressButton("Save");

  expect(reminders.getTriggers()[0]).toMatchObject({
    fireAt: new Date("2025-03-05T08:00"),
    text: "Run 1 – My incubator: set the eggs today.",
  });
});

test("a shared incubator is named in the form and on Detail, and does not block Save", async () => {
  const expectedText = /Run 1 \(Chicken\) is in lockdown from Mar 19 to Mar 22.*separate hatcher/;
  await renderApp({ incubations: [buildIncubation()], now: "2025-03-08T10:00", outcomes: { ownership: "owned" } });
  await openFormWithBird();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();

  await pressButton("Save");

  expect(screen.getByText("Timeline")).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("turning reminders fire at the times that the keeper chose", async () => {
  const { reminders } = await renderApp();
  await openFormWithBird();

  await pressControl("switch", "Turning reminders");
  await pressButton("Remove Turn 2");
  await pickValue("Turn 1", "06:15");
  await pressButton("Save");

  expect(
    reminders
      .getTriggers()
      .slice(0, 3)
      .map(({ fireAt }) => fireAt),
  ).toEqual([new Date("2025-03-02T06:15"), new Date("2025-03-02T21:00"), new Date("2025-03-03T06:15")]);
});

test("a duck run can opt into cooling and misting", async () => {
  const { reminders } = await renderApp();
  await openFormWithBird("Duck");

  await pressControl("switch", "Cool and mist reminder");
  await pressButton("Save");

  expect(reminders.getTriggers().find(({ title }) => title.includes("mist")).fireAt).toEqual(
    new Date("2025-03-11T18:00"),
  );
});

test("cooling is not offered for a chicken", async () => {
  await renderApp();

  await openFormWithBird("Chicken");

  expect(screen.queryByText("Cool and mist reminder")).toBeNull();
});

test("a picked hatch date holds when the bird changes", async () => {
  const { readRuns } = await renderApp();
  await openFormWithBird("Chicken");
  await pickValue("Hatch date", "2025-04-30");

  await pressButton("Change");
  await selectVariety("Duck");
  await pressButton("Save");

  expect(await readRuns()).toMatchObject([{ setDate: "2025-04-02", periodDays: 28 }]);
});

test("a planned run still shows Set eggs on its set date", async () => {
  await renderApp({ incubations: [buildIncubation({ createdAt: "2025-02-20T10:00:00.000Z" })] });

  expect(screen.getByRole("button", { name: "Chicken" })).toHaveTextContent(/Set eggsSat, Mar 1Today/);
});
