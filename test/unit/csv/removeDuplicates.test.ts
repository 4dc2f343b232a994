import { exportText, importText, planText } from "./support";
import { createFakeDevice } from "../../fakes/device";
import { findCategory, insertIncident, insertIndividual, insertNote } from "../../fixtures";

const HEADER = "Child,Date,Time,Severity,Behaviour,Notes";
const ROW = "Sam,2026-06-03,15:20,Mild,Crying,Tired";
const SHEET = `${HEADER}\n${ROW}`;

let device;
let repositories;

beforeEach(async () => {
  device = await createFakeDevice();
  repositories = device.repositories;
});

async function countNewRows(text, overrides?) {
  const { newRows, duplicateCount } = await planText(device, text, overrides);
  return { newCount: newRows.length, duplicateCount };
}

describe("a sheet", () => {
  it("keeps two identical incidents in the same minute", async () => {
    expect(await countNewRows(`${SHEET}\n${ROW}`)).toEqual({ newCount: 2, duplicateCount: 0 });
  });

  it("adds nothing the second time", async () => {
    await importText(device, `${SHEET}\n${ROW}`);

    expect(await countNewRows(`${SHEET}\n${ROW}`)).toEqual({ newCount: 0, duplicateCount: 2 });
  });

  it("adds only a row appended since the last import", async () => {
    await importText(device, SHEET);

    expect(await countNewRows(`${SHEET}\n${ROW}`)).toEqual({ newCount: 1, duplicateCount: 1 });
  });

  it("adds nothing after being saved in another date and time format", async () => {
    await importText(device, SHEET);

    const text = SHEET.replace("2026-06-03,15:20", "3 Jun 2026,3:20 pm");

    expect(await countNewRows(text)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it("adds nothing after its incident was edited", async () => {
    const {
      incidents: [incident],
    } = await importText(device, SHEET);
    await repositories.incidents.saveIncident({
      ...incident,
      severity: 5,
      startAt: Date.UTC(2026, 0),
    });

    expect(await countNewRows(SHEET)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it.each([
    ["Sam", "Theo"],
    ["Mild", "Crisis"],
    ["Crying", "Shouting"],
    ["Tired", "Hungry"],
  ])("adds a row in the same minute that differs from %s to %s", async (storedValue, newValue) => {
    await importText(device, SHEET);

    expect(await countNewRows(SHEET.replace(storedValue, newValue))).toEqual({
      newCount: 1,
      duplicateCount: 0,
    });
  });
});

describe("this phone's export", () => {
  let incident;
  let category;
  let note;
  let text;

  beforeEach(async () => {
    category = await findCategory(repositories, "Crying");
    incident = await insertIncident(repositories, { behaviourIds: [category.id] });
    note = await insertNote(repositories, {
      incidentId: incident.id,
      body: "- long\u00A0day\n".repeat(50),
    });
    text = await exportText(repositories);
  });

  it("adds nothing", async () => {
    expect(await countNewRows(text)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it("adds nothing after the incident was edited", async () => {
    await repositories.incidents.saveIncident({ ...incident, severity: 5 });

    expect(await countNewRows(text)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it("adds a row in the same minute with another behaviour", async () => {
    expect(await countNewRows(text.replace("Crying", "Spitting"))).toEqual({
      newCount: 1,
      duplicateCount: 0,
    });
  });

  it("adds nothing after a category was renamed", async () => {
    await repositories.categories.updateCategory(category.id, { ...category, label: "Tears" });

    expect(await countNewRows(text)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it("adds nothing after the note was edited", async () => {
    await repositories.notes.saveNote({ ...note, body: "Rewritten" });

    expect(await countNewRows(text)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it("adds nothing after the note was deleted", async () => {
    await repositories.notes.deleteNote(note.id);

    expect(await countNewRows(text)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it("adds nothing after both a note edit and a category rename", async () => {
    await repositories.notes.saveNote({ ...note, body: "Rewritten" });
    await repositories.categories.updateCategory(category.id, { ...category, label: "Tears" });

    expect(await countNewRows(text)).toEqual({ newCount: 0, duplicateCount: 1 });
  });

  it("adds a row in the same minute whose note differs from an unedited one", async () => {
    expect(await countNewRows(text.replace("long", "short"))).toEqual({
      newCount: 1,
      duplicateCount: 0,
    });
  });

  it("adds nothing when two individuals have the same name", async () => {
    const { id: individualId } = await insertIndividual(repositories, { name: "Sam" });
    const nameTargets = new Map([["sam", { type: "existing", individualId }]]);

    expect(await countNewRows(text, { nameTargets })).toEqual({ newCount: 0, duplicateCount: 1 });
  });
});
