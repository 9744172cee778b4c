import fc from "fast-check";
import { createStore } from "zustand";
import { DEFAULT_OUTCOMES } from "@/dev/fakes/outcomes";
import { createFakeReminders } from "@/dev/fakes/reminders";
import { buildIncubation } from "@/dev/scenarios/factories";
import { deleteIncubation, readIncubations, writeIncubation } from "@/lib/database/incubationTable";
import { addDays, getLocalDate } from "@/lib/dates/calendarDate";
import { archiveIncubation } from "@/lib/incubation/lifecycle";
import { planReminders } from "@/lib/reminders/plan";
import { syncReminders } from "@/lib/reminders/sync";
import { openTestConnection } from "../../support/database";
import { assertProperty } from "../../support/properties";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

async function setUpSync(incubations) {
  const { connection, database } = await openTestConnection(incubations);
  jest.useFakeTimers({ now: new Date("2025-03-01T10:00") });
  const reminders = createFakeReminders(createStore(() => ({ ...DEFAULT_OUTCOMES, permission: "granted" })));
  const options = { connection, database, reminders, notifyTime: "08:00", getNow: () => new Date() };
  await syncReminders(options);
  return options;
}

test("saves the ids on the run without changing updatedAt", async () => {
  const run = buildIncubation();
  const { database } = await setUpSync([run]);

  const notificationIds = ["candle", "stopRotation", "pip", "hatch"].map((kind) => `${run.id}:${kind}`);
  expect(await readIncubations(database, "active")).toEqual([{ ...run, notificationIds }]);
});

test("clears the ids of an archived run", async () => {
  const run = buildIncubation();
  const options = await setUpSync([run]);

  await archiveIncubation(options.database, run.id, new Date());
  await syncReminders(options);

  expect(await readIncubations(options.database, "archived")).toMatchObject([{ notificationIds: [] }]);
});

test.each([
  ["keeps", "2025-03-08T08:30", 4],
  ["cancels", "2025-03-09T00:30", 3],
])("%s an undelivered trigger of 2025-03-08 at %s", async (_action, now, expectedCount) => {
  const options = await setUpSync([buildIncubation()]);

  jest.setSystemTime(new Date(now));
  await syncReminders(options);

  expect(options.reminders.getTriggers()).toHaveLength(expectedCount);
});

test("replaces a moved trigger without cancelling it", async () => {
  const options = await setUpSync([buildIncubation()]);
  const cancelSpy = jest.spyOn(options.reminders, "cancelReminder");

  await syncReminders({ ...options, notifyTime: "09:00" });

  expect(cancelSpy).not.toHaveBeenCalled();
});

test("schedules the other reminders when one fails", async () => {
  const options = await setUpSync([]);
  await writeIncubation(options.database, buildIncubation());
  jest.spyOn(options.reminders, "scheduleReminder").mockRejectedValueOnce(new Error("Simulated failure"));

  expect(await syncReminders(options)).toBe("failed");
  expect(options.reminders.getTriggers()).toHaveLength(3);
});

test("a reminder whose time passes during the sync is not a failure", async () => {
  const options = await setUpSync([buildIncubation()]);
  jest.setSystemTime(new Date("2025-03-08T08:00:01"));
  const getNow = jest.fn(() => new Date()).mockReturnValueOnce(new Date("2025-03-08T07:59:59"));

  expect(await syncReminders({ ...options, getNow })).toBe("granted");
});

/** Each takes the sync options, an arbitrary active run and an arbitrary integer from 0 to 23. */
const OPERATIONS = {
  createRun: ({ database }, _run, value) =>
    writeIncubation(
      database,
      buildIncubation({
        setDate: addDays(getLocalDate(new Date()), 2 - value),
        turningTimes: value % 3 === 0 ? ["06:00", "12:00", "22:00"] : [],
      }),
    ),
  editRun: ({ database }, run, value) =>
    run && writeIncubation(database, { ...run, setDate: addDays(run.setDate, (value % 5) - 2) }),
  archiveRun: ({ database }, run) => run && archiveIncubation(database, run.id, new Date()),
  deleteRun: ({ database }, run) => run && deleteIncubation(database, run.id),
  changeClock: (_options, _run, value) => jest.setSystemTime(Date.now() + (value - 6) * 5 * 3_600_000),
  changeTimeZone: (_options, _run, value) => setTimeZone(TIME_ZONES[value % TIME_ZONES.length]),
  changeNotifyTime: (options, _run, value) =>
    Object.assign(options, { notifyTime: `${String(value).padStart(2, "0")}:30` }),
};

test("after any sequence of changes, the pending future reminders equal the plan", async () => {
  const stepsArbitrary = fc.array(
    fc.tuple(fc.constantFrom("createRun", "createRun", ...Object.keys(OPERATIONS)), fc.nat(23)),
    { maxLength: 40, size: "max" },
  );

  await assertProperty(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      setTimeZone("UTC");
      const options = await setUpSync([]);
      let runs = [];
      for (const [name, value] of steps) {
        await OPERATIONS[name](options, runs[value % runs.length], value);
        await syncReminders(options);

        runs = await readIncubations(options.database, "active");
        const futureTriggers = options.reminders.getTriggers().filter(({ fireAt }) => fireAt > new Date());
        expect(indexById(futureTriggers)).toEqual(
          indexById(planReminders(runs, options.notifyTime, new Date()).pending),
        );
      }
    }),
    60,
  );
});

function indexById(reminders) {
  return Object.fromEntries(reminders.map((reminder) => [reminder.id, reminder]));
}
