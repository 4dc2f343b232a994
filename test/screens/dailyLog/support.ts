import type { FakeDevice } from "../../fakes/device";
import { launchApp } from "../../support/app";
import { openIndividual } from "../../support/interactions";

export const WRITE_DELAY_MS = 1000;

export async function openDailyLog(device: FakeDevice) {
  await launchApp(device);
  await openIndividual("Maya", "Daily log");
}

/** Runs `onCommit` before each transaction commits. */
function interceptCommits({ sqlDriver }: FakeDevice, onCommit: () => Promise<unknown>) {
  const { executeScript } = sqlDriver;
  sqlDriver.executeScript = async (sql) => {
    if (sql === "COMMIT") {
      await onCommit();
    }
    return executeScript(sql);
  };
}

export function delayWrites(device: FakeDevice) {
  interceptCommits(device, () => new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS)));
}

export function failWrites(device: FakeDevice) {
  interceptCommits(device, () => Promise.reject(new Error("database or disk is full")));
}
