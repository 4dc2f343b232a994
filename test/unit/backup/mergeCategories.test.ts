import { findCategory, insertCategory, insertIncident, insertIndividual } from "../../fixtures";
import { createCaregiverDevice, sendRecords } from "../../fixtures/backup";

let parent;
let teacher;

beforeEach(async () => {
  parent = await createCaregiverDevice("Mum");
  teacher = await createCaregiverDevice("Ms Lee");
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

  it("does not revert a rename that the other device could not apply", async () => {
    await insertCategory(parent.repositories, { kind: "location", label: "Sports hall" });
    await renameCategory(teacher, "Gym", "Sports hall");
    await sendRecords(teacher, parent);
    await parent.repositories.categories.setArchived(incident.locationId, true);

    await sendRecords(parent, teacher, { side: "local" });

    expect((await getLocation(teacher, incident)).label).toBe("Sports hall");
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
