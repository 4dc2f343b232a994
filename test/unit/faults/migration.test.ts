import { createConnection } from "@/database/connection";
import { initializeDatabase, MIGRATIONS } from "@/database/initializeDatabase";

import { readDeviceState } from "./deviceState";
import { expectAtomic } from "./expectAtomic";
import { createFaultInjector, type Fault, FAULT_KINDS } from "./faultInjector";
import { insertIncidentWithAttachments } from "./records";
import { createStorage, restartServices } from "./storage";

async function applyTestMigration(transaction) {
  await transaction.executeScript("ALTER TABLE notes ADD COLUMN title TEXT");
  await transaction.executeScript("UPDATE notes SET title = substr(body, 1, 10)");
}

async function launchTwice(firstLaunchFault?: Fault) {
  const storage = createStorage();
  const injector = createFaultInjector(storage);
  const { stepNames } = await injector.runOperation(
    () => restartServices(injector),
    firstLaunchFault,
  );
  await restartServices(storage);
  // A repeated migration gives the default categories other IDs.
  return { stepNames, state: (await readDeviceState(storage)).replace(/"id":"[^"]+"/g, "") };
}

it.each(FAULT_KINDS)("creates the whole schema after a %s in the first launch", async (kind) => {
  const { stepNames, state: expectedState } = await launchTwice();

  for (const stepIndex of stepNames.keys()) {
    expect((await launchTwice({ kind, stepIndex })).state).toBe(expectedState);
  }
});

it("migrates a database that has records atomically", () => {
  // A restart would retry the migration and hide the state that the fault left.
  const skipRestart = async () => undefined;

  return expectAtomic(async (device) => {
    await insertIncidentWithAttachments(device);
    const connection = createConnection(device.sqlDriver);
    return () => initializeDatabase(connection, [...MIGRATIONS, applyTestMigration]);
  }, skipRestart);
});
