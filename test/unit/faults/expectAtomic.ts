import { openRepositories } from "@/database/openRepositories";

import { listIntegrityErrors, readDeviceState } from "./deviceState";
import { createFaultInjector, type Fault, FAULT_KINDS } from "./faultInjector";
import { createStorage, restartServices } from "./storage";
import type { FakeDevice } from "../../fakes/device";

/** Creates the initial state on `device` and returns the operation under test. */
type SetUp = (device: FakeDevice) => Promise<() => Promise<unknown>>;

async function replayOperation(setUp: SetUp, restart: typeof restartServices, fault?: Fault) {
  const storage = createStorage();
  const { runOperation, sqlDriver, adapters } = createFaultInjector(storage);
  const repositories = await openRepositories(sqlDriver);
  const result = await runOperation(await setUp({ sqlDriver, adapters, repositories }), fault);
  await restart(storage);
  const state = await readDeviceState(storage);
  const integrityErrors = await listIntegrityErrors(storage);
  await storage.sqlDriver.closeConnection();
  return { ...result, state, integrityErrors };
}

/**
 * Replays an operation with each kind of fault at each of its steps, followed by `restart`. A
 * rejection must leave the initial state, a success the final state, and a kill either of them.
 */
export async function expectAtomic(setUp: SetUp, restart = restartServices) {
  const before = await replayOperation(setUp, restart, { kind: "process kill", stepIndex: 0 });
  const after = await replayOperation(setUp, restart);
  expect(after.state).not.toBe(before.state);
  expect(after.integrityErrors).toEqual([]);

  for (const [stepIndex, stepName] of after.stepNames.entries()) {
    for (const kind of FAULT_KINDS) {
      const fault = { kind, stepIndex };
      const { outcome, state, integrityErrors } = await replayOperation(setUp, restart, fault);
      const isCommitted = outcome === "killed" ? state === after.state : outcome === "succeeded";
      try {
        expect(integrityErrors).toEqual([]);
        expect(state).toBe(isCommitted ? after.state : before.state);
      } catch (error) {
        throw new Error(`Operation ${outcome} after a ${kind} at ${stepName}\n${error.message}`);
      }
    }
  }
}
