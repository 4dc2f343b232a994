import type { Page } from "@playwright/test";

import { clickButtons } from ".";

const AUTOSAVE_TIMEOUT_MS = 2000;

/** From the home screen of the sample scenario. */
export async function openNewIncident(page: Page) {
  await clickButtons(page, /^Open Maya/, "Add incident");
  await page.getByRole("heading", { name: "How did it end?" }).waitFor();
}

/** Autosave has no visible effect to wait for. */
export function waitForAutosave(page: Page) {
  return page.waitForTimeout(AUTOSAVE_TIMEOUT_MS);
}

/** From the home screen. */
export async function openCategories(page: Page) {
  await clickButtons(page, "Settings", "Categories");
  await page.getByRole("button", { name: /^Locations/ }).waitFor();
}
