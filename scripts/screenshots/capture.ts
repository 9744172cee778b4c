import { expect, test, type Page } from "@playwright/test";
import { findLayoutProblems, measureHiddenHeight } from "./audit";
import { SCENE_TIME, SCENES } from "./scenes.config";

const OUTPUT_DIRECTORY = "screenshots";
const WIDTHS = (process.env.WIDTHS ?? "390").split(",").map(Number);
const HEIGHT = 844;
const MAX_FULL_HEIGHT = 2400;
const RENDER_DELAY_MS = 400;
/** react-native-web logs this when the action sheet subscribes to Android's back button. It cannot occur on a phone. */
const BROWSER_ONLY_ERROR = "BackHandler is not supported on web and should not be used.";

for (const [name, { scenario, outcomes, steps = [] }] of Object.entries(SCENES)) {
  for (const colorScheme of ["light", "dark"] as const) {
    test(`${name}-${colorScheme}`, async ({ page }, { title }) => {
      const consoleErrors: string[] = [];
      page.on("pageerror", (error) => consoleErrors.push(error.message));
      page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));

      await page.clock.setSystemTime(SCENE_TIME);
      await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
      // A tall viewport mounts the list rows that the steps press, and leaves the screen unscrolled.
      await page.setViewportSize({ width: 390, height: MAX_FULL_HEIGHT });
      await page.goto(`/?${new URLSearchParams({ scenario, panel: "hidden", ...outcomes })}`);
      await page.getByRole("heading").first().waitFor();
      for (const step of steps) await step(page);

      for (const width of WIDTHS) await captureWidth(page, `${title}.png`, width);
      // React logs the render error that this outcome causes on purpose.
      if (outcomes?.database === "corruptRows") return;
      expect(consoleErrors.filter((error) => error !== BROWSER_ONLY_ERROR)).toEqual([]);
    });
  }
}

/** Captures the first screenful, and the full length too when the scene scrolls. */
async function captureWidth(page: Page, fileName: string, width: number): Promise<void> {
  await captureViewport(page, `${OUTPUT_DIRECTORY}/${width}/${fileName}`, width, HEIGHT);

  const fullHeight = Math.min(HEIGHT + (await page.evaluate(measureHiddenHeight)), MAX_FULL_HEIGHT);
  if (fullHeight > HEIGHT)
    await captureViewport(page, `${OUTPUT_DIRECTORY}/${width}/full/${fileName}`, width, fullHeight);
  expect.soft(await page.evaluate(findLayoutProblems), `Layout at ${width} points`).toEqual([]);
}

async function captureViewport(page: Page, path: string, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path });
}
