import type { FileChooser, Locator, Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

/** Confirms the open date and time picker, biometric prompt or phone settings dialog. */
export function confirmSystemDialog(page: Page) {
  return page.locator("dialog[open] button[type=submit]").click();
}

export function cancelSystemDialog(page: Page) {
  return page.locator("dialog[open] button[type=button]").click();
}

/** Enters `value`, formatted `YYYY-MM-DD` or `HH:mm`, in the open picker and confirms it. */
export async function pickDateTime(page: Page, value: string) {
  await page.locator("dialog[open] input").fill(value);
  await confirmSystemDialog(page);
}

/** Clicks `trigger` and selects `files` in the file chooser that opens. */
export async function chooseFiles(trigger: Locator, files: Parameters<FileChooser["setFiles"]>[0]) {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent("filechooser"),
    trigger.click(),
  ]);
  await chooser.setFiles(files);
}

/** Clicks `trigger` and returns the file that the app then shares or saves. */
export async function captureDownload(trigger: Locator) {
  const [download] = await Promise.all([trigger.page().waitForEvent("download"), trigger.click()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, buffer: await readFile(path) };
}
