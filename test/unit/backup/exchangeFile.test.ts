import { shareExchangeFile } from "@/lib/backup/shareExchangeFile";

import {
  findCategory,
  insertCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
  insertIntervention,
  insertNote,
} from "../../fixtures";
import {
  createCaregiverDevice,
  createExchangeFile,
  listTemporaryUris,
  readEntries,
  storeMedia,
  writeDocument,
} from "../../fixtures/backup";
import { buildVideoFile, LOCATION } from "../../fixtures/mediaFiles";

let teacher;
let repositories;
let individualId;

beforeEach(async () => {
  teacher = await createCaregiverDevice("Ms Lee");
  ({ repositories, individualId } = teacher);
  const maya = await repositories.individuals.getIndividual(individualId);
  await repositories.individuals.saveIndividual({
    ...maya,
    contactId: "contact-1",
    photoUri: "photos/maya.jpg",
  });
  writeDocument(teacher, "photos/maya.jpg", "portrait");
  const locationId = (await findCategory(repositories, "Classroom")).id;
  const { id: incidentId } = await insertIncident(repositories, { individualId, locationId });
  await insertNote(repositories, { incidentId, body: "Private note" });
  await storeMedia(teacher, { incidentId });
});

const readContent = async (overrides?) =>
  JSON.stringify(readEntries(await createExchangeFile(teacher, overrides)));

it("contains nothing about another individual", async () => {
  const { id } = await insertIndividual(repositories, { name: "Theo", photoUri: "photos/b.jpg" });
  writeDocument(teacher, "photos/b.jpg", "Theo");
  const location = await insertCategory(repositories, { kind: "location", label: "Theo’s room" });
  const incident = await insertIncident(repositories, {
    individualId: id,
    locationId: location.id,
  });
  await insertNote(repositories, { individualId: id, body: "Theo" });
  await insertDailyLog(repositories, { individualId: id });
  await insertIntervention(repositories, { individualId: id, label: "Theo" });
  await storeMedia(teacher, { individualId: id }, "Theo");
  await repositories.notes.deleteNote((await insertNote(repositories, { individualId: id })).id);

  expect(await readContent()).not.toMatch(
    new RegExp(["Theo", id, incident.id, location.id].join("|")),
  );
});

it("contains only the categories that the individual's incidents use", async () => {
  const entries = Object.entries(readEntries(await createExchangeFile(teacher)));

  const [, json] = entries.find(([name]) => name.startsWith("categories"));

  expect(JSON.parse(json)).toMatchObject([{ label: "Classroom" }]);
});

it("contains no location of a video that was stored with one", async () => {
  const media = await storeMedia(teacher, { individualId, type: "video" });
  writeDocument(teacher, media.fileUri, buildVideoFile());

  expect(await readContent({ hasMedia: true })).not.toContain(LOCATION);
});

it("contains no contact ID and no settings", async () => {
  expect(await readContent()).not.toMatch(/contact-1|reminderTime/);
});

it("omits notes on request", async () => {
  expect(await readContent()).toContain("Private note");
  expect(await readContent({ hasNotes: false })).not.toContain("Private note");
});

it("omits media and the profile photo on request", async () => {
  expect(await readContent()).toContain("portrait");
  expect(await readContent({ hasMedia: false })).not.toMatch(/portrait|pixels|\.jpg/);
});

it("lists the texts of the file for the check for other names", async () => {
  await insertIntervention(repositories, { individualId, label: "Sits with Theo" });

  expect(await repositories.backup.listExchangeTexts(individualId, false)).toEqual([
    "Classroom",
    "Sits with Theo",
  ]);
  expect(await repositories.backup.listExchangeTexts(individualId, true)).toContain("Private note");
});

it("leaves only the shared archive in the temporary directory", async () => {
  await shareExchangeFile(teacher, {
    kind: "exchange",
    individualId,
    senderName: "Ms Lee",
    hasNotes: true,
    hasMedia: true,
  });

  const [sharedUri] = teacher.adapters.sharing.shareFile.mock.lastCall;
  expect(listTemporaryUris(teacher)).toEqual([sharedUri]);
});
