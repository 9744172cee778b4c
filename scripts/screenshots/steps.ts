import type { Locator, Page } from "@playwright/test";
import type { Outcomes } from "@/dev/fakes/outcomes";

type Step = (page: Page) => Promise<unknown>;

export type Scene = { scenario: string; outcomes?: Partial<Outcomes>; steps?: Step[] };

/** Longer than the action sheet's animation, during which the sheet ignores taps. */
const ANIMATION_MS = 450;

/** Returns the control whose accessible name contains `name`, in the topmost screen or sheet. */
function findControl(page: Page, name: string | RegExp): Locator {
  return page
    .getByRole("button", { name })
    .or(page.getByRole("tab", { name }))
    .or(page.getByRole("radio", { name }))
    .or(page.getByRole("switch", { name }))
    .first();
}

export function pressControl(name: string | RegExp): Step {
  return async (page) => {
    await findControl(page, name).click();
    await page.waitForTimeout(ANIMATION_MS);
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  };
}

export function swipeRow(name: string): Step {
  return async (page) => {
    await findControl(page, name).hover({ position: { x: 280, y: 20 } });
    const box = await findControl(page, name).boundingBox();
    await page.mouse.down();
    await page.mouse.move(20, (box?.y ?? 0) + 20, { steps: 12 });
    await page.mouse.up();
  };
}

export function fillField(label: string, text: string): Step {
  return async (page) => {
    const field = page.getByLabel(label, { exact: true }).filter({ visible: true });
    await field.fill(text);
    await field.blur();
  };
}

export function pickFile(buttonName: string, content: string): Step {
  return async (page) => {
    const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), findControl(page, buttonName).click()]);
    await fileChooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(content) });
  };
}
