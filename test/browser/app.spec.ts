import { expect, test } from "@playwright/test";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Start one" }).click();
  await page.getByRole("button", { name: "Choose a bird" }).click();
  await page
    .getByRole("button", { name: /^Chicken, / })
    .first()
    .click();
});

test("a saved run survives a reload, on the real expo-sqlite", async ({ page }) => {
  await page.getByLabel("Eggs set count").fill("12");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Today is day 0")).toBeVisible();

  await page.reload();
  await page.getByRole("button", { name: "My incubator · Run 1" }).click();

  await expect(page.getByLabel("Set count")).toHaveValue("12");
});

test("Save scrolls an invalid field into view", async ({ page }) => {
  await page.getByLabel("Hatching humidity").fill("200");
  await page.getByLabel("Incubator name").click();
  await expect(page.getByRole("alert")).not.toBeInViewport();

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("alert")).toBeInViewport();
});

test("a live switch to the dark scheme restyles the open screen", async ({ page }) => {
  await expect(page.getByLabel("Incubator name")).toHaveCSS("color", "rgb(28, 25, 23)");

  await page.emulateMedia({ colorScheme: "dark" });

  await expect(page.getByLabel("Incubator name")).toHaveCSS("color", "rgb(245, 243, 240)");
});

test("the confirmation sheet opens after the menu sheet has closed", async ({ page }) => {
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "More actions" }).click();

  // The sheet ignores taps while it animates in.
  await expect(async () => {
    await page.getByRole("button", { name: "Delete", exact: true }).click({ timeout: 5000 });
    await expect(page.getByText("Delete this run?")).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
});
