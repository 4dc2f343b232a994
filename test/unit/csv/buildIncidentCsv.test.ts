import { exportRecords, exportText, readRecords } from "./support";
import {
  buildIncident,
  buildMedicationDose,
  createTestRepositories,
  findCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
  insertNote,
} from "../../fixtures";
import { setTimeZone } from "../../support/timeZone";

let repositories;

beforeEach(async () => {
  repositories = await createTestRepositories();
});

async function exportExcerpt(...bodies) {
  const incident = await insertIncident(repositories);
  for (const [createdAt, body] of bodies.entries()) {
    await insertNote(repositories, { incidentId: incident.id, body, createdAt });
  }
  const [record] = await exportRecords(repositories);
  return record["note excerpt"];
}

it("writes a byte-order mark, the 15 headers and CRLF, and leaves unknown values empty", async () => {
  await insertIncident(repositories, { date: "2026-06-03", time: null, severity: 2 });

  expect(await exportText(repositories)).toBe(
    "\uFEFFindividual,date,time,duration,severity,location,behaviours,precipitators,responses," +
      "mitigators,resolution,gluten,casein,medications,note excerpt\r\n" +
      "Sam,2026-06-03,,,2,,,,,,,,,,",
  );
});

it("writes a duration under a minute as 0", async () => {
  await insertIncident(repositories, { durationMin: 0 });

  expect(await exportRecords(repositories)).toMatchObject([{ duration: "0" }]);
});

it.each([
  ["America/New_York", "2026-07-10", "21:30"],
  ["Australia/Sydney", "2026-06-03", "07:30"],
])("keeps the date and time of an incident saved in %s", async (timeZone, date, time) => {
  setTimeZone(timeZone);
  await insertIncident(repositories, { date, time });
  setTimeZone("Europe/London");

  expect(await exportRecords(repositories)).toMatchObject([{ date, time }]);
});

it("includes both ends of the date range", async () => {
  const { id: individualId } = await insertIndividual(repositories);
  for (const start of [
    "2026-05-31 23:59",
    "2026-06-01 00:00",
    "2026-06-10 23:59",
    "2026-06-11 00:00",
  ]) {
    const [date, time] = start.split(" ");
    await insertIncident(repositories, { individualId, date, time });
  }

  const dateRange = { startDate: "2026-06-01", endDate: "2026-06-10" };

  expect(await exportRecords(repositories, { dateRange })).toMatchObject([
    { date: "2026-06-01" },
    { date: "2026-06-10" },
  ]);
});

it("orders incidents oldest first across batches", async () => {
  const { id: individualId } = await insertIndividual(repositories);
  const incidents = Array.from({ length: 1200 }, (_, index) =>
    buildIncident({ individualId, startAt: Date.UTC(2026, 0, -index, 12) }),
  );
  await repositories.records.writeRecords({ incidents });

  const records = await exportRecords(repositories);

  expect(records.map(({ date }) => date)).toEqual(
    incidents.map(({ localDate }) => localDate).reverse(),
  );
});

it("omits the incidents of other individuals", async () => {
  const { id: individualId } = await insertIndividual(repositories, { name: "Maya" });
  await insertIncident(repositories, { individualId });
  await insertIncident(repositories);

  expect(await exportRecords(repositories, { individualId })).toMatchObject([
    { individual: "Maya" },
  ]);
});

it("keeps quotes, commas and non-ASCII text on one line of 15 fields", async () => {
  const { id: individualId } = await insertIndividual(repositories, { name: "Zoë" });
  const incident = await insertIncident(repositories, { individualId });
  await insertNote(repositories, { incidentId: incident.id, body: 'Said "no", then\r\nleft' });
  await insertDailyLog(repositories, {
    individualId,
    medicationDoses: [buildMedicationDose({ name: "Clonidine", dose: "50 µg" })],
  });

  const text = await exportText(repositories);

  const [record] = readRecords(text);
  expect(text.split(/\r\n|\n/)).toHaveLength(2);
  expect(Object.keys(record)).toHaveLength(15);
  expect(record).toMatchObject({
    individual: "Zoë",
    medications: "Clonidine (50 µg)",
    "note excerpt": 'Said "no", then left',
  });
});

it.each(["- refused lunch", "=1+1", "+44 20", "@home", "\n =1+1"])(
  "guards %j against evaluation as a formula",
  async (body) => {
    expect(await exportExcerpt(body)).toBe(`'${body.trim()}`);
  },
);

it("carries the day's gluten, casein and medications", async () => {
  const { individualId } = await insertIncident(repositories);
  await insertDailyLog(repositories, {
    individualId,
    gluten: "none",
    medicationDoses: [
      buildMedicationDose({ name: "Melatonin", dose: "2 mg", time: "19:30" }),
      buildMedicationDose({ name: "Iron; liquid", dose: "" }),
    ],
  });

  expect(await exportRecords(repositories)).toMatchObject([
    { gluten: "none", casein: "", medications: "Melatonin (2 mg) at 19:30; Iron, liquid" },
  ]);
});

it("keeps an archived precipitator after its incident is edited", async () => {
  const { id } = await findCategory(repositories, "Transition");
  const incident = await insertIncident(repositories, { precipitatorIds: [id] });
  await repositories.categories.removeCategory(id);

  await repositories.incidents.saveIncident({ ...incident, severity: 5 });

  expect(await exportRecords(repositories)).toMatchObject([{ precipitators: "Transition" }]);
});

it("joins an incident's notes, oldest first", async () => {
  expect(await exportExcerpt("First.", "Second.")).toBe("First. Second.");
});

it("limits the excerpt to 200 characters", async () => {
  expect(await exportExcerpt("a".repeat(5000))).toHaveLength(200);
});

it("drops an emoji that straddles the end of the excerpt", async () => {
  expect(await exportExcerpt(`${"a".repeat(199)}😀`)).toBe("a".repeat(199));
});
