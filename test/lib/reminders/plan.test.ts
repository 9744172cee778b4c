import { buildIncubation } from "@/dev/scenarios/factories";
import { generateActiveRuns } from "@/dev/scenarios/generatedRuns";
import { addDays, getLocalDate } from "@/lib/dates/calendarDate";
import { planReminders } from "@/lib/reminders/plan";
import { getStepReminders } from "@/lib/reminders/stepReminders";
import { setTimeZone } from "../../support/timeZones";

function planPending(runs, now = "2025-03-01T10:00") {
  return planReminders(runs, "08:00", new Date(now)).pending;
}

function filterByPrefix(reminders, idPrefix) {
  return reminders.filter(({ id }) => id.startsWith(idPrefix));
}

function buildStaggeredRuns(runCount) {
  return Array.from({ length: runCount }, (_, index) => buildIncubation({ setDate: addDays("2025-03-01", index) }));
}

describe("milestones", () => {
  test("the lockdown reminder names the run, the action and the hatching targets", () => {
    expect(planPending([buildIncubation({ runNumber: 12 })])[1].text).toBe(
      "Run 12 – Incubator A: stop turning eggs today, raise humidity to 70 % and keep the lid closed. Set the temperature to 99.0 °F (37.2 °C).",
    );
  });

  test("a broody run's lockdown reminder is worded for a bird", () => {
    expect(planPending([buildIncubation({ method: "broody", incubatorName: "" })])[1].text).toBe(
      "Run 1 – Broody bird: leave the nest undisturbed from today.",
    );
  });

  test.each([
    ["2025-03-19T07:59", 3],
    ["2025-03-19T08:00", 2],
  ])("at %s, %i reminders are still in the future", (now, expectedCount) => {
    expect(planPending([buildIncubation()], now)).toHaveLength(expectedCount);
  });

  test("a reminder after a clock change fires at the local time", () => {
    setTimeZone("Europe/Berlin");

    expect(planPending([buildIncubation({ setDate: "2025-03-20" })])[1].fireAt).toEqual(
      new Date("2025-04-07T08:00+02:00"),
    );
  });

  test.each([
    [false, 4],
    [true, 5],
  ])("a future run with hasSetReminder %j has %i reminders", (hasSetReminder, expectedCount) => {
    expect(planPending([buildIncubation({ setDate: "2025-03-05", hasSetReminder })])).toHaveLength(expectedCount);
  });
});

describe("the trigger limit", () => {
  test("exactly 50 reminders need no overflow notice", () => {
    const pending = planPending([...buildStaggeredRuns(12), buildIncubation({ setDate: "2025-02-10" })]);

    expect(pending).toHaveLength(50);
    expect(filterByPrefix(pending, "overflow")).toEqual([]);
  });

  test("past 50, the earliest 49 are followed by a notice at the time of the 50th", () => {
    const runs = buildStaggeredRuns(17);
    const allTimes = runs
      .flatMap((run) => getStepReminders(run, "08:00"))
      .map(({ fireAt }) => fireAt)
      .sort((first, second) => first - second);

    const pending = planPending(runs);

    expect(pending.map(({ fireAt }) => fireAt)).toEqual(allTimes.slice(0, 50));
    expect(pending.at(-1).title).toBe("Open Pipwell to keep your reminders coming");
  });

  test("17 runs set on one day have a notification on every milestone date when the keeper follows the notice", () => {
    const runs = Array.from({ length: 17 }, () => buildIncubation());

    const firstPlan = planPending(runs);
    const secondPlan = planPending(runs, firstPlan.at(-1).fireAt);

    expect(new Set([...firstPlan, ...secondPlan].map(({ fireAt }) => getLocalDate(fireAt)))).toEqual(
      new Set(["2025-03-08", "2025-03-19", "2025-03-21", "2025-03-22"]),
    );
  });

  test("with 30 runs, turning reminders displace no milestone", () => {
    const runs = generateActiveRuns(30, "2025-03-01");

    const withoutCare = planPending(runs.map((run) => ({ ...run, turningTimes: [] })));
    const withCare = planPending(runs.map((run) => ({ ...run, turningTimes: ["07:00", "14:00", "21:00"] })));

    expect(withCare.slice(0, 49)).toEqual(withoutCare.slice(0, 49));
  });

  test("the notice covers the first omitted care reminder", () => {
    const pending = planPending([buildIncubation({ turningTimes: ["07:00", "14:00", "21:00"] })]);

    expect(filterByPrefix(pending, "turning").at(-1).fireAt).toEqual(new Date("2025-03-16T21:00"));
    expect(pending.at(-1)).toMatchObject({ id: "overflow", fireAt: new Date("2025-03-17T07:00") });
  });
});

describe("daily care", () => {
  test("turning runs from day 1 to the day before lockdown", () => {
    const reminders = filterByPrefix(planPending([buildIncubation({ turningTimes: ["21:00"] })]), "turning");

    expect(reminders.map(({ fireAt }) => getLocalDate(fireAt))).toEqual(
      Array.from({ length: 17 }, (_, index) => addDays("2025-03-02", index)),
    );
  });

  test.each([
    [23, "2025-03-23"],
    [26, "2025-03-25"],
  ])("with lockdown on day %i of 28, cooling runs from day 10 to %s", (stopRotationDay, expectedLastDate) => {
    const reminders = filterByPrefix(
      planPending([buildIncubation({ varietyId: "duck", stopRotationDay, coolingTime: "18:00" })]),
      "cooling",
    );

    expect([reminders[0], reminders.at(-1)].map(({ fireAt }) => getLocalDate(fireAt))).toEqual([
      "2025-03-11",
      expectedLastDate,
    ]);
  });

  test("runs share a notification until one of them reaches lockdown", () => {
    const runs = [
      buildIncubation({ turningTimes: ["12:00"] }),
      buildIncubation({ runNumber: 2, setDate: "2025-03-02", turningTimes: ["12:00"] }),
    ];

    expect(filterByPrefix(planPending(runs, "2025-03-18T10:00"), "turning")).toMatchObject([
      { text: "Run 1 – Incubator A, Run 2 – Incubator A", runId: null },
      { text: "Run 2 – Incubator A", runId: runs[1].id },
    ]);
  });
});
