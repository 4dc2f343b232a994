import { previewServices } from "../previewServices";
import { lifecycleEvents, logActionEvents, reminderTapEvents } from "./deviceEvents";
import { getDeviceState, updateDeviceState } from "./deviceState";

/** Exposed on the app's window, where the panel and browser tests call it. */
export const previewControls = {
  adapters: previewServices.adapters,
  getDeviceState,
  updateDeviceState,
  setLifecycleState: lifecycleEvents.emitEvent,
  triggerLogAction: logActionEvents.emitEvent,
  tapReminder: reminderTapEvents.emitEvent,
};

declare global {
  interface Window {
    previewControls: typeof previewControls;
  }
}
