import { assert, asyncProperty, scheduler, shuffledSubarray } from "fast-check";

import { openRepositories } from "@/database/openRepositories";

import { SEED } from "./support";
import { buildIncident, buildMedia, buildMedicationDose, insertIndividual } from "../../fixtures";
import { readDeviceState } from "../faults/deviceState";
import { insertIncidentWithAttachments } from "../faults/records";
import { createStorage } from "../faults/storage";

/** Writes to the same records. Some reject, depending on the writes that precede them. */
const WRITES = {
  editIncident: ({ incidents }, { incident, note }) =>
    incidents.saveIncident({ ...incident, severity: 5 }, { notes: [{ ...note, body: "First" }] }),
  moveIncident: ({ incidents }, { incident, otherIndividual }) =>
    incidents.saveIncident({ ...incident, individualId: otherIndividual.id }),
  deleteIncident: ({ incidents }, { incident }) => incidents.deleteIncident(incident.id),
  editNote: ({ notes }, { note }) => notes.saveNote({ ...note, body: "Second" }),
  deleteMedia: (repositories, { media }) => repositories.media.deleteMedia(media.id),
  removeCategory: ({ categories }, { incident }) =>
    categories.removeCategory(incident.behaviourIds[0]),
  saveSleep: ({ dailyLogs }, { incident }) =>
    dailyLogs.saveDailyLog(incident.individualId, incident.localDate, { sleep: "poor" }),
  saveDose: ({ dailyLogs }, { incident, medicationDoses }) =>
    dailyLogs.saveDailyLog(incident.individualId, incident.localDate, { medicationDoses }),
  startTimer: ({ timers }, { incident }) => timers.startTimer(incident),
  violateForeignKey: ({ records }, { invalidRecordSet }) => records.writeRecords(invalidRecordSet),
};

/** Returns the state that `runWrites` produces from the same initial records. */
async function readStateAfter(writeNames: string[], runWrites) {
  const storage = createStorage();
  const sqlDriver = { ...storage.sqlDriver };
  const repositories = await openRepositories(sqlDriver);
  const attachments = await insertIncidentWithAttachments({ ...storage, repositories });
  const { individualId, incidentId } = attachments;
  const records = {
    ...attachments,
    incident: await repositories.incidents.getIncident(incidentId),
    otherIndividual: await insertIndividual(repositories),
    medicationDoses: [buildMedicationDose()],
    invalidRecordSet: { incidents: [buildIncident({ individualId })], media: [buildMedia()] },
  };
  const writes = writeNames.map((name) => () => WRITES[name](repositories, records));
  await runWrites(writes, sqlDriver);
  return readDeviceState(storage).finally(storage.sqlDriver.closeConnection);
}

it("gives overlapping writes the result of running them one after another", () => {
  const namesArbitrary = shuffledSubarray(Object.keys(WRITES), { minLength: 2 });

  const property = asyncProperty(namesArbitrary, scheduler(), async (writeNames, taskScheduler) => {
    const expectedState = await readStateAfter(writeNames, async (writes) => {
      for (const startWrite of writes) {
        await Promise.allSettled([startWrite()]);
      }
    });

    const state = await readStateAfter(writeNames, (writes, sqlDriver) => {
      // Pending driver calls complete in a generated order, as native calls can.
      sqlDriver.executeScript = taskScheduler.scheduleFunction(sqlDriver.executeScript);
      sqlDriver.executeStatement = taskScheduler.scheduleFunction(sqlDriver.executeStatement);
      return taskScheduler.waitFor(Promise.allSettled(writes.map((startWrite) => startWrite())));
    });

    expect(state).toBe(expectedState);
  });

  return assert(property, { seed: SEED, numRuns: 25 });
});
