import { screen } from "@testing-library/react-native";
import { buildIncubation } from "@/dev/scenarios/factories";
import { openRun, openTab, pickValue, pressButton, pressControl } from "../support/actions";
import { changeAppState, renderApp } from "../support/renderApp";

async function renderSettings(outcomes) {
  const app = await renderApp({ incubations: [buildIncubation()], outcomes });
  await openTab("Settings");
  return app;
}

test("a changed unit applies at once", async () => {
  await renderSettings();

  await pressControl("radio", "°C");
  await openTab("Active");
  await openRun();

  expect(screen.getByText("28.3 °C · 82.9 °F")).toBeOnTheScreen();
});

test("a changed unit survives a restart", async () => {
  const { restartApp } = await renderSettings();
  await pressControl("radio", "°C");

  await restartApp();
  await openTab("Settings");

  expect(screen.getByRole("radio", { name: "°C" })).toBeChecked();
});

test("a changed time of day moves every reminder", async () => {
  const { reminders } = await renderSettings();

  await pickValue("Time of day", "18:00");

  expect(reminders.getTriggers().map(({ fireAt }) => fireAt.getHours())).toEqual([18, 18, 18, 18]);
});

test("the permission row follows the system settings", async () => {
  const { setOutcomes } = await renderSettings();

  await setOutcomes({ permission: "denied" });
  await changeAppState("active");

  expect(screen.getByRole("button", { name: "Notifications" })).toHaveTextContent(/Off/);
});

test("Restore purchases unlocks", async () => {
  await renderSettings({ ownership: "ownedAfterRestore" });

  await pressButton("Restore purchases");

  expect(screen.getByText("Unlocked")).toBeOnTheScreen();
});

test("exporting an empty archive says that there is nothing to export", async () => {
  const { files } = await renderSettings();

  await pressButton("Export archive as CSV");

  expect(screen.getByText(/nothing to export/)).toBeOnTheScreen();
  expect(files.shareFile).not.toHaveBeenCalled();
});
