import type { Page } from "@playwright/test";

import { createId } from "@/lib/createId";

import { clickButtons } from "../../e2e/support";
import {
  buildCategory,
  buildDailyLog,
  buildIncident,
  buildIndividual,
  buildMedia,
  buildMedicationDose,
  buildNote,
} from "../../fixtures/builders";
import { chooseBackupFile, suspendArchiveOperations } from "../backupFiles";
import { LONG_NAME, type ScreenState } from "../screenState";

const EXCHANGE_MANIFEST = { kind: "exchange", senderName: "Ms Lee" };

const maya = buildIndividual({ name: "Maya", birthDate: "2019-03-04" });
const individualId = maya.id;
const behaviour = buildCategory({ kind: "behaviour", label: "Hitting, kicking or biting" });
const incident = buildIncident({ individualId, time: "09:40", severity: 2, durationMin: 5 });
const dailyLog = buildDailyLog({
  individualId,
  gluten: "none",
  medicationDoses: [buildMedicationDose({ time: "19:30" })],
});
const note = buildNote({ individualId });
const deletedIncident = buildIncident({ individualId, time: "08:05" });
const deletedNote = buildNote({ individualId, body: "Slept badly after the fireworks." });

const localSnapshot = {
  individuals: [maya, buildIndividual({ name: LONG_NAME })],
  categories: [behaviour],
  incidents: [incident],
  dailyLogs: [dailyLog],
  notes: [note],
  tombstones: [deletedIncident, deletedNote].map(({ id }) => ({ id, individualId })),
};

const editConcurrently = (record, changes) => ({
  ...record,
  ...changes,
  revisionIds: [createId()],
});

const conflictingSnapshot = {
  individuals: [maya],
  categories: [behaviour],
  incidents: [
    editConcurrently(incident, { severity: 4, behaviourIds: [behaviour.id] }),
    buildIncident({ individualId }),
    deletedIncident,
  ],
  dailyLogs: [
    editConcurrently(dailyLog, {
      medicationDoses: [buildMedicationDose({ dose: "3 mg", time: "19:30" })],
    }),
  ],
  notes: [editConcurrently(note, { body: "Settled after a walk." }), deletedNote],
  media: [buildMedia({ individualId, type: "video" })],
};

async function chooseLocalSnapshot(page: Page, options = {}) {
  await clickButtons(page, "Restore from a file");
  await chooseBackupFile(page, localSnapshot, options);
}

async function receiveFile(page: Page, snapshot) {
  await chooseLocalSnapshot(page);
  await clickButtons(page, "Add to this phone", "Done", "Settings", "Restore");
  await chooseBackupFile(page, snapshot, EXCHANGE_MANIFEST);
}

const states: Omit<ScreenState, "scenario">[] = [
  {
    name: "start",
    async navigateToState(page) {
      await clickButtons(page, "Restore from a file");
      await page.getByText("Bring records in").waitFor();
    },
  },
  {
    name: "refused",
    async navigateToState(page) {
      await chooseLocalSnapshot(page, { format: "other" });
      await page.getByText("Not an Ebbnote file").waitFor();
    },
  },
  {
    name: "wrong-password",
    async navigateToState(page) {
      await chooseLocalSnapshot(page, { password: "correct horse" });
      await page.getByLabel("Password", { exact: true }).fill("wrong horse");
      await clickButtons(page, "Open file");
      await page.getByText("That password doesn’t open").waitFor();
    },
  },
  {
    name: "progress",
    async navigateToState(page) {
      await suspendArchiveOperations(page);
      await chooseLocalSnapshot(page);
      await page.getByText(/^[1-9]\d%$/).waitFor();
    },
  },
  {
    name: "preview",
    async navigateToState(page) {
      await chooseLocalSnapshot(page, { hasMedia: false });
      await page.getByText("What will happen").waitFor();
    },
  },
  {
    name: "same-individual",
    async navigateToState(page) {
      await receiveFile(page, { individuals: [buildIndividual({ name: "Maya R." })] });
      await page.getByRole("radio", { name: "Yes, this is Maya" }).click();
    },
  },
  {
    name: "conflicts",
    viewportHeight: 1900,
    async navigateToState(page) {
      await receiveFile(page, conflictingSnapshot);
      await page.getByRole("radio", { name: /^The file, Severity/ }).click();
    },
  },
  {
    name: "result",
    async navigateToState(page) {
      await chooseLocalSnapshot(page, { settings: { reminderOn: true } });
      await clickButtons(page, "Add to this phone");
      await page.getByText("Records added").waitFor();
    },
  },
];

export const screenStates: ScreenState[] = states.map((state) => ({ ...state, scenario: "empty" }));
