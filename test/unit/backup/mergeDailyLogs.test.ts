import { buildMedicationDose } from "../../fixtures";
import { createCaregiverDevice, readSnapshot, sendRecords } from "../../fixtures/backup";

const DATE = "2026-06-10";

let parent;
let teacher;

beforeEach(async () => {
  parent = await createCaregiverDevice("Mum");
  teacher = await createCaregiverDevice("Ms Lee");
});

const saveLog = ({ repositories, individualId }, changes) =>
  repositories.dailyLogs.saveDailyLog(individualId, DATE, changes);
const saveDoses = (device, ...doses) =>
  saveLog(device, { medicationDoses: doses.map((dose) => buildMedicationDose(dose)) });
const listLogs = async (device) => (await readSnapshot(device)).dailyLogs;
const listDoses = async (device) => (await listLogs(device))[0].medicationDoses;

it("combines the logs of one date when their known values agree", async () => {
  const { id } = await saveLog(parent, { gluten: "some", sleep: "poor" });
  await saveLog(teacher, { gluten: "some", casein: "none" });

  await sendRecords(teacher, parent);

  expect(await listLogs(parent)).toMatchObject([
    { id, gluten: "some", casein: "none", sleep: "poor" },
  ]);
});

it("applies a later edit to a log that has a different ID", async () => {
  await saveLog(parent, { sleep: "poor" });
  const { id } = await saveLog(teacher, { gluten: "some" });
  await sendRecords(teacher, parent);
  await saveLog(parent, { gluten: "high" });

  await sendRecords(parent, teacher);

  expect(await listLogs(teacher)).toMatchObject([{ id, gluten: "high", sleep: "poor" }]);
});

it("lets a decision affect only the values that disagree", async () => {
  await saveLog(parent, { gluten: "none" });
  await saveLog(teacher, { gluten: "high", casein: "some" });

  await sendRecords(teacher, parent, { side: "local" });

  expect(await listLogs(parent)).toMatchObject([{ gluten: "none", casein: "some" }]);
});

describe.each([
  ["gluten", "some", "high"],
  ["casein", "none", "some"],
  ["sleep", "poor", "good"],
])("%s that one caregiver cleared", (factor, value, correctedValue) => {
  beforeEach(async () => {
    await saveLog(parent, { [factor]: value });
    await sendRecords(parent, teacher);
    await saveLog(parent, { [factor]: "unknown" });
  });

  it("conflicts with a concurrent edit of another field", async () => {
    await saveDoses(teacher, { name: "Iron" });

    const { conflicts } = await sendRecords(teacher, parent, { side: "local" });

    expect(conflicts).toMatchObject([
      { local: { record: { [factor]: "unknown" } }, incoming: { record: { [factor]: value } } },
    ]);
  });

  it("conflicts with a concurrent correction", async () => {
    await saveLog(teacher, { [factor]: correctedValue });

    const { conflicts } = await sendRecords(teacher, parent, { side: "local" });

    expect(conflicts).toHaveLength(1);
  });

  it("is cleared on the other device when its user agrees", async () => {
    await saveDoses(teacher, { name: "Iron" });

    await sendRecords(parent, teacher, { side: "incoming" });

    expect(await listLogs(teacher)).toMatchObject([
      { [factor]: "unknown", medicationDoses: [{ name: "Iron" }] },
    ]);
  });
});

it("combines the values that two caregivers added to a shared log", async () => {
  await saveLog(parent, { sleep: "poor" });
  await sendRecords(parent, teacher);
  await saveLog(parent, { gluten: "some" });
  await saveLog(teacher, { casein: "none" });

  await sendRecords(teacher, parent);

  expect(await listLogs(parent)).toMatchObject([{ gluten: "some", casein: "none", sleep: "poor" }]);
});

it("does not restore a cleared value whose revision is unrecorded", async () => {
  await saveLog(parent, { gluten: "some" });
  await sendRecords(parent, teacher);
  await saveLog(parent, { gluten: "unknown" });
  await teacher.sqlDriver.executeScript("UPDATE daily_logs SET factor_revision_ids = NULL");
  await saveLog(teacher, { sleep: "poor" });

  await sendRecords(teacher, parent, { side: "local" });

  expect(await listLogs(parent)).toMatchObject([{ gluten: "unknown", sleep: "poor" }]);
});

