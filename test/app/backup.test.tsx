import { screen } from "@testing-library/react-native";
import { FAKE_PURCHASE_TOKEN } from "@/dev/fakes/billing";
import { buildArchivedIncubation, buildIncubation } from "@/dev/scenarios/factories";
import { getPreferences } from "@/stores/preferencesStore";
import { chooseMenuOption, getMenuMessage, openTab, pressButton } from "../support/actions";
import { createBackupText, createPickedFile } from "../support/backups";
import { renderApp } from "../support/renderApp";

const RUNS = [
  buildIncubation({ runNumber: 1 }),
  buildIncubation({ runNumber: 2 }),
  buildArchivedIncubation({ runNumber: 3 }),
];

async function exportBackup() {
  const { files } = await renderApp({ incubations: RUNS, outcomes: { ownership: "owned" } });
  await openTab("Settings");
  await pressButton("Back up everything");
  return files.shareFile.mock.lastCall[0].content;
}

async function pickBackup(files, text = createBackupText(RUNS)) {
  files.pickFile.mockResolvedValue(createPickedFile(text));
  await pressButton("Restore from a backup");
}

test("a free user on a new phone gets every run back", async () => {
  const text = await exportBackup();
  screen.unmount();
  const { files, readRuns } = await renderApp();

  await pickBackup(files, text);
  await chooseMenuOption("Restore");

  expect(screen.getAllByText(/Incubator A · Run/)).toHaveLength(2);
  expect(await readRuns("archived")).toEqual([RUNS[2]]);
});

test("a backup holds no purchase token and no notification ids", async () => {
  const text = await exportBackup();

  expect(text).not.toContain(FAKE_PURCHASE_TOKEN);
  expect(text).not.toMatch(/notificationIds|:candle/);
});

test("reminders follow a restore, at the restored time of day", async () => {
  const { files, reminders } = await renderApp({ outcomes: { permission: "undetermined" } });

  await pickBackup(files);
  await chooseMenuOption("Restore");

  expect(await reminders.getPermissionStatus()).toBe("granted");
  expect(reminders.getTriggers()[0].fireAt).toEqual(new Date("2025-03-08T06:30"));
});

test("a restore says what it will add and update before it writes", async () => {
  const { files, readRuns } = await renderApp({ incubations: [{ ...RUNS[2], updatedAt: "2025-01-01T00:00:00.000Z" }] });

  await pickBackup(files);

  expect(getMenuMessage(/will be added/)).toContain("2 runs will be added. 1 run will be updated.");
  expect(await readRuns()).toEqual([]);
});

test("a write that fails midway changes neither the runs nor the preferences", async () => {
  const { files, database, readRuns } = await renderApp();
  await database.execAsync(
    "CREATE TRIGGER failure BEFORE INSERT ON incubations WHEN NEW.runNumber = 3 BEGIN SELECT RAISE(FAIL, 'full'); END",
  );

  await pickBackup(files);
  await chooseMenuOption("Restore");

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(await readRuns()).toEqual([]);
  expect(getPreferences().notifyTime).toBe("08:00");
});

test("a truncated file is refused with its cause", async () => {
  const { files } = await renderApp();

  await pickBackup(files, createBackupText(RUNS).slice(0, 500));

  expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen();
});

test("a failed share is reported", async () => {
  const { files } = await renderApp();
  files.shareFile.mockRejectedValue(new Error("Simulated ENOSPC"));
  await openTab("Settings");

  await pressButton("Back up everything");

  expect(screen.getByText(/Couldn't share the file/)).toBeOnTheScreen();
});
