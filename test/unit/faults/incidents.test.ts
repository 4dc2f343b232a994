import { discardDraft } from "@/lib/drafts/discardDraft";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { readEditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { saveIncidentForm } from "@/lib/incidents/saveIncidentForm";

import { expectAtomic } from "./expectAtomic";
import { insertIncidentWithAttachments } from "./records";
import {
  buildIncident,
  findCategory,
  insertDraft,
  insertIndividual,
  insertNote,
} from "../../fixtures";
import { insertStoredMedia } from "../../fixtures/mediaFiles";

async function insertDraftWithPhoto(device) {
  const { id: draftId, individualId } = await insertDraft(device.repositories);
  await insertStoredMedia(device, { draftId });
  return { individualId, draftId };
}

it("saves an incident with a category, a note and a photo atomically", () =>
  expectAtomic(async (device) => {
    const { repositories } = device;
    const snapshot = await readEditorSnapshot(repositories, await insertDraftWithPhoto(device));
    const [noteId] = Object.keys(snapshot.initialValues.noteBodies);
    const values = {
      ...snapshot.initialValues,
      severity: 4,
      behaviourIds: [(await findCategory(repositories, "Crying")).id],
      noteBodies: { [noteId]: "Fire alarm" },
    };
    return () => saveIncidentForm(repositories, snapshot, () => values);
  }));

it("saves a timed incident and deletes its timer atomically", () =>
  expectAtomic(async ({ repositories }) => {
    const incident = buildIncident({ individualId: (await insertIndividual(repositories)).id });
    await repositories.timers.startTimer(incident);
    return () => repositories.incidents.saveIncident(incident, { shouldDeleteTimer: true });
  }));

it("moves an incident with its note and photo atomically", () =>
  expectAtomic(async (device) => {
    const { repositories } = device;
    const params = await insertIncidentWithAttachments(device);
    const snapshot = await readEditorSnapshot(repositories, params);
    const { id: individualId } = await insertIndividual(repositories);
    return () =>
      saveIncidentForm(repositories, snapshot, () => ({ ...snapshot.initialValues, individualId }));
  }));

it("deletes an incident and its files atomically", () =>
  expectAtomic(async (device) => {
    const { incidentId } = await insertIncidentWithAttachments(device);
    return async () => {
      const { filePaths } = await device.repositories.incidents.deleteIncident(incidentId);
      await deleteQueuedFiles(device, filePaths);
    };
  }));

it("undoes the deletion of an incident atomically", () =>
  expectAtomic(async (device) => {
    const { incidents } = device.repositories;
    const { incidentId } = await insertIncidentWithAttachments(device);
    const deletedIncident = await incidents.deleteIncident(incidentId);
    return () => incidents.restoreIncident(deletedIncident);
  }));

it("discards a draft with its photo atomically", () =>
  expectAtomic(async (device) => {
    const { draftId } = await insertDraftWithPhoto(device);
    return () => discardDraft(device, draftId);
  }));

it("saves a note and deletes its draft atomically", () =>
  expectAtomic(async ({ repositories }) => {
    const note = await insertNote(repositories);
    const { individualId } = note;
    const draft = await insertDraft(repositories, {
      individualId,
      kind: "note",
      recordId: note.id,
    });
    return () => repositories.notes.saveNote({ ...note, body: "Edited" }, { draftId: draft.id });
  }));
