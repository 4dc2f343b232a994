import fc from "fast-check";

import { historyArbitrary, runHistory } from "./simulation";
import { createFakeDevice } from "../../fakes/device";
import {
  createBackupFile,
  editIncident,
  editNote,
  readDocuments,
  readSnapshot,
  restoreFile,
  sendRecords,
} from "../../fixtures/backup";

// Shrinking would replay a history on three databases hundreds of times.
const PARAMETERS = { seed: 20260610, numRuns: 6, endOnFailure: true };

function assertForHistories(checkSimulation) {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const simulation = await runHistory(history);
    await checkSimulation(simulation);
    await Promise.all(simulation.devices.map(({ sqlDriver }) => sqlDriver.closeConnection()));
  });
  return fc.assert(property, PARAMETERS);
}

/** The first device collects every record, then sends them to the others. */
async function synchronizeDevices([firstDevice, ...otherDevices]) {
  const answers = { side: "incoming", shouldRestoreDeleted: true } as const;
  for (const device of otherDevices) {
    await sendRecords(device, firstDevice, answers);
  }
  for (const device of otherDevices) {
    await sendRecords(firstDevice, device, answers);
  }
}

/** The values that do not depend on a device's own IDs. */
async function readContent(device) {
  const { incidents, notes, dailyLogs, media } = await readSnapshot(device);
  return {
    incidents: incidents.map(({ id, durationMin }) => ({ id, durationMin })),
    notes: notes.map(({ id, body }) => ({ id, body })),
    mediaIds: media.map(({ id }) => id),
    dailyLogs: dailyLogs
      .map(({ date, gluten, sleep, medicationDoses }) =>
        [date, gluten, sleep, medicationDoses.map(({ dose }) => dose).sort()].join(),
      )
      .sort(),
  };
}

it("makes a lossless round trip through a backup", () =>
  assertForHistories(async ({ devices }) => {
    for (const device of devices) {
      const newPhone = await createFakeDevice();

      await restoreFile(newPhone, await createBackupFile(device));

      expect(await readSnapshot(newPhone)).toEqual(await readSnapshot(device));
      expect(readDocuments(newPhone)).toEqual(readDocuments(device));
    }
  }));

it("merges a file idempotently", () =>
  assertForHistories(async ({ devices: [device], files }) => {
    for (const file of files) {
      await restoreFile(device, file, { side: "incoming" });
      const before = [await readSnapshot(device), readDocuments(device)];

      const { counts, conflicts } = await restoreFile(device, file);

      expect([counts.new, counts.updated, conflicts]).toEqual([{}, {}, []]);
      expect([await readSnapshot(device), readDocuments(device)]).toEqual(before);
    }
  }));

it("never overwrites a newer edit with an old file", () =>
  assertForHistories(async ({ devices, files }) => {
    const [device] = devices;
    await synchronizeDevices(devices);
    const { incidents, notes, dailyLogs } = await readSnapshot(device);
    await Promise.all([
      ...incidents.map(({ id }) => editIncident(device, id, { durationMin: 600 })),
      ...notes.map(({ id }) => editNote(device, id, "Newest text")),
      ...dailyLogs.map(({ individualId, date }) =>
        device.repositories.dailyLogs.saveDailyLog(individualId, date, { gluten: "some" }),
      ),
    ]);
    const expected = await readContent(device);

    for (const file of files) {
      await restoreFile(device, file, { side: "incoming" });
    }

    expect(await readContent(device)).toEqual(expected);
  }));

it("loses no note text", () =>
  assertForHistories(async ({ devices, liveTexts }) => {
    await synchronizeDevices(devices);

    for (const device of devices) {
      const bodies = (await readSnapshot(device)).notes.map(({ body }) => body);
      expect(bodies).toEqual(expect.arrayContaining([...liveTexts]));
    }
  }));

it("converges on the same records on every device", () =>
  assertForHistories(async ({ devices }) => {
    await synchronizeDevices(devices);

    const [first, second, third] = await Promise.all(devices.map(readContent));
    expect(second).toEqual(first);
    expect(third).toEqual(first);
  }));
