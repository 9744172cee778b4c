import { expect, test, type Page } from "@playwright/test";
import { findLayoutProblems, measureHiddenHeight } from "./audit";
import { SCENE_TIME, SCENES } from "./scenes.config";

const OUTPUT_DIRECTORY = "screenshots";
const WIDTHS = (process.env.WIDTHS ?? "390").split(",").map(Number);
const HEIGHT = 844;
const MAX_FULL_HEIGHT = 2400;
const RENDER_DELAY_MS = 350;

for (const [name, { scenario, outcomes, steps = [] }] of Object.entries(SCENES)) {
  test(name, async ({ page }) => {
    const consoleErrors: string[] = [];
    page.on("pageerror", (error) => consoleErrors.push(error.message));
    page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));

    await page.clock.setSystemTime(SCENE_TIME);
    await page.emulateMedia({ reducedMotion: "reduce" });
    // A tall viewport mounts the list rows that the steps press, and leaves the screen unscrolled.
    await page.setViewportSize({ width: 390, height: MAX_FULL_HEIGHT });
    await page.goto(`/?${new URLSearchParams({ scenario, panel: "hidden", ...outcomes })}`);
    await page.getByRole("heading").first().waitFor();
    for (const step of steps) await step(page);

    for (const width of WIDTHS) await captureWidth(page, name, width);
    // React logs the render error that this outcome causes on purpose.
    if (outcomes?.database !== "corruptRows") expect(consoleErrors).toEqual([]);
  });
}

/** Captures the first screenful, and the full length too when the scene scrolls. */
async function captureWidth(page: Page, name: string, width: number): Promise<void> {
  await page.setViewportSize({ width, height: HEIGHT });
  await captureSchemes(page, `${OUTPUT_DIRECTORY}/${width}/${name}`);

  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight > 0) {
    await page.setViewportSize({ width, height: Math.min(HEIGHT + hiddenHeight, MAX_FULL_HEIGHT) });
    await captureSchemes(page, `${OUTPUT_DIRECTORY}/${width}/full/${name}`);
  }
  expect.soft(await page.evaluate(findLayoutProblems), `Layout at ${width} points`).toEqual([]);
}

async function captureSchemes(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png` });
  }
}
