import fc from "fast-check";

import { createId } from "@/lib/createId";
import { hasErrorCode } from "@/lib/errors";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";

import { buildIncident, buildMedicationDose } from "../../fixtures";
import {
  createBackupFile,
  createCaregiverDevice,
  createExchangeFile,
  editIncident,
  editNote,
  readSnapshot,
  restoreFile,
  storeMedia,
} from "../../fixtures/backup";

const CAREGIVER_NAMES = ["Mum", "Dad", "Ms Lee"];
const LABELS = ["Gym", "Pool", "Library"];

const pickItem = (items, index) => items[index % items.length];

function ignoreDuplicateLabel(error) {
  if (!hasErrorCode(error, "duplicateLabel")) {
    throw error;
  }
}

/** Each action does nothing when the device has no record for it. */
const ACTIONS = {
  async addIncident({ device: { repositories, individualId }, index }) {
    const label = pickItem(LABELS, index);
    await repositories.categories
      .addCategory({ kind: "location", label, icon: "tag" })
      .catch(ignoreDuplicateLabel);
    const categories = await repositories.categories.listCategories();
    const findId = (name) => categories.find((category) => category.label === name).id;
    await repositories.incidents.saveIncident(
      buildIncident({ individualId, locationId: findId(label), behaviourIds: [findId("Crying")] }),
    );
  },
  async editIncident({ device, incident, value }) {
    if (incident) {
      await editIncident(device, incident.id, { durationMin: value });
    }
  },
  async deleteIncident({ device, incident, simulation }) {
    if (incident) {
      const { notes, filePaths } = await device.repositories.incidents.deleteIncident(incident.id);
      notes.forEach(({ body }) => simulation.liveTexts.delete(body));
      await deleteQueuedFiles(device, filePaths);
    }
  },
  async renameLocation({ device, incident, value }) {
    if (incident) {
      await device.repositories.categories
        .updateCategory(incident.locationId, { label: pickItem(LABELS, value), icon: "tag" })
        .catch(ignoreDuplicateLabel);
    }
  },
  async addNote({ device: { repositories, individualId }, incident, simulation }) {
    const body = createNoteText(simulation);
    await repositories.notes.saveNote({
      id: createId(),
      individualId,
      incidentId: incident?.id ?? null,
      body,
    });
  },
  async editNote({ device, note, simulation }) {
    if (note) {
      simulation.liveTexts.delete(note.body);
      await editNote(device, note.id, createNoteText(simulation));
    }
  },
  async saveDailyLog({ device: { repositories, individualId }, index, value }) {
    const changes = [
      { gluten: "none" },
      { gluten: "high" },
      { sleep: "good" },
      { medicationDoses: [buildMedicationDose({ time: "08:00", dose: `${index % 2} mg` })] },
    ];
    await repositories.dailyLogs.saveDailyLog(
      individualId,
      pickItem(["2026-06-01", "2026-06-02"], index),
      pickItem(changes, value),
    );
  },
  async addMedia({ device, incident, value }) {
    const owner = { individualId: device.individualId, incidentId: incident?.id ?? null };
    await storeMedia(device, owner, `pixels ${value}`);
  },
  async sendFile({ device, simulation, index, value, answers }) {
    const file =
      value === 0
        ? await createBackupFile(device)
        : await createExchangeFile(device, { hasNotes: value !== 1, hasMedia: value !== 2 });
    simulation.files.push(file);
    await restoreFile(pickItem(simulation.devices, index), file, answers);
  },
  async mergeOldFile({ device, simulation: { files }, index, answers }) {
    if (files.length > 0) {
      await restoreFile(device, pickItem(files, index), answers);
    }
  },
};

function createNoteText(simulation) {
  simulation.textCount += 1;
  const text = `Text ${simulation.textCount}`;
  simulation.liveTexts.add(text);
  return text;
}

const FREQUENT_ACTION_NAMES = [
  "sendFile",
  "sendFile",
  "sendFile",
  "editNote",
  "editNote",
  "editIncident",
];

export const historyArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS), ...FREQUENT_ACTION_NAMES),
    deviceIndex: fc.nat(CAREGIVER_NAMES.length - 1),
    index: fc.nat(11),
    value: fc.nat(7),
    answers: fc.record({
      side: fc.constantFrom("local", "incoming"),
      shouldRestoreDeleted: fc.boolean(),
    }),
  }),
  { minLength: 20, maxLength: 35, size: "max" },
);

/**
 * Runs `history` on three devices that each created the individual. `files` holds every file that was
 * sent, and `liveTexts` every note text that no user overwrote or deleted.
 */
export async function runHistory(history) {
  const devices = await Promise.all(CAREGIVER_NAMES.map((name) => createCaregiverDevice(name)));
  const simulation = { devices, files: [], liveTexts: new Set<string>(), textCount: 0 };
  for (const { actionName, deviceIndex, ...step } of history) {
    const device = devices[deviceIndex];
    const { incidents, notes } = await readSnapshot(device);
    // The IDs of split notes are random, so the text gives a reproducible order.
    notes.sort((first, second) => first.body.localeCompare(second.body));
    const records = {
      incident: pickItem(incidents, step.index),
      note: pickItem(notes, step.index),
    };
    await ACTIONS[actionName]({ simulation, device, ...step, ...records });
  }
  return simulation;
}
