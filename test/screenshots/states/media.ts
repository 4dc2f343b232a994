import type { Page } from "@playwright/test";

import { chooseFiles, clickButtons, setDeviceSwitches } from "../../e2e/support";
import {
  getFirstButton,
  importFiles,
  openCamera,
  openGallery,
  SAMPLE_PHOTO_PATH,
  SAMPLE_VIDEO_PATH,
  startRecording,
} from "../../e2e/support/media";
import type { ScreenState } from "../screenState";

const THEO_MEDIA_COUNT = 3;
const GENERAL_MEDIA_COUNT = 2;

async function openViewer(page: Page, name: RegExp) {
  await openGallery(page);
  await getFirstButton(page, name).click();
  await getFirstButton(page, "E-mail").waitFor();
}

async function openAttachmentMenu(page: Page) {
  await openGallery(page);
  await clickButtons(page, "Add incident");
  await getFirstButton(page, "Add a photo or video").click();
  await page.getByRole("dialog").waitFor();
}

async function deleteEveryItem(page: Page, itemCount: number) {
  await getFirstButton(page, /^(Photo|Video),/).click();
  for (let remainingCount = itemCount; remainingCount > 0; remainingCount -= 1) {
    await page.getByRole("heading", { name: `of ${remainingCount}` }).waitFor();
    await clickButtons(page, "Delete");
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
    await clickButtons(page, "Dismiss");
  }
}

function deleteDocumentDirectory(page: Page, directoryName: string) {
  return page.evaluate((path) => {
    const { fileSystem } = window.previewControls.adapters;
    return fileSystem.deleteDirectory(fileSystem.resolveDocumentUri(path));
  }, directoryName);
}

const states: ScreenState[] = [
  { name: "gallery", navigateToState: openGallery },
  {
    name: "gallery-empty",
    async navigateToState(page) {
      await openGallery(page, "Theo");
      await deleteEveryItem(page, THEO_MEDIA_COUNT);
      await page.getByText("No photos or videos yet").waitFor();
    },
  },
  {
    name: "gallery-filter",
    async navigateToState(page) {
      await openGallery(page);
      await clickButtons(page, /^Filter by incident/);
      await page.getByText("One incident").waitFor();
    },
  },
  {
    name: "gallery-no-results",
    async navigateToState(page) {
      await openGallery(page);
      await clickButtons(page, /^Filter by incident/);
      await page.getByRole("radio", { name: /^General/ }).click();
      await getFirstButton(page, /^Video,/).waitFor({ state: "detached" });
      await deleteEveryItem(page, GENERAL_MEDIA_COUNT);
      await page.getByText("Nothing to show").waitFor();
    },
  },
  {
    name: "import-denied",
    deniedPermissions: ["photos"],
    async navigateToState(page) {
      await openGallery(page);
      await clickButtons(page, "Import");
      await page.getByText("Photo access is off").waitFor();
    },
  },
  {
    name: "import-progress",
    async navigateToState(page) {
      await openGallery(page);
      // A listener keeps the chooser open, and with it the progress sheet.
      page.on("filechooser", () => undefined);
      await clickButtons(page, "Import");
      await page.getByRole("progressbar").waitFor();
    },
  },
  {
    name: "compression-progress",
    async navigateToState(page) {
      await page.evaluate(() => {
        window.previewControls.adapters.mediaProcessing.compressVideo = (_, { onProgress }) =>
          new Promise(() => onProgress?.(0.4));
      });
      await openGallery(page);
      await importFiles(page, [SAMPLE_VIDEO_PATH]);
      await page.getByText("40%").waitFor();
      await clickButtons(page, "Dismiss");
    },
  },
  {
    name: "attachments",
    async navigateToState(page) {
      await openAttachmentMenu(page);
      const filePaths = [SAMPLE_PHOTO_PATH, SAMPLE_VIDEO_PATH, SAMPLE_PHOTO_PATH];
      await chooseFiles(getFirstButton(page, "Import from library"), filePaths);
      await clickButtons(page, "Dismiss");
      await getFirstButton(page, /^Video,/).evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: "attachment-menu-denied",
    deniedPermissions: ["photos"],
    navigateToState: openAttachmentMenu,
  },
  {
    name: "profile-photo-menu",
    async navigateToState(page) {
      await clickButtons(page, /^Open Maya/, "More options", "Edit person");
      await clickButtons(page, "Add a photo", "Take a photo", "Take photo", "Change photo");
      await page.getByRole("dialog").waitFor();
    },
  },
  { name: "viewer-photo", navigateToState: (page) => openViewer(page, /^Photo,/) },
  { name: "viewer-video", navigateToState: (page) => openViewer(page, /^Video,/) },
  {
    name: "viewer-playing",
    async navigateToState(page) {
      await openViewer(page, /^Video,/);
      await clickButtons(page, "Play video");
      await page.waitForFunction(() => document.querySelector("video")?.currentTime);
    },
  },
  {
    name: "viewer-delete",
    async navigateToState(page) {
      await openViewer(page, /^Photo,/);
      await clickButtons(page, "Delete");
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "gallery-missing-files",
    async navigateToState(page) {
      await deleteDocumentDirectory(page, "thumbnails");
      await openGallery(page);
    },
  },
  {
    name: "viewer-missing-file",
    async navigateToState(page) {
      await deleteDocumentDirectory(page, "media");
      await openViewer(page, /^Photo,/);
    },
  },
  { name: "camera", navigateToState: openCamera },
  { name: "camera-denied", deniedPermissions: ["camera"], navigateToState: openCamera },
  {
    name: "camera-microphone-denied",
    deniedPermissions: ["microphone"],
    async navigateToState(page) {
      await openCamera(page);
      await page.getByRole("radio", { name: "Video" }).click();
      await page.getByText("Microphone access is off").waitFor();
    },
  },
  { name: "camera-recording", navigateToState: startRecording },
  {
    name: "camera-storage-full",
    async navigateToState(page) {
      await startRecording(page);
      await page.evaluate(() => {
        window.previewControls.adapters.fileSystem.getAvailableBytes = async () => 0;
      });
      await clickButtons(page, "Stop recording");
      await page.getByText("Video not saved yet").waitFor();
    },
  },
  {
    name: "import-storage-full",
    async navigateToState(page) {
      await openGallery(page);
      await setDeviceSwitches(page, { isDiskFull: true });
      await importFiles(page, [SAMPLE_VIDEO_PATH]);
      await page.getByText(/out of space/).waitFor();
    },
  },
];

export const screenStates = states.map((state): ScreenState => ({ scenario: "sample", ...state }));