it("combines added values whose revisions are unrecorded", async () => {
  await saveLog(parent, { sleep: "poor" });
  await sendRecords(parent, teacher);
  await saveLog(parent, { gluten: "some" });
  await saveLog(teacher, { casein: "none" });
  for (const { sqlDriver } of [parent, teacher]) {
    await sqlDriver.executeScript("UPDATE daily_logs SET factor_revision_ids = NULL");
  }

  await sendRecords(teacher, parent, { side: "local" });

  expect(await listLogs(parent)).toMatchObject([{ gluten: "some", casein: "none" }]);
});

it("lists a dose that both caregivers entered once", async () => {
  await saveDoses(parent, { name: "Ritalin", dose: "10 mg", time: "08:00" });
  await saveDoses(
    teacher,
    { name: "ritalin", dose: "10MG", time: "08:00" },
    { name: "Ritalin", dose: "10 mg", time: "12:00" },
  );

  await sendRecords(teacher, parent);

  expect(await listDoses(parent)).toMatchObject([{ time: "08:00" }, { time: "12:00" }]);
});

it("keeps a dose that one caregiver entered twice", async () => {
  await saveDoses(parent, { time: null });
  await saveDoses(teacher, { time: null }, { time: null });

  await sendRecords(teacher, parent);

  expect(await listDoses(parent)).toHaveLength(2);
});

it("asks about different amounts of a medication at the same time", async () => {
  await saveDoses(parent, { dose: "2 mg", time: "19:30" });
  await saveDoses(teacher, { dose: "3 mg", time: "19:30" });

  await sendRecords(teacher, parent, { side: "incoming" });

  expect(await listDoses(parent)).toMatchObject([{ dose: "3 mg" }]);
});

it("does not double a dose whose time was corrected", async () => {
  const { medicationDoses } = await saveDoses(parent, { time: "19:30" });
  await sendRecords(parent, teacher);
  await saveDoses(parent, { ...medicationDoses[0], time: "20:00" });
  await saveLog(teacher, { gluten: "none" });

  await sendRecords(teacher, parent, { side: "local" });

  expect(await listDoses(parent)).toMatchObject([{ time: "20:00" }]);
});

describe("a dose that one caregiver removed while the other edited the log", () => {
  beforeEach(async () => {
    await saveDoses(parent, { name: "Ritalin" });
    await sendRecords(parent, teacher);
    await saveDoses(parent);
    await saveLog(teacher, { gluten: "none" });
  });

  it("is a conflict on the device that removed it", async () => {
    const { conflicts } = await sendRecords(teacher, parent, { side: "local" });

    expect(conflicts).toMatchObject([
      {
        local: { record: { medicationDoses: [] } },
        incoming: { record: { medicationDoses: [{ name: "Ritalin" }] } },
      },
    ]);
  });

  it("is removed from the other device when its user agrees", async () => {
    await sendRecords(parent, teacher, { side: "incoming" });

    expect(await listLogs(teacher)).toMatchObject([{ gluten: "none", medicationDoses: [] }]);
  });
});

it("does not restore a removed dose that both caregivers had entered", async () => {
  await saveDoses(parent, { name: "Ritalin" });
  await saveDoses(teacher, { name: "Ritalin" });
  await sendRecords(teacher, parent);
  await saveDoses(parent);
  await saveLog(teacher, { gluten: "none" });

  await sendRecords(teacher, parent, { side: "local" });

  expect(await listDoses(parent)).toEqual([]);
});

it("combines the doses that two caregivers added to a shared log", async () => {
  await saveLog(parent, { sleep: "poor" });
  await sendRecords(parent, teacher);
  await saveDoses(parent, { name: "Iron" });
  await saveDoses(teacher, { name: "Ritalin" });

  await sendRecords(teacher, parent);

  expect(await listDoses(parent)).toMatchObject([{ name: "Iron" }, { name: "Ritalin" }]);
});

describe("a deleted log that comes back under another ID", () => {
  beforeEach(async () => {
    const { id } = await saveLog(parent, { sleep: "poor" });
    await saveLog(teacher, { gluten: "some" });
    await sendRecords(parent, teacher);
    await parent.repositories.dailyLogs.deleteDailyLog(id);
  });

  it("stays deleted", async () => {
    await sendRecords(teacher, parent);

    expect(await listLogs(parent)).toEqual([]);
  });

  it("is not offered again once it is restored", async () => {
    await sendRecords(teacher, parent, { shouldRestoreDeleted: true });

    const { deletedRecords } = await sendRecords(teacher, parent);

    expect(deletedRecords).toEqual([]);
    expect(await listLogs(parent)).toHaveLength(1);
  });
});
