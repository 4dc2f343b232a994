import type { Page } from "@playwright/test";
import path from "node:path";

import { clickButtons, openIndividual } from "./app";
import { chooseFiles } from "./systemDialogs";

export const SAMPLE_VIDEO_PATH = path.resolve(__dirname, "../../../dev/public/sampleVideo.mp4");
export const SAMPLE_PHOTO_PATH = path.resolve(__dirname, "../../../assets/icon.png");

export function getFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first();
}

export async function openGallery(page: Page, individualName = "Maya") {
  await openIndividual(page, individualName, "Media");
  await getFirstButton(page, /^(Photo|Video),/).waitFor();
}

export function importFiles(page: Page, filePaths: string[]) {
  return chooseFiles(getFirstButton(page, "Import"), filePaths);
}

export async function openCamera(page: Page) {
  await openGallery(page);
  await clickButtons(page, "Camera");
  await getFirstButton(page, /^(Take photo|Open settings)$/).waitFor();
}

export async function startRecording(page: Page) {
  await openCamera(page);
  await page.getByRole("radio", { name: "Video" }).click();
  await clickButtons(page, "Start recording");
  await page.getByText(/0:0[2-9] \/ 10:00/).waitFor();
}
