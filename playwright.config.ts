import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./test/e2e/harness/chromium";

export default defineConfig({
  outputDir: "output/playwright",
  tsconfig: "test/tsconfig.json",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Each worker runs its own Chromium, Daphne process and database.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
    timezoneId: "Africa/Ouagadougou",
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots", use: { deviceScaleFactor: 2 } },
  ],
});
