import { screen } from "@testing-library/react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import { advanceTime, changeAppState, renderApp } from "../support/renderApp";

test("a card shows the run, its day and its next milestone", async () => {
  await renderApp({ incubations: [buildIncubation({ runNumber: 12 })], now: "2025-03-05T10:00" });

  expect(screen.getByRole("button", { name: "Incubator A · Run 12" })).toHaveTextContent(
    /Chicken.*Day 4of 21.*CandleSat, Mar 8In 3 days/,
  );
});

test("cards are sorted by their next milestone", async () => {
  const incubations = [
    buildIncubation({ runNumber: 1, setDate: "2025-03-15" }),
    buildIncubation({ runNumber: 2, setDate: "2025-03-01" }),
  ];
  await renderApp({ incubations, now: "2025-03-18T10:00" });

  expect(screen.getAllByText(/· Run/).map((text) => text.props.children)).toEqual([
    "Incubator A · Run 2",
    "Incubator A · Run 1",
  ]);
});

test("a future run counts down to setting the eggs", async () => {
  await renderApp({ incubations: [buildIncubation({ setDate: "2025-03-04" })] });

  expect(screen.getByRole("button", { name: "Chicken" })).toHaveTextContent(/Startsin 3 days.*Set eggsTue, Mar 4/);
});

test("the day advances when the app is left open over midnight", async () => {
  await renderApp({ incubations: [buildIncubation()], now: "2025-03-18T23:59:50" });

  await advanceTime(15_000);

  expect(screen.getByRole("button", { name: "Day 18" })).toHaveTextContent(/Stop turning.*Today/);
});

test("the day advances when the app resumes the next morning", async () => {
  await renderApp({ incubations: [buildIncubation()], now: "2025-03-18T20:00" });

  jest.setSystemTime(new Date("2025-03-19T07:00"));
  await changeAppState("active");

  expect(screen.getByRole("button", { name: "Day 18" })).toHaveTextContent(/Stop turning.*Today/);
});

test.each([
  ["2025-03-28T10:00", 0],
  ["2025-03-29T10:00", 1],
])("at %s a run due on 03-22 shows the archive prompt %i times", async (now, expectedCount) => {
  await renderApp({ incubations: [buildIncubation()], now });

  expect(screen.queryAllByRole("button", { name: "Finish and archive?" })).toHaveLength(expectedCount);
});
