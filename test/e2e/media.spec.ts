import { expect, type Page } from "@playwright/test";

import { clickButtons, openApp, reloadApp, test } from "./support";
import {
  getFirstButton,
  importFiles,
  openGallery,
  SAMPLE_PHOTO_PATH,
  SAMPLE_VIDEO_PATH,
  startRecording,
} from "./support/media";

async function expectNewestVideoToPlay(page: Page) {
  await getFirstButton(page, /^Video,/).click();
  await expect(page.getByRole("heading", { name: /^1 of/ })).toBeVisible();
  await clickButtons(page, "Play video");
  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
}

test.beforeEach(({ page }) => openApp(page, { scenario: "sample" }));

test("plays an imported video after a reload", async ({ page }) => {
  await openGallery(page);
  await importFiles(page, [SAMPLE_VIDEO_PATH]);
  await page.getByText("Added from your library").waitFor();

  await reloadApp(page);
  await openGallery(page);

  await expectNewestVideoToPlay(page);
});

test("shows an imported photo after a reload", async ({ page }) => {
  await openGallery(page);
  await importFiles(page, [SAMPLE_PHOTO_PATH]);
  await page.getByText("Added from your library").waitFor();

  await reloadApp(page);
  await openGallery(page);

  await expect(getFirstButton(page, /^Photo,/).locator("img")).toHaveJSProperty(
    "naturalWidth",
    480,
  );
});

test("plays a recording that was ended by closing the camera", async ({ page }) => {
  await startRecording(page);

  await clickButtons(page, "Close");
  await page.getByText("Video added").waitFor();
  await reloadApp(page);
  await openGallery(page);

  await expectNewestVideoToPlay(page);
});

test("swipes to the next item in the viewer", async ({ page }) => {
  await openGallery(page);
  await getFirstButton(page, /^(Photo|Video),/).click();
  await getFirstButton(page, "E-mail").waitFor();

  await page.mouse.move(360, 200);
  await page.mouse.down();
  await page.mouse.move(20, 200, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: /^2 of/ })).toBeVisible();
});

test("keeps the viewer's toast above its controls", async ({ page }) => {
  await openGallery(page);
  await getFirstButton(page, /^Photo,/).click();

  await clickButtons(page, "Save to photo library");

  const toastBox = await page.getByRole("alert").boundingBox();
  const buttonBox = await getFirstButton(page, "Next").boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test("draws each thumbnail once after a deletion", async ({ page }) => {
  await openGallery(page);
  const thumbnails = page.getByRole("button", { name: /^(Photo|Video),/ });
  await expect(thumbnails).toHaveCount(6);
  await thumbnails.first().click();

  await clickButtons(page, "Delete");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await page.getByText("Photo deleted").waitFor();
  await clickButtons(page, "Close");

  await expect(thumbnails).toHaveCount(5);
});
