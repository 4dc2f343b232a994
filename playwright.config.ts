import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./dev/tooling/chromium";

export default defineConfig({
  outputDir: "dist/playwright",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Toasts and the double-tap guard use real timeouts, which a stalled runner can exceed.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "test/e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "*.spec.ts" },
  ],
});
