import { getStartDate } from "@/lib/dates/incidentStart";
import { buildIncidentDraft, readEditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { hasChangedValues } from "@/lib/incidents/formChanges";
import { saveIncidentForm } from "@/lib/incidents/saveIncidentForm";

import {
  createTestRepositories,
  insertCategory,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertMedia,
  insertNote,
} from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2026-06-10T14:20:00Z"), doNotFake: ["setTimeout"] });
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

function readSnapshot(params = {}) {
  return readEditorSnapshot(repositories, { individualId, ...params });
}

/** Returns the parameters that resume the draft. */
async function saveEditorDraft(params, changes) {
  const snapshot = await readSnapshot(params);
  await repositories.drafts.saveDraft(
    buildIncidentDraft(snapshot, { ...snapshot.initialValues, ...changes }),
  );
  jest.advanceTimersByTime(60_000);
  return { incidentId: params.incidentId, draftId: snapshot.draftId };
}

describe("a new incident", () => {
  it.each([undefined, "2026-06-10", "2026-06-11"])("starts now when date is %s", async (date) => {
    const { initialValues } = await readSnapshot({ date });

    expect(initialValues.start).toEqual({
      startAt: Date.now(),
      utcOffsetMin: 60,
      isTimeKnown: true,
    });
  });

  it("has an unknown time on an earlier date", async () => {
    const { start } = (await readSnapshot({ date: "2026-06-08" })).initialValues;

    expect([getStartDate(start), start.isTimeKnown]).toEqual(["2026-06-08", false]);
  });

  it("copies no archived category from its template", async () => {
    const activeCategory = await insertCategory(repositories);
    const archivedCategory = await insertCategory(repositories, { archived: true });
    const template = await insertIncident(repositories, {
      precipitatorIds: [activeCategory.id, archivedCategory.id],
    });

    const { initialValues } = await readSnapshot({ templateIncidentId: template.id });

    expect(initialValues.precipitatorIds).toEqual([activeCategory.id]);
  });
});

describe("a saved incident", () => {
  it("has no snapshot once deleted", async () => {
    const { id } = await insertIncident(repositories);
    await repositories.incidents.deleteIncident(id);

    expect(await readSnapshot({ incidentId: id })).toBeNull();
  });

  it("is unchanged when the same categories are selected in another order", async () => {
    const ids = [(await insertCategory(repositories)).id, (await insertCategory(repositories)).id];
    const incident = await insertIncident(repositories, { precipitatorIds: ids });
    const { initialValues, baselineValues } = await readSnapshot({ incidentId: incident.id });

    const values = { ...initialValues, precipitatorIds: [ids[1], ids[0]] };

    expect(hasChangedValues(values, baselineValues)).toBe(false);
  });

  it("does not overwrite a note that was edited only outside the form", async () => {
    const incident = await insertIncident(repositories);
    const note = await insertNote(repositories, { incidentId: incident.id });
    const snapshot = await readSnapshot({ incidentId: incident.id });
    await repositories.notes.saveNote({ ...note, body: "Edited elsewhere" });

    await saveIncidentForm(repositories, snapshot, () => ({
      ...snapshot.initialValues,
      severity: 5,
    }));

    expect((await repositories.notes.getNote(note.id)).body).toBe("Edited elsewhere");
  });

  it("does not revert a field that was changed only outside the form", async () => {
    const incident = await insertIncident(repositories);
    const snapshot = await readSnapshot({ incidentId: incident.id });
    await repositories.incidents.saveIncident({ ...incident, durationMin: 30 });

    await saveIncidentForm(repositories, snapshot, () => ({
      ...snapshot.initialValues,
      severity: 5,
    }));

    expect(await repositories.incidents.getIncident(incident.id)).toMatchObject({
      severity: 5,
      durationMin: 30,
    });
  });

  it("gains the media of its draft when no field changed", async () => {
    const { id: incidentId } = await insertIncident(repositories, { individualId });
    const params = await saveEditorDraft({ incidentId }, {});
    const media = await insertMedia(repositories, { draftId: params.draftId });
    const snapshot = await readSnapshot(params);

    await saveIncidentForm(repositories, snapshot, () => snapshot.initialValues);

    expect(await repositories.media.getMedia(media.id)).toMatchObject({ incidentId });
  });

  it("regains the media of its draft when its deletion is undone", async () => {
    const incident = await insertIncident(repositories, { individualId });
    const draft = await insertDraft(repositories, { individualId, recordId: incident.id });
    const media = await insertMedia(repositories, { draftId: draft.id });

    const deletedIncident = await repositories.incidents.deleteIncident(incident.id);
    await repositories.incidents.restoreIncident(deletedIncident);

    expect(await repositories.media.getMedia(media.id)).toMatchObject({ incidentId: incident.id });
    expect(await repositories.fileDeletions.listQueuedPaths()).toEqual([]);
  });
});

describe("a resumed draft", () => {
  it("becomes one incident when two editors save it", async () => {
    const params = await saveEditorDraft({}, { severity: 2 });
    const snapshots = [await readSnapshot(params), await readSnapshot(params)];

    for (const snapshot of snapshots) {
      await saveIncidentForm(repositories, snapshot, () => snapshot.initialValues);
    }

    expect(await repositories.incidents.countIncidents({})).toBe(1);
  });

  it("omits a category that has since been deleted", async () => {
    const existingCategory = await insertCategory(repositories);
    const deletedCategory = await insertCategory(repositories);
    const params = await saveEditorDraft(
      {},
      { precipitatorIds: [existingCategory.id, deletedCategory.id] },
    );
    await repositories.categories.removeCategory(deletedCategory.id);

    expect((await readSnapshot(params)).initialValues.precipitatorIds).toEqual([
      existingCategory.id,
    ]);
  });

  it("keeps the categories that were copied from a template", async () => {
    const { id } = await insertCategory(repositories);
    const template = await insertIncident(repositories, { precipitatorIds: [id] });
    const params = await saveEditorDraft({ templateIncidentId: template.id }, { severity: 2 });

    expect((await readSnapshot(params)).initialValues.precipitatorIds).toEqual([id]);
  });

  it("keeps its valid fields when one is invalid", async () => {
    const draft = await insertDraft(repositories, {
      individualId,
      values: { severity: 9, durationMin: 12 },
    });

    const { initialValues } = await readSnapshot({ draftId: draft.id });

    expect(initialValues).toMatchObject({ severity: null, durationMin: 12 });
  });

  it("does not revert a later change to another field", async () => {
    const incident = await insertIncident(repositories, { individualId, severity: 2 });
    const params = await saveEditorDraft({ incidentId: incident.id }, { severity: 4 });
    await repositories.incidents.saveIncident({ ...incident, durationMin: 30 });

    expect((await readSnapshot(params)).initialValues).toMatchObject({
      severity: 4,
      durationMin: 30,
    });
  });

  it("keeps both versions of a note that was also edited later", async () => {
    const incident = await insertIncident(repositories, { individualId });
    const note = await insertNote(repositories, { incidentId: incident.id });
    const params = await saveEditorDraft(
      { incidentId: incident.id },
      { noteBodies: { [note.id]: "Draft version" } },
    );
    await repositories.notes.saveNote({ ...note, body: "Later version" });

    const { noteBodies } = (await readSnapshot(params)).initialValues;

    expect(Object.values(noteBodies)).toEqual(["Later version", "Draft version"]);
  });
});

it("offers only the drafts of the incident under edit", async () => {
  const incident = await insertIncident(repositories, { individualId });
  const newIncidentDraft = await insertDraft(repositories, { individualId });
  await insertDraft(repositories, { individualId, recordId: incident.id });
  await insertDraft(repositories, { individualId, kind: "note" });

  expect((await readSnapshot()).resumableDrafts).toMatchObject([{ id: newIncidentDraft.id }]);
});
