import { expect, type Page } from "@playwright/test";

import type { PreviewOptions } from "../../../dev/simulator/previewOptions";

async function waitForStartup(page: Page) {
  // Loading a large scenario can exceed the action timeout; the test timeout still applies.
  await page.locator("body[data-startup]").waitFor({ timeout: 0 });
  expect(await page.locator("#startup-status").allTextContents()).toEqual([]);
}

/** Resolves once the database has opened or failed to. Without a `scenario`, stored data is kept. */
export async function openApp(page: Page, options: PreviewOptions = {}) {
  const parameters = Object.entries(options).map(([name, value]) => [name, String(value)]);
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await waitForStartup(page);
}

/** Equivalent to killing the process and launching the app again. */
export async function reloadApp(page: Page) {
  await page.reload();
  await waitForStartup(page);
}

/** From the home screen, opens an individual and optionally one of their tabs. */
export async function openIndividual(page: Page, name: string, tabName?: string) {
  await page.getByRole("button", { name: new RegExp(`^Open ${name}`) }).click();
  if (tabName) {
    await page.getByRole("tab", { name: tabName }).click();
  }
}

/** Clicks each button in order. A string must equal the accessible name. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole("button", { name, exact: true }).click();
  }
}

/** Starts and ends on the home screen. */
export async function addIndividual(page: Page, name: string) {
  await clickButtons(page, "Add a person");
  await page.getByLabel("Name").fill(name);
  await clickButtons(page, "Save");
  await page.getByText("No incidents logged").waitFor();
}

/** Selects a preset in the date range sheet of the current screen. */
export async function selectDateRange(page: Page, presetName: string) {
  await clickButtons(page, /^Date range/);
  await page.getByRole("radio", { name: presetName }).click();
}
