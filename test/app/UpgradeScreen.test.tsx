import { screen } from "@testing-library/react-native";
import { buildArchivedIncubation, buildIncubation } from "@/dev/scenarios/factories";
import { chooseRunAction, openFormWithBird, openRun, openTab, pressButton, selectVariety } from "../support/actions";
import { changeAppState, renderApp } from "../support/renderApp";

const BUY_LABEL = "Buy for $4.99";

function renderAtLimit(outcomes) {
  return renderApp({ incubations: [buildIncubation(), buildArchivedIncubation({ runNumber: 7 })], outcomes });
}

async function renderUpgrade(outcomes) {
  const app = await renderAtLimit(outcomes);
  await pressButton("New incubation");
  return app;
}

describe("a purchase continues", () => {
  test("a new incubation", async () => {
    await renderUpgrade();

    await pressButton(BUY_LABEL);

    expect(screen.getByText("Choose a bird")).toBeOnTheScreen();
  });

  test("Start incubation, with its variety", async () => {
    await renderAtLimit();
    await openTab("Catalog");
    await selectVariety("Goose");
    await pressButton("Start incubation");

    await pressButton(BUY_LABEL);

    expect(screen.getByLabelText("Hatch")).toHaveDisplayValue("30");
  });

  test("a clone", async () => {
    await renderAtLimit();
    await openRun(1);
    await chooseRunAction("Clone");

    await pressButton(BUY_LABEL);

    expect(screen.getByLabelText("Run number")).toHaveDisplayValue("2");
  });

  test("unarchiving", async () => {
    const { readRuns } = await renderAtLimit();
    await openTab("Archive");
    await openRun(7);
    await chooseRunAction("Unarchive");
    expect(await readRuns()).toHaveLength(1);

    await pressButton(BUY_LABEL);

    expect(await readRuns()).toHaveLength(2);
  });

  test("a form that was open during a refund", async () => {
    const { readRuns, setOutcomes } = await renderAtLimit({ ownership: "owned" });
    await openFormWithBird("Duck");
    await setOutcomes({ ownership: "notOwned" });
    await changeAppState("active");
    await pressButton("Save");

    await pressButton(BUY_LABEL);
    await pressButton("Save");

    expect(await readRuns()).toHaveLength(2);
  });
});

describe("states", () => {
  test("Buy is disabled until the price loads", async () => {
    await renderUpgrade({ store: "unresponsive" });

    expect(screen.getByRole("button", { name: "Getting the price…" })).toBeDisabled();
  });

  test("an unreachable store can be retried", async () => {
    const { setOutcomes } = await renderUpgrade({ store: "unreachable" });
    expect(screen.getByText(/Couldn't reach the store/)).toBeOnTheScreen();

    await setOutcomes({ store: "reachable" });
    await pressButton("Try again");

    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled();
  });

  test.each([
    ["unresponsive", "Waiting for the store…"],
    ["fails", "Your card was declined."],
    ["pending", /waiting for approval/],
  ])("the purchase outcome %s shows %s", async (purchase, expectedText) => {
    await renderUpgrade({ purchase });

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("cancelling shows no error", async () => {
    await renderUpgrade({ purchase: "cancelled" });

    await pressButton(BUY_LABEL);

    expect(screen.queryByText(/cancel/i)).toBeNull();
    expect(screen.getByRole("button", { name: BUY_LABEL })).toBeEnabled();
  });

  test("a pending purchase unlocks when it is approved", async () => {
    const { setOutcomes } = await renderUpgrade({ purchase: "pending" });
    await pressButton(BUY_LABEL);

    await setOutcomes({ ownership: "owned" });

    expect(screen.getByText("Choose a bird")).toBeOnTheScreen();
  });

  test.each([
    [BUY_LABEL, /already own the upgrade/],
    ["Restore purchases", "Purchase restored"],
  ])("%s unlocks a purchase made on another phone", async (buttonName, expectedText) => {
    await renderUpgrade({ ownership: "ownedAfterRestore" });

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText("Choose a bird")).toBeOnTheScreen();
  });

  test("Restore says when there is nothing to restore", async () => {
    await renderUpgrade();

    await pressButton("Restore purchases");

    expect(screen.getByText(/No purchase was found/)).toBeOnTheScreen();
  });

  test("a purchase made while the app was closed shows as unlocked", async () => {
    await renderAtLimit({ ownership: "owned" });
    await openTab("Settings");

    await pressButton("Unlimited incubations");

    expect(screen.getByText("You're unlocked")).toBeOnTheScreen();
  });
});
