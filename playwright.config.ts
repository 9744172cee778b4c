import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8099;

export default defineConfig({
  fullyParallel: true,
  reporter: "dot",
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true }) ?? undefined,
    },
  },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "screenshots", testDir: "scripts/screenshots", testMatch: "capture.ts", use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
