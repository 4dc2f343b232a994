import { createFakeDevice } from "../../fakes/device";
import { insertIncident } from "../../fixtures";
import {
  createBackupFile,
  createCaregiverDevice,
  createExchangeFile,
  readSnapshot,
  restoreFile,
  sendRecords,
  writeDocument,
} from "../../fixtures/backup";

let parent;
let teacher;

beforeEach(async () => {
  parent = await createCaregiverDevice("Mum");
  teacher = await createCaregiverDevice("Ms Lee", "Maya R.");
});

async function editIndividual({ repositories: { individuals }, individualId }, changes) {
  await individuals.saveIndividual({
    ...(await individuals.getIndividual(individualId)),
    ...changes,
  });
}

it("asks whether it is the same individual only at the first exchange", async () => {
  const summaries = [
    await sendRecords(teacher, parent),
    await sendRecords(teacher, parent),
    await sendRecords(parent, teacher),
  ];

  const candidateCounts = summaries.map(
    ({ individualMatches }) => individualMatches[0].candidates.length,
  );

  expect(candidateCounts).toEqual([1, 0, 0]);
});

it("keeps the records apart when the user says that it is someone else", async () => {
  await insertIncident(teacher.repositories, { individualId: teacher.individualId });

  await sendRecords(teacher, parent, { isSameIndividual: false });

  expect((await readSnapshot(parent)).incidents).toMatchObject([
    { individualId: teacher.individualId },
  ]);
});

it("remembers the match after a restore onto a new phone", async () => {
  await sendRecords(teacher, parent);
  const newPhone = await createFakeDevice();
  await restoreFile(newPhone, await createBackupFile(parent));

  const { individualMatches } = await sendRecords(teacher, newPhone);

  expect(individualMatches).toMatchObject([{ local: { id: parent.individualId }, candidates: [] }]);
});

it("forgets the match when the individual is deleted", async () => {
  await sendRecords(teacher, parent);

  await parent.repositories.individuals.deleteIndividual(parent.individualId);

  expect((await readSnapshot(parent)).aliases).toEqual([]);
});

it("keeps the local name, photo and contact while taking a new birth date", async () => {
  const localFields = { name: "Maya", photoUri: "photos/maya.jpg", contactId: "contact-1" };
  await editIndividual(parent, localFields);
  writeDocument(parent, localFields.photoUri, "portrait");
  await sendRecords(parent, teacher);
  await editIndividual(teacher, { birthDate: "2019-03-04" });

  await restoreFile(parent, await createExchangeFile(teacher, { hasMedia: false }));

  expect((await readSnapshot(parent)).individuals).toMatchObject([
    { ...localFields, birthDate: "2019-03-04" },
  ]);
});

it("keeps a new name whose revision reached the sender through a third device", async () => {
  const otherParent = { ...parent, ...(await createFakeDevice()), senderName: "Dad" };
  await sendRecords(parent, otherParent);
  await editIndividual(parent, { name: "Maia" });
  await sendRecords(parent, teacher);
  await sendRecords(teacher, otherParent);
  await editIndividual(otherParent, { birthDate: "2019-03-04" });

  await sendRecords(otherParent, parent);

  expect((await readSnapshot(parent)).individuals).toMatchObject([{ name: "Maia" }]);
});

it("asks about birth dates that disagree", async () => {
  await editIndividual(parent, { birthDate: "2019-03-04" });
  await editIndividual(teacher, { birthDate: "2019-04-03" });

  const { conflicts } = await sendRecords(teacher, parent, { side: "local" });

  expect(conflicts).toMatchObject([{ incoming: { record: { birthDate: "2019-04-03" } } }]);
});
