import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { openRepositories } from "@/database/openRepositories";
import { SETTINGS_KEY } from "@/lib/settings/settingsStorage";
import type { Settings } from "@/types/settings";
import type { SqlDriver } from "@/types/sql";

import { resetStores } from "./storeRegistry";
import type { FakeDevice } from "../fakes/device";
import { createFakeViews } from "../fakes/views";

/** Screen tests start on Wednesday 10 June 2026 at 15:20 in London. */
export const TODAY = "2026-06-10";
const NOW = `${TODAY}T15:20:00+01:00`;

// React flushes updates when an act scope exits, so each dependent query needs its own scope.
const FLUSH_ROUND_COUNT = 6;
const FLUSH_INTERVAL_MS = 10;

let processId = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
});

/** Statements of a killed process never run, so unmount effects cannot save anything. */
function createProcessDriver(sqlDriver: SqlDriver): SqlDriver {
  const ownerId = processId;
  const runIfAlive = (execute) => (ownerId === processId ? execute() : new Promise(() => {}));
  return {
    executeScript: (sql) => runIfAlive(() => sqlDriver.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      runIfAlive(() => sqlDriver.executeStatement(sql, parameters)),
    closeConnection: async () => undefined,
  };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending writes, queries and renders finish. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await advanceTime(FLUSH_INTERVAL_MS);
  }
}

/** Renders the real root component on `device`. */
export async function launchApp(device: FakeDevice, settings?: Partial<Settings>) {
  if (settings) {
    await device.adapters.keyValue.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }
  resetStores();
  const adapters = { ...device.adapters, views: createFakeViews(device.adapters.fileSystem) };
  const driver = createProcessDriver(device.sqlDriver);
  render(<App services={{ adapters, openRepositories: () => openRepositories(driver) }} />);
  await flushUpdates();
}

/** Simulates a process kill followed by a launch. */
export async function restartApp(device: FakeDevice) {
  processId += 1;
  screen.unmount();
  await launchApp(device);
}
