import { INCIDENT_HEADERS } from "@/lib/csv/exportFormat";
import { commitImport, undoImport } from "@/lib/csv/import/commitImport";

import { ALL_DATES, exportRecords, importText, planText } from "./support";
import { createFakeDevice } from "../../fakes/device";
import {
  findCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
  insertMedia,
} from "../../fixtures";

const HEADER = "Child,Date,Severity,Behaviour";
const OWN_EXPORT = `${INCIDENT_HEADERS}\nMaya,2026-06-03,15:20,5,3,Library,Crying,,,,,high,,Ritalin (LA) (10 mg (half)) at 08:00; Iron,Tired`;

let device;
let repositories;

beforeEach(async () => {
  device = await createFakeDevice();
  repositories = device.repositories;
});

/** Undo leaves tombstones, which carry the deletion to other caregivers' phones. */
async function dumpTables() {
  const selectRows = (sql) => device.sqlDriver.executeStatement(sql, []);
  const tables = await selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('tombstones', 'purge_requests')",
  );
  return Promise.all(tables.map(({ name }) => selectRows(`SELECT * FROM ${name}`)));
}

describe("categories", () => {
  it("lists each new label once and no stored one", async () => {
    const plan = await planText(
      device,
      `${HEADER}\nMaya,2026-06-03,Mild,Spitting; CRYING.\nMaya,2026-06-04,Mild,spitting`,
    );

    expect(plan.newLabels).toMatchObject([{ kind: "behaviour", label: "Spitting", rowCount: 2 }]);
  });

  it("keeps a declined label in the note", async () => {
    const plan = await planText(device, `${HEADER}\nMaya,2026-06-03,Mild,Spitting`);

    await commitImport(device, { ...plan, newLabels: [] });

    expect(await exportRecords(repositories)).toMatchObject([
      { behaviours: "", "note excerpt": "Behaviour: Spitting" },
    ]);
  });

  it("limits the new labels of a free-text column", async () => {
    const lines = Array.from({ length: 45 }, (_, index) => `Maya,2026-06-03,Mild,Label ${index}`);

    expect(await planText(device, [HEADER, ...lines].join("\n"))).toMatchObject({
      overflowLabelCount: 5,
    });
  });

  it("uses an archived category without restoring it", async () => {
    const { id } = await findCategory(repositories, "Crying");
    await repositories.categories.setArchived(id, true);

    const { incidents } = await importText(device, OWN_EXPORT);

    expect(incidents).toMatchObject([{ behaviourIds: [id] }]);
    expect(await repositories.categories.getCategory(id)).toMatchObject({ archived: true });
  });
});

describe("daily logs", () => {
  it("creates a log from an export's gluten, casein and medications", async () => {
    const { individuals } = await importText(device, OWN_EXPORT);

    expect(await repositories.dailyLogs.listDailyLogs(individuals[0].id, ALL_DATES)).toMatchObject([
      {
        gluten: "high",
        casein: "unknown",
        medicationDoses: [
          { name: "Ritalin (LA)", dose: "10 mg (half)", time: "08:00" },
          { name: "Iron", dose: "", time: null },
        ],
      },
    ]);
  });

  it("reports a stored log and leaves it unchanged", async () => {
    const { id: individualId } = await insertIndividual(repositories, { name: "Maya" });
    const dailyLog = await insertDailyLog(repositories, {
      individualId,
      date: "2026-06-03",
      gluten: "none",
    });
    const plan = await planText(device, OWN_EXPORT);

    await commitImport(device, plan);

    expect(plan.keptDailyLogCount).toBe(1);
    expect(await repositories.dailyLogs.listDailyLogs(individualId, ALL_DATES)).toEqual([dailyLog]);
  });
});

it("stores a row without a time as time unknown", async () => {
  const { incidents } = await importText(device, `${HEADER}\nMaya,2026-06-03,Mild,`);

  expect(await repositories.incidents.getIncident(incidents[0].id)).toMatchObject({
    localDate: "2026-06-03",
    isTimeKnown: false,
  });
});

it("plans nothing for a skipped name", async () => {
  const plan = await planText(device, OWN_EXPORT, {
    nameTargets: new Map([["maya", { type: "skipped" }]]),
  });

  expect(plan).toMatchObject({ newRows: [], newLabels: [], newDailyLogs: [], excludedRowCount: 1 });
});

describe("atomicity", () => {
  it("writes nothing, whichever statement fails", async () => {
    const plan = await planText(device, OWN_EXPORT);
    const expectedTables = await dumpTables();
    const { executeStatement } = device.sqlDriver;
    const spy = jest.spyOn(device.sqlDriver, "executeStatement");
    const records = await commitImport(device, plan);
    const statementCount = spy.mock.calls.length;
    await undoImport(device, records);

    for (let failureIndex = 0; failureIndex < statementCount; failureIndex += 1) {
      let callIndex = 0;
      spy.mockImplementation((...parameters) =>
        callIndex++ === failureIndex
          ? Promise.reject(new Error("database or disk is full"))
          : executeStatement(...parameters),
      );

      await expect(commitImport(device, plan)).rejects.toMatchObject({ code: "storageFull" });
      expect(await dumpTables()).toEqual(expectedTables);
    }
  });

  it("writes nothing when aborted midway", async () => {
    const plan = await planText(device, OWN_EXPORT);
    const expectedTables = await dumpTables();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.8 && controller.abort();

    await expect(
      commitImport(device, plan, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: "cancelled" });
    expect(await dumpTables()).toEqual(expectedTables);
  });
});

describe("undoImport", () => {
  it("restores every table", async () => {
    await insertIncident(repositories);
    const expectedTables = await dumpTables();

    await undoImport(device, await importText(device, OWN_EXPORT));

    expect(await dumpTables()).toEqual(expectedTables);
  });

  it("keeps an imported individual and category that a later incident uses", async () => {
    const records = await importText(device, OWN_EXPORT);
    await insertIncident(repositories, {
      individualId: records.individuals[0].id,
      locationId: records.categories[0].id,
      date: "2026-06-09",
    });

    await undoImport(device, records);

    expect(await exportRecords(repositories)).toMatchObject([
      { individual: "Maya", date: "2026-06-09", location: "Library" },
    ]);
  });

  it("keeps an imported daily log that was edited", async () => {
    const records = await importText(device, OWN_EXPORT);
    const { individualId, date } = records.dailyLogs[0];
    await repositories.dailyLogs.saveDailyLog(individualId, date, { sleep: "poor" });

    await undoImport(device, records);

    expect(await repositories.dailyLogs.getDailyLog(individualId, date)).toMatchObject({
      sleep: "poor",
    });
  });

  it("deletes the file of a photo that was added to an imported incident", async () => {
    const { fileSystem } = device.adapters;
    const records = await importText(device, OWN_EXPORT);
    const { fileUri } = await insertMedia(repositories, { incidentId: records.incidents[0].id });
    fileSystem.writeFile(fileSystem.resolveDocumentUri(fileUri), "photo");

    await undoImport(device, records);

    expect(fileSystem.listDocumentPaths()).toEqual([]);
  });
});
