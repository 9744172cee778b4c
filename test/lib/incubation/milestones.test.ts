import { buildIncubation } from "@/dev/scenarios/factories";
import { getMilestones, getNextStep, getSetDateForHatch, sortByNextStep } from "@/lib/incubation/milestones";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ["2017-03-25", ["2017-04-01", "2017-04-12", "2017-04-14", "2017-04-15"]],
    ["2025-10-20", ["2025-10-27", "2025-11-07", "2025-11-09", "2025-11-10"]],
  ])("dates the milestones of a chicken run set on %s", (setDate, expectedDates) => {
    expect(getMilestones(buildIncubation({ setDate }), setDate).map(({ date }) => date)).toEqual(expectedDates);
  });

  test.each([
    [21, "2016-03-05"],
    [26, "2016-02-29"],
  ])("plans a %i-day period backward from 2016-03-26 to %s", (periodDays, expectedSetDate) => {
    expect(getSetDateForHatch("2016-03-26", periodDays)).toBe(expectedSetDate);
  });
});

test("a milestone is done from its date on", () => {
  expect(getMilestones(buildIncubation(), "2025-03-19").map(({ done }) => done)).toEqual([true, true, false, false]);
});

test.each([
  ["2025-02-28", { kind: "set", date: "2025-03-01" }],
  ["2025-03-01", { kind: "candle", date: "2025-03-08" }],
  ["2025-03-19", { kind: "stopRotation", date: "2025-03-19" }],
  ["2025-03-23", null],
])("the next step on %s is %j", (today, expectedStep) => {
  expect(getNextStep(buildIncubation(), today)).toEqual(expectedStep);
});

test("sorts by the next step, with runs past their hatch date first", () => {
  const runs = ["2025-03-18", "2025-03-21", "2025-03-01", "2025-02-20"].map((setDate) => buildIncubation({ setDate }));

  expect(sortByNextStep(runs, "2025-03-19").map(({ setDate }) => setDate)).toEqual([
    "2025-02-20",
    "2025-03-01",
    "2025-03-21",
    "2025-03-18",
  ]);
});
