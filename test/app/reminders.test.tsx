import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import { chooseMenuOption, chooseRunAction, openFormWithBird, openRun, openTab, pressButton } from "../support/actions";
import { changeAppState, installApp, renderApp, runAndSettle } from "../support/renderApp";
import { setTimeZone } from "../support/timeZones";

test("permission is requested at the first save, not at launch", async () => {
  const { reminders } = await renderApp({ outcomes: { permission: "undetermined" } });
  await openFormWithBird();
  expect(await reminders.getPermissionStatus()).toBe("undetermined");

  await pressButton("Save");

  expect(await reminders.getPermissionStatus()).toBe("granted");
  expect(screen.queryByText("Reminders are off")).toBeNull();
});

test("archiving a run cancels its reminders", async () => {
  const { reminders } = await renderApp({ incubations: [buildIncubation({ eggsHatched: 0 })] });
  expect(reminders.getTriggers()).toHaveLength(4);
  await openRun();

  await chooseRunAction("Archive");

  expect(reminders.getTriggers()).toEqual([]);
});

test("a stepper tap makes no notification call", async () => {
  const { reminders } = await renderApp({ incubations: [buildIncubation(), buildIncubation({ runNumber: 2 })] });
  await openRun();
  const spies = ["scheduleReminder", "cancelReminder", "getScheduledReminders", "getPermissionStatus"].map((name) =>
    jest.spyOn(reminders, name),
  );

  await pressButton("Increase Set");

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("a run saved in London reminds at 08:00 New York time after a cold start there", async () => {
  setTimeZone("Europe/London");
  const { reminders, restartApp } = await renderApp({ incubations: [buildIncubation()] });

  setTimeZone("America/New_York");
  await restartApp();

  expect(reminders.getTriggers()[0].fireAt).toEqual(new Date("2025-03-08T08:00-05:00"));
  expect(screen.getByText("Sat, Mar 8")).toBeOnTheScreen();
});

test("a run deleted while permission was revoked leaves no reminder after a grant", async () => {
  const { reminders, setOutcomes } = await renderApp({ incubations: [buildIncubation()] });
  await setOutcomes({ permission: "denied" });
  await openRun();
  await chooseRunAction("Delete");
  await chooseMenuOption("Delete run");

  await setOutcomes({ permission: "granted" });
  await changeAppState("active");

  expect(reminders.getTriggers()).toEqual([]);
});

describe.each([
  ["denied permission", { permission: "denied" }],
  ["a scheduling error", { scheduling: "fails" }],
])("after %s", (_description, outcomes) => {
  const options = { incubations: [buildIncubation()], now: "2025-03-19T10:00", outcomes };

  test("the banner opens the system settings", async () => {
    await renderApp(options);

    await pressButton("Reminders are off");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("a due milestone is marked on its card", async () => {
    await renderApp(options);

    expect(screen.getByText("Due today")).toBeOnTheScreen();
  });

  test("the banner clears when its cause does", async () => {
    const { setOutcomes } = await renderApp(options);

    await setOutcomes({ permission: "granted", scheduling: "succeeds" });
    await changeAppState("active");

    expect(screen.queryByText("Reminders are off")).toBeNull();
  });
});

describe("pressing a reminder", () => {
  test("opens its run from a cold start", async () => {
    const run = buildIncubation();
    const { reminders, launchApp } = await installApp({ incubations: [run] });

    reminders.pressReminder(run.id);
    await launchApp();

    expect(screen.getByText("Timeline")).toBeOnTheScreen();
  });

  test("opens its run while another run is open", async () => {
    const incubations = [buildIncubation(), buildIncubation({ runNumber: 2 })];
    const { reminders } = await renderApp({ incubations });
    await openRun(1);

    await runAndSettle(() => reminders.pressReminder(incubations[1].id));

    expect(screen.getByText(/Run 2 · Set/)).toBeOnTheScreen();
  });

  test("asks before it closes a changed form", async () => {
    const run = buildIncubation();
    const { reminders } = await renderApp({ incubations: [run], outcomes: { ownership: "owned" } });
    await openFormWithBird();

    await runAndSettle(() => reminders.pressReminder(run.id));
    await chooseMenuOption("Discard changes");

    expect(screen.getByText("Timeline")).toBeOnTheScreen();
  });

  test("opens home when its run was deleted", async () => {
    const { reminders } = await renderApp();
    await openTab("Settings");

    await runAndSettle(() => reminders.pressReminder("deleted-id"));

    expect(screen.getByText("No incubations yet")).toBeOnTheScreen();
  });
});
