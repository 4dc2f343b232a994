import { showStartupStatus } from "./startupStatus";

const LOCK_NAME = "ebbnote-preview";
// After a reload, the previous document can hold the lock briefly.
const MESSAGE_DELAY_MS = 1000;

/** Resolves once no other tab runs the app. SQLite locks its file for one tab at a time. */
export function acquireTabLock(): Promise<void> {
  const timeoutId = setTimeout(
    () => showStartupStatus("Ebbnote is open in another tab. Close that tab to carry on here."),
    MESSAGE_DELAY_MS,
  );
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(timeoutId);
      resolve();
      // The lock is held while this promise is pending, which is until the document unloads.
      return new Promise(() => {});
    });
  });
}
