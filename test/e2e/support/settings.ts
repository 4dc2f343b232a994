import { expect, type Page } from "@playwright/test";

import { clickButtons } from "./app";
import { setLifecycleState } from "./device";
import { cancelSystemDialog, confirmSystemDialog } from "./systemDialogs";

/** From the home screen, opens Settings and optionally one of its rows. */
export async function openSettings(page: Page, rowName?: string) {
  await clickButtons(page, "Settings");
  await page.getByText(/^Ebbnote \d/).waitFor();
  if (rowName) {
    await page.getByRole("button", { name: rowName }).click();
  }
}

/** Starts and ends on the home screen. */
export async function enableAppLock(page: Page) {
  await openSettings(page, "App lock");
  await page.getByRole("switch").click();
  await confirmSystemDialog(page);
  await expect(page.getByRole("switch")).toBeChecked();
  await clickButtons(page, "Back", "Back");
}

/** Leaves the app, returns and cancels the prompt. */
export async function lockApp(page: Page) {
  await setLifecycleState(page, "background");
  await setLifecycleState(page, "active");
  await cancelSystemDialog(page);
}
