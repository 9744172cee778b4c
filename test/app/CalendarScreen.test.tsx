import { screen } from "@testing-library/react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import { chooseRunAction, pressButton } from "../support/actions";
import { renderApp } from "../support/renderApp";

async function renderCalendar(options) {
  const incubations = [buildIncubation(), buildIncubation({ runNumber: 2, varietyId: "duck", setDate: "2025-03-22" })];
  const app = await renderApp({ incubations, now: "2025-03-19T10:00", ...options });
  await pressButton("Calendar");
  return app;
}

function countSharedEvents(files) {
  return files.shareFile.mock.lastCall[0].content.match(/BEGIN:VEVENT/g).length;
}

test("a day counts the milestones of every active run", async () => {
  await renderCalendar();

  expect(screen.getByRole("button", { name: "Saturday, March 22, 2 milestones" })).toBeOnTheScreen();
});

test.each([
  [1, "SMTWTFS"],
  [2, "MTWTFSS"],
])("with the locale's first weekday %i, the week reads %s", async (firstWeekday, expectedInitials) => {
  await renderCalendar({ firstWeekday });

  const initials = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true }).map((text) => text.props.children);
  expect(initials.join("")).toBe(expectedInitials);
});

test("an agenda row opens its run", async () => {
  await renderCalendar();

  await pressButton("Set eggs");

  expect(screen.getByText("Set the eggs on Sat, Mar 22")).toBeOnTheScreen();
});

test("the agenda follows the selected month", async () => {
  await renderCalendar();

  await pressButton("Next month");

  expect(screen.getByText("Wednesday, April 16")).toBeOnTheScreen();
  expect(screen.queryByText(/^Chicken ·/)).toBeNull();
});

test("the header shares all runs as an .ics file", async () => {
  const { files } = await renderCalendar();

  await pressButton("Add all to calendar");

  expect(countSharedEvents(files)).toBe(9);
});

test("a run's menu shares that run alone", async () => {
  const { files } = await renderCalendar();
  await pressButton("Set eggs");

  await chooseRunAction("Add to calendar (.ics file)");

  expect(countSharedEvents(files)).toBe(5);
});
