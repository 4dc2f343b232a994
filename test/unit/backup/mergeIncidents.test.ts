import { mergeBackup } from "@/lib/backup/mergeBackup";

import { insertIncident, insertIndividual, insertNote } from "../../fixtures";
import {
  createCaregiverDevice,
  createExchangeFile,
  editIncident,
  editNote,
  previewFile,
  readDocuments,
  readSnapshot,
  restoreFile,
  sendRecords,
  storeMedia,
} from "../../fixtures/backup";

let parent;
let teacher;
let incidentId;
let noteId;

beforeEach(async () => {
  parent = await createCaregiverDevice("Mum");
  teacher = await createCaregiverDevice("Ms Lee");
  const { repositories, individualId } = teacher;
  incidentId = (await insertIncident(repositories, { individualId, severity: 3 })).id;
  noteId = (await insertNote(repositories, { incidentId, body: "Original" })).id;
  await storeMedia(teacher, { incidentId });
  await sendRecords(teacher, parent);
});

afterEach(() => jest.restoreAllMocks());

const getIncident = (device) => device.repositories.incidents.getIncident(incidentId);
const listBodies = async (device) =>
  (await readSnapshot(device)).notes.map(({ body }) => body).sort();

it("records who sent an incident", async () => {
  expect(await getIncident(parent)).toMatchObject({
    individualId: parent.individualId,
    receivedFrom: "Ms Lee",
  });
});

it("applies an edit that comes back without marking the incident as received", async () => {
  await editIncident(parent, incidentId, { severity: 4 });

  await sendRecords(parent, teacher);

  expect(await getIncident(teacher)).toMatchObject({ severity: 4, receivedFrom: null });
});

it("applies a later revision from a device whose clock is behind", async () => {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() - 120_000);
  await editIncident(teacher, incidentId, { severity: 5 });

  await sendRecords(teacher, parent);

  expect((await getIncident(parent)).severity).toBe(5);
});

it("keeps notes and media when a later file omits them", async () => {
  const before = await readSnapshot(parent);

  await restoreFile(
    parent,
    await createExchangeFile(teacher, { hasNotes: false, hasMedia: false }),
  );

  expect(await readSnapshot(parent)).toEqual(before);
});

describe("an incident edited on both devices", () => {
  beforeEach(async () => {
    await editIncident(parent, incidentId, { severity: 2 });
    await editIncident(teacher, incidentId, { severity: 5 });
  });

  it.each([
    ["local", 2],
    ["incoming", 5],
  ] as const)("takes the %s version on request", async (side, expectedSeverity) => {
    await sendRecords(teacher, parent, { side });

    expect((await getIncident(parent)).severity).toBe(expectedSeverity);
  });

  it("is not asked about again on either device", async () => {
    await sendRecords(teacher, parent, { side: "local" });

    expect((await sendRecords(teacher, parent)).conflicts).toEqual([]);
    expect((await sendRecords(parent, teacher)).conflicts).toEqual([]);
    expect((await getIncident(teacher)).severity).toBe(2);
  });

  it("is no conflict when the edits are equal", async () => {
    await editIncident(parent, incidentId, { severity: 5 });

    expect((await sendRecords(teacher, parent)).conflicts).toEqual([]);
  });

  it("invalidates the decision when it is edited again after the preview", async () => {
    const request = await previewFile(parent, await createExchangeFile(teacher), {
      side: "incoming",
    });
    await editIncident(parent, incidentId, { severity: 1 });

    await expect(mergeBackup(parent, request)).rejects.toMatchObject({ code: "previewOutdated" });

    expect((await getIncident(parent)).severity).toBe(1);
  });
});

it("does not bring back an individual who is deleted after the preview", async () => {
  const request = await previewFile(parent, await createExchangeFile(teacher));
  await parent.repositories.individuals.deleteIndividual(parent.individualId);

  await expect(mergeBackup(parent, request)).rejects.toMatchObject({ code: "previewOutdated" });
});

describe("a note edited on both devices", () => {
  beforeEach(async () => {
    await editNote(parent, noteId, "At home");
    await editNote(teacher, noteId, "At school");
  });

  it("keeps both texts on the incident", async () => {
    await sendRecords(teacher, parent);

    const notes = await parent.repositories.notes.listIncidentNotes(incidentId);
    expect(notes.map(({ body }) => body).sort()).toEqual(["At home", "At school"]);
  });

  it("keeps each text once when the two files cross", async () => {
    const parentFile = await createExchangeFile(parent);
    await sendRecords(teacher, parent);
    await restoreFile(teacher, parentFile);

    await sendRecords(teacher, parent);
    await sendRecords(parent, teacher);

    expect(await listBodies(parent)).toEqual(["At home", "At school"]);
    expect(await listBodies(teacher)).toEqual(["At home", "At school"]);
  });
});

describe("an incident deleted on this device", () => {
  beforeEach(() => parent.repositories.incidents.deleteIncident(incidentId));

  it("stays deleted with its note and media", async () => {
    await editIncident(teacher, incidentId, { severity: 5 });

    const { deletedRecords } = await sendRecords(teacher, parent);

    expect(deletedRecords).toMatchObject([{ table: "incidents" }]);
    expect(await readSnapshot(parent)).toMatchObject({ incidents: [], notes: [], media: [] });
  });

  it("returns with its note and media on request", async () => {
    await sendRecords(teacher, parent, { shouldRestoreDeleted: true });

    const { notes, media } = await readSnapshot(parent);
    expect([...notes, ...media]).toMatchObject([{ incidentId }, { incidentId }]);
    expect(readDocuments(parent)[media[0].fileUri]).toBe("pixels");
  });

  it("turns a note that was added to it elsewhere into a general note", async () => {
    await insertNote(teacher.repositories, { incidentId, body: "Added later" });

    await sendRecords(teacher, parent);

    expect((await readSnapshot(parent)).notes).toMatchObject([
      { body: "Added later", incidentId: null },
    ]);
  });
});

describe("an incident moved to another individual on this device", () => {
  let otherId;

  beforeEach(async () => {
    otherId = (await insertIndividual(teacher.repositories, { name: "Theo" })).id;
    await editIncident(teacher, incidentId, { individualId: otherId });
  });

  it("stays with that individual when the older version comes back", async () => {
    await sendRecords(parent, teacher);

    const { incidents, notes, media } = await readSnapshot(teacher);
    const ownerIds = [...incidents, ...notes, ...media].map((row) => row.individualId);
    expect(ownerIds).toEqual([otherId, otherId, otherId]);
  });

  it("keeps the other caregiver's text and media out of that individual's records", async () => {
    await editNote(parent, noteId, "Maya’s diagnosis");
    await insertNote(parent.repositories, { incidentId, body: "Maya’s evening" });
    await storeMedia(parent, { incidentId }, "Maya’s face");

    await sendRecords(parent, teacher);

    const { notes, media } = await readSnapshot(teacher);
    const isOthers = (row) => row.individualId === otherId;
    expect(notes.filter(isOthers)).toMatchObject([{ body: "Original" }]);
    expect([notes.length, media.length, media.filter(isOthers).length]).toEqual([3, 2, 1]);
  });

  it("moves on the other device when that individual is sent", async () => {
    const file = await createExchangeFile(teacher, { individualId: otherId });

    await restoreFile(parent, file, { isSameIndividual: false });

    const { incidents, notes, media } = await readSnapshot(parent);
    const ownerIds = [...incidents, ...notes, ...media].map((row) => row.individualId);
    expect(ownerIds).toEqual([otherId, otherId, otherId]);
  });
});
