import type { FakeDevice } from "../../fakes/device";
import { launchApp } from "../../support/app";
import { openIndividual } from "../../support/interactions";
import { injectDelay, injectDiskFull } from "../../support/sqlFaults";

export const WRITE_DELAY_MS = 1000;

export async function openDailyLog(device: FakeDevice) {
  await launchApp(device);
  await openIndividual("Maya", "Daily log");
}

export function delayWrites(device: FakeDevice) {
  injectDelay(device.sqlDriver, /^COMMIT/, WRITE_DELAY_MS);
}

export function failWrites(device: FakeDevice) {
  injectDiskFull(device.sqlDriver, /^COMMIT/);
}
