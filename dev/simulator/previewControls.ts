import { previewServices } from "../previewServices";
import { lifecycleEvents, logActionEvents, reminderTapEvents } from "./deviceEvents";
import { getDeviceState, updateDeviceState } from "./deviceState";
import { getSqlCounts } from "./sqlCounts";

/** Exposed on the app's window, where the panel, browser tests and the benchmark call it. */
export const previewControls = {
  adapters: previewServices.adapters,
  getDeviceState,
  updateDeviceState,
  getSqlCounts,
  setLifecycleState: lifecycleEvents.emitEvent,
  triggerLogAction: logActionEvents.emitEvent,
  tapReminder: reminderTapEvents.emitEvent,
};

declare global {
  interface Window {
    previewControls: typeof previewControls;
  }
}
