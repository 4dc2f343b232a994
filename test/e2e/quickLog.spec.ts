import { clickButtons, expect, openApp, reloadApp, test } from "./support";

test.beforeEach(({ page }) => openApp(page, { scenario: "sample" }));

test("saves an incident in two taps from launch", async ({ page }) => {
  await clickButtons(page, "Log now for Maya", /^Severity 5/);

  await expect(page.getByRole("img", { name: /: 1 incident, severity 5$/ })).toBeVisible();
});

test("saves a timed incident in three taps from launch", async ({ page }) => {
  await clickButtons(page, "Start timer for Maya", "Stop timer for Maya", /^Severity 5/);

  await clickButtons(page, "Open Maya");
  await expect(page.getByRole("button", { name: /Severity 5.*Under 1 min/ })).toBeVisible();
});

test("keeps a running timer across a reload", async ({ page }) => {
  await clickButtons(page, "Start timer for Maya");
  await page.getByRole("timer").waitFor();

  await reloadApp(page);

  await expect(page.getByRole("button", { name: "Stop timer for Maya" })).toBeVisible();
});
