import type { Page } from "@playwright/test";

import {
  chooseFiles,
  clickButtons,
  openIndividual,
  pickDateTime,
  reloadApp,
  setDeviceSwitches,
  tapReminder,
} from "../../e2e/support";
import { openNewIncident, waitForAutosave } from "../../e2e/support/incidentEditor";
import { SAMPLE_PHOTO_PATH } from "../../e2e/support/media";
import { buildIncident, buildIndividual, buildNote } from "../../fixtures/builders";
import { chooseBackupFile } from "../backupFiles";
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
    name: "undo-retry",
    async navigateToState(page) {
      await reopenSavedIncident(page);
      await clickButtons(page, "Delete incident", "Delete");
      await page.getByRole("button", { name: "Undo" }).waitFor();
      await setDeviceSwitches(page, { isDiskFull: true });
      await clickButtons(page, "Undo");
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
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

/** Each state starts from a restored incident that has a sender and two notes. */
const receivedStates: ScreenState[] = [
  {
    name: "received",
    navigateToState: (page) => clickButtons(page, /^Open Maya/, /^Severity 2/),
  },
  {
    name: "several-notes",
    async navigateToState(page) {
      await clickButtons(page, /^Open Maya/, /^Severity 2/);
      await page.getByRole("heading", { name: "How did it end?" }).waitFor();
      await page.getByRole("textbox", { name: "Note 2 of 2" }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "deleted",
    async navigateToState(page) {
      // A reminder opens the tabs above a note, whose link then outlives its incident.
      await openIndividual(page, "Maya", "Notes");
      await clickButtons(page, /^Incident note.*assembly/);
      await page.getByRole("textbox", { name: "Note", exact: true }).waitFor();
      await tapReminder(page, "");
      await page.getByRole("tab", { name: "Calendar" }).click();
      await clickButtons(page, /^Severity 2/, "More options", "Delete incident", "Delete");
      await clickButtons(page, "Dismiss", "Back", /incident/i);
      await page.getByText("It is no longer on this phone.").waitFor();
    },
  },
];

async function restoreReceivedIncident(page: Page) {
  const individual = buildIndividual({ name: "Maya" });
  const individualId = individual.id;
  const incident = buildIncident({ individualId, time: "09:40", severity: 2 });
  const notes = [
    "Upset when assembly ran late.",
    "She told me later that the hall was too loud.",
  ].map((body) => buildNote({ individualId, incidentId: incident.id, body }));
  await clickButtons(page, "Restore from a file");
  await chooseBackupFile(
    page,
    { individuals: [individual], incidents: [incident], notes },
    { kind: "exchange", senderName: "Ms Lee" },
  );
  await clickButtons(page, "Add to this phone", "Done");
}

function prependSetup(
  states: ScreenState[],
  scenario: ScreenState["scenario"],
  runSetup: (page: Page) => Promise<void>,
): ScreenState[] {
  return states.map((state) => ({
    ...state,
    scenario,
    async navigateToState(page) {
      await runSetup(page);
      await state.navigateToState(page);
    },
  }));
}

export const screenStates: ScreenState[] = [
  ...prependSetup(editorStates, "sample", openNewIncident),
  ...prependSetup(receivedStates, "empty", restoreReceivedIncident),
];
