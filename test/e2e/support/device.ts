import type { Page } from "@playwright/test";

import type { LifecycleState } from "@/types/adapters/system";

import type { DeviceSwitches } from "../../../dev/simulator/previewOptions";

/** Includes the scheduled reminders and the composed mail. */
export function getDeviceState(page: Page) {
  return page.evaluate(() => window.previewControls.getDeviceState());
}

export function setDeviceSwitches(page: Page, switches: Partial<DeviceSwitches>) {
  return page.evaluate((changes) => window.previewControls.updateDeviceState(changes), switches);
}

export function setLifecycleState(page: Page, lifecycleState: LifecycleState) {
  return page.evaluate((state) => window.previewControls.setLifecycleState(state), lifecycleState);
}

export function triggerLogAction(page: Page) {
  return page.evaluate(() => window.previewControls.triggerLogAction());
}

export function tapReminder(page: Page, reminderId: string, deliveredAt = Date.now()) {
  return page.evaluate((tap) => window.previewControls.tapReminder(tap), {
    reminderId,
    deliveredAt,
  });
}

/** Drops every later message to the SQLite worker, so each new statement stays pending. */
export function suspendDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

/** Makes every later message to the SQLite worker throw, so each new statement rejects. */
export function disconnectDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("The SQLite worker is disconnected");
    };
  });
}
