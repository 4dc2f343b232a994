import { clickButtons, expect, openApp, reloadApp, test, triggerLogAction } from "./support";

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

test("a double tap on Log now leaves the severity sheet open", async ({ page }) => {
  await page.getByRole("button", { name: "Log now for Maya" }).dblclick({ delay: 100 });

  await clickButtons(page, /^Severity 5/);

  await expect(page.getByText("Incident saved for Maya")).toBeVisible();
});

test("a toast stays above a bottom bar that has several rows", async ({ page }) => {
  await clickButtons(page, "Options for Maya", "Export CSV");

  await triggerLogAction(page);
  await clickButtons(page, "Theo", /^Severity 1/);

  const toast = page.getByRole("alert");
  await toast.hover();
  const toastBox = await toast.boundingBox();
  const countBox = await page.getByText(/^\d+ incidents$/).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(countBox.y);
});
