import { createFakeDevice } from "../../fakes/device";
import { findCategory, insertCategory, insertIncident, insertIndividual } from "../../fixtures";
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

async function insertIncidentAt({ repositories, individualId }, label) {
  const locationId = (await findCategory(repositories, label)).id;
  return insertIncident(repositories, { individualId, locationId });
}

async function getLocation({ repositories: { incidents, categories } }, incident) {
  return categories.getCategory((await incidents.getIncident(incident.id)).locationId);
}

async function renameCategory({ repositories }, oldLabel, label) {
  const { id, icon } = await findCategory(repositories, oldLabel);
  await repositories.categories.updateCategory(id, { label, icon });
}

async function editIndividual({ repositories: { individuals }, individualId }, changes) {
  await individuals.saveIndividual({
    ...(await individuals.getIndividual(individualId)),
    ...changes,
  });
}

describe("individuals", () => {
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
    await insertIncidentAt(teacher, "Classroom");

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

    expect(individualMatches).toMatchObject([
      { local: { id: parent.individualId }, candidates: [] },
    ]);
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

  it("asks about birth dates that disagree", async () => {
    await editIndividual(parent, { birthDate: "2019-03-04" });
    await editIndividual(teacher, { birthDate: "2019-04-03" });

    const { conflicts } = await sendRecords(teacher, parent, { side: "local" });

    expect(conflicts).toMatchObject([{ incoming: { record: { birthDate: "2019-04-03" } } }]);
  });
});

describe("categories", () => {
  it("matches by kind and normalized label", async () => {
    const local = await insertCategory(parent.repositories, { kind: "location", label: "Café" });
    await insertCategory(teacher.repositories, { kind: "location", label: "CAFE\u0301" });
    const incident = await insertIncidentAt(teacher, "CAFE\u0301");

    await sendRecords(teacher, parent);

    expect(await getLocation(parent, incident)).toEqual(local);
  });

  it("does not match the same label of another kind", async () => {
    const location = await insertCategory(teacher.repositories, { kind: "location", label: "Gym" });
    await insertCategory(parent.repositories, { kind: "mitigator", label: "Gym" });
    const incident = await insertIncidentAt(teacher, "Gym");

    await sendRecords(teacher, parent);

    expect((await getLocation(parent, incident)).id).toBe(location.id);
  });

  it("recognizes a matched category after it is renamed here", async () => {
    await insertIncidentAt(teacher, "Classroom");
    await sendRecords(teacher, parent);
    await renameCategory(parent, "Classroom", "School");
    const incident = await insertIncidentAt(teacher, "Classroom");

    await sendRecords(teacher, parent);

    expect((await getLocation(parent, incident)).label).toBe("School");
  });

  it("does not rename a category that was matched by label", async () => {
    const incident = await insertIncidentAt(teacher, "Classroom");
    await sendRecords(teacher, parent);
    await renameCategory(parent, "Classroom", "Maya’s class");

    await sendRecords(parent, teacher);

    expect((await getLocation(teacher, incident)).label).toBe("Classroom");
  });

  describe("that were received", () => {
    let incident;

    beforeEach(async () => {
      await insertCategory(teacher.repositories, { kind: "location", label: "Gym" });
      incident = await insertIncidentAt(teacher, "Gym");
      await sendRecords(teacher, parent);
    });

    it("follows the sender's rename", async () => {
      await renameCategory(teacher, "Gym", "Sports hall");

      await sendRecords(teacher, parent);

      expect((await getLocation(parent, incident)).label).toBe("Sports hall");
    });

    it("keeps the label that another individual's incident has", async () => {
      const { id: individualId } = await insertIndividual(teacher.repositories, { name: "Tom" });
      const otherIncident = await insertIncidentAt({ ...teacher, individualId }, "Gym");
      await renameCategory(parent, "Gym", "Maya’s physio");

      await sendRecords(parent, teacher);

      expect((await getLocation(teacher, otherIncident)).label).toBe("Gym");
    });

    it("keeps the label when another local category has the new one", async () => {
      await insertCategory(parent.repositories, { kind: "location", label: "Sports hall" });
      await renameCategory(teacher, "Gym", "Sports hall");

      await sendRecords(teacher, parent);

      expect((await getLocation(parent, incident)).label).toBe("Gym");
    });

    it("archives a deleted category that a new incident needs", async () => {
      await parent.repositories.incidents.deleteIncident(incident.id);
      await parent.repositories.categories.removeCategory(incident.locationId);
      const newIncident = await insertIncidentAt(teacher, "Gym");

      await sendRecords(teacher, parent);

      expect(await getLocation(parent, newIncident)).toMatchObject({
        label: "Gym",
        archived: true,
      });
    });
  });
});
