import {
  buildIncident,
  createTestRepositories,
  findCategory,
  insertCategory,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertMedia,
  insertNote,
} from "../../fixtures";

let repositories;

beforeEach(async () => {
  repositories = await createTestRepositories();
});

it("enqueues the files of the incident's media", async () => {
  const { id } = await insertIncident(repositories);
  await insertMedia(repositories, { incidentId: id, fileUri: "media/a.mp4", thumbUri: null });

  const { filePaths } = await repositories.incidents.deleteIncident(id);

  expect(filePaths).toEqual(["media/a.mp4"]);
  expect(await repositories.fileDeletions.listQueuedPaths()).toEqual(filePaths);
});

it("deletes the draft that edits the incident", async () => {
  const { id } = await insertIncident(repositories);
  const draft = await insertDraft(repositories, { recordId: id });

  await repositories.incidents.deleteIncident(id);

  expect(await repositories.drafts.getDraft(draft.id)).toBeNull();
});

describe("restoreIncident", () => {
  it("restores the incident with its categories, notes and media", async () => {
    const precipitatorIds = [(await insertCategory(repositories)).id];
    const incident = await insertIncident(repositories, { precipitatorIds });
    await insertNote(repositories, { incidentId: incident.id });
    await insertMedia(repositories, { incidentId: incident.id, type: "video" });
    const deletedIncident = await repositories.incidents.deleteIncident(incident.id);

    await repositories.incidents.restoreIncident(deletedIncident);

    expect(await repositories.incidents.getIncident(incident.id)).toEqual({
      ...incident,
      noteCount: 1,
      photoCount: 0,
      videoCount: 1,
    });
  });

  it("restores the fingerprint that stops a second import from duplicating it", async () => {
    const incident = buildIncident({ individualId: (await insertIndividual(repositories)).id });
    const fingerprints = [{ id: incident.id, fingerprint: "fingerprint" }];
    await repositories.csvImport.insertRecords({ incidents: [incident], fingerprints });
    const deletedIncident = await repositories.incidents.deleteIncident(incident.id);

    await repositories.incidents.restoreIncident(deletedIncident);

    expect((await repositories.backup.readSnapshot()).importFingerprints).toEqual(fingerprints);
  });

  it("dequeues the files", async () => {
    const { id } = await insertIncident(repositories);
    await insertMedia(repositories, { incidentId: id });

    await repositories.incidents.restoreIncident(await repositories.incidents.deleteIncident(id));

    expect(await repositories.fileDeletions.listQueuedPaths()).toEqual([]);
  });

  it("omits a category that was deleted after the incident", async () => {
    const locationId = (await findCategory(repositories, "Home")).id;
    const { id } = await insertIncident(repositories, { locationId });
    const deletedIncident = await repositories.incidents.deleteIncident(id);
    await repositories.categories.removeCategory(locationId);

    await repositories.incidents.restoreIncident(deletedIncident);

    expect(await repositories.incidents.getIncident(id)).toMatchObject({ locationId: null });
  });
});
