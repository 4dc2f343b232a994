import type { Page } from "@playwright/test";

import {
  chooseFiles,
  clickButtons,
  pickDateTime,
  reloadApp,
  setDeviceSwitches,
} from "../../e2e/support";
import { openNewIncident, waitForAutosave } from "../../e2e/support/incidentEditor";
import { SAMPLE_PHOTO_PATH } from "../../e2e/support/media";
import { LONG_NAME, type ScreenState } from "../screenState";

async function fillIncident(page: Page) {
  await page.getByRole("radio", { name: /^Severity 4/ }).click();
  await page.getByRole("checkbox", { name: "Shouting" }).click();
  await page.getByRole("checkbox", { name: "Running off" }).click();
}

async function reopenSavedIncident(page: Page) {
  await fillIncident(page);
  await page.getByRole("textbox", { name: "Note" }).fill("The fire alarm went off.");
  await clickButtons(page, "Save", "Dismiss", /^Severity 4/, "More options");
}

/** Each state starts from a blank editor. */
const editorStates: ScreenState[] = [
  { name: "new", navigateToState: async () => undefined },
  { name: "filled", navigateToState: fillIncident },
  {
    name: "whole",
    viewportHeight: 3100,
    async navigateToState(page) {
      await fillIncident(page);
      await page.getByRole("radio", { name: "Supermarket" }).click();
      await clickButtons(page, "Attach a photo or video");
      await chooseFiles(
        page.getByRole("button", { name: "Import from library" }),
        SAMPLE_PHOTO_PATH,
      );
      await clickButtons(page, "Dismiss");
    },
  },
  { name: "severity-missing", navigateToState: (page) => clickButtons(page, "Save") },
  { name: "start", navigateToState: (page) => clickButtons(page, /^Started/) },
  {
    name: "start-in-future",
    async navigateToState(page) {
      await clickButtons(page, /^Started/, /^Time,/);
      await pickDateTime(page, "23:59");
      await clickButtons(page, "Done");
    },
  },
  {
    name: "time-unknown",
    navigateToState: (page) => clickButtons(page, /^Started/, "I don’t know the time", "Done"),
  },
  {
    name: "duration",
    navigateToState: (page) => clickButtons(page, /^Started/, "15 min ago", /^Duration/),
  },
  {
    name: "duration-invalid",
    async navigateToState(page) {
      await clickButtons(page, /^Duration/);
      await page.getByRole("textbox", { name: "Or type the minutes" }).fill("900");
      await clickButtons(page, "Done");
    },
  },
  {
    name: "discard",
    async navigateToState(page) {
      await fillIncident(page);
      await clickButtons(page, "Close");
    },
  },
  {
    name: "disk-full",
    async navigateToState(page) {
      await fillIncident(page);
      await setDeviceSwitches(page, { isDiskFull: true });
      await clickButtons(page, "Save");
      await page.getByText("out of space").waitFor();
    },
  },
  {
    name: "draft-offer",
    async navigateToState(page) {
      await fillIncident(page);
      await waitForAutosave(page);
      await reloadApp(page);
      await openNewIncident(page);
    },
  },
  { name: "menu", navigateToState: reopenSavedIncident },
  ...Object.entries({
    move: ["Move to someone else"],
    delete: ["Delete incident"],
    undo: ["Delete incident", "Delete"],
    "log-another": [/^Log another/],
  }).map(([name, buttonNames]) => ({
    name,
    async navigateToState(page: Page) {
      await reopenSavedIncident(page);
      await clickButtons(page, ...buttonNames);
    },
  })),
  {
    name: "long-name",
    async navigateToState(page) {
      await clickButtons(page, "Close", "More options", "Edit person");
      await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
      await clickButtons(page, "Save", "Add incident");
      await page.getByRole("heading", { name: "Severity" }).waitFor();
    },
  },
];

export const screenStates: ScreenState[] = editorStates.map((state) => ({
  ...state,
  scenario: "sample",
  async navigateToState(page) {
    await openNewIncident(page);
    await state.navigateToState(page);
  },
}));
