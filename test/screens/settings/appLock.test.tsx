import { act, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { LONG_TOAST_TIMEOUT_MS } from "@/components/ToastHost";
import { BACKGROUND_RESULT_TIMEOUT_MS } from "@/stores/appLockStore";

import { createFakeDevice } from "../../fakes/device";
import { insertIndividual } from "../../fixtures";
import { advanceTime, flushUpdates, launchApp } from "../../support/app";
import {
  enterText,
  openIndividual,
  pressButton,
  pressByRole,
  setLifecycleState,
} from "../../support/interactions";

let device;
let authenticateUser;

beforeEach(async () => {
  device = await createFakeDevice();
  authenticateUser = device.adapters.authentication.authenticateUser;
  await insertIndividual(device.repositories, { name: "Maya" });
});

const launchWithLock = () => launchApp(device, { appLockOn: true });
const isLocked = () => screen.queryByText("Ebbnote is locked") !== null;

/** Leaves the app, returns and cancels the prompt. */
async function lockApp() {
  authenticateUser.mockResolvedValueOnce("failure");
  await setLifecycleState(device, "background");
  await setLifecycleState(device, "active");
}

/** Keeps the next prompt open until the returned function is called. */
function deferAuthentication() {
  let resolvePrompt;
  authenticateUser.mockReturnValueOnce(new Promise((resolve) => (resolvePrompt = resolve)));
  return (result) => act(async () => resolvePrompt(result));
}

describe("lock screen", () => {
  it("shows no record until the first authentication succeeds", async () => {
    const resolvePrompt = deferAuthentication();
    await launchWithLock();
    expect(screen.queryByText("Maya")).toBeNull();

    await resolvePrompt("success");

    expect(screen.getByText("Maya")).toBeVisible();
  });

  it("covers the startup failure screen", async () => {
    authenticateUser.mockResolvedValue("failure");
    jest.spyOn(device.sqlDriver, "executeStatement").mockRejectedValue(new Error("disk I/O error"));

    await launchWithLock();

    expect(screen.getByRole("button")).toHaveAccessibleName("Unlock");
  });

  it("stays unlocked while the app is only inactive", async () => {
    await launchWithLock();

    await setLifecycleState(device, "inactive");

    expect(isLocked()).toBe(false);
  });

  it("hides an open sheet and keeps the text beneath it", async () => {
    await launchWithLock();
    await openIndividual("Maya", "Notes");
    await pressButton("Add a note");
    await enterText("Note", "School rang.");
    await pressButton("Share note");

    await lockApp();
    expect(screen.getByRole("button")).toHaveAccessibleName("Unlock");
    await pressButton("Unlock");
    await pressButton(/^Send by e-mail/);

    expect(device.adapters.mail.composeMail.mock.lastCall[0].body).toContain("School rang.");
  });

  it("dismisses the keyboard", async () => {
    await launchWithLock();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await lockApp();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("cancels an open time picker", async () => {
    device.adapters.permissions.statuses.notifications = "granted";
    await launchApp(device, { appLockOn: true, reminderOn: true });
    await pressButton("Settings");
    await pressButton(/^Reminder time/);
    const picker = screen.getByTestId("time-picker");

    await lockApp();

    expect(picker).not.toBeOnTheScreen();
  });

  it("keeps a sheet open when Android Back is pressed", async () => {
    await launchWithLock();
    await openIndividual("Maya", "Notes");
    await pressButton("More options");
    await lockApp();

    act(() => device.adapters.backButton.emitPress());
    await pressButton("Unlock");

    expect(screen.getByRole("button", { name: "Edit person" })).toBeOnTheScreen();
  });

  it("opens a tapped reminder beneath the lock", async () => {
    await launchWithLock();
    await lockApp();

    device.adapters.notifications.emitTap({
      reminderId: "weekly_3_19:30",
      deliveredAt: Date.now(),
    });
    await flushUpdates();
    expect(screen.queryByRole("tab", { name: "Daily log" })).toBeNull();
    await pressButton("Unlock");

    expect(screen.getByRole("tab", { name: "Daily log" })).toBeSelected();
  });

  it("opens the app-icon shortcut beneath the lock", async () => {
    await launchWithLock();
    await lockApp();

    act(() => device.adapters.quickActions.emitLogAction());
    await flushUpdates();
    expect(screen.queryByText(/Maya/)).toBeNull();
    await pressButton("Unlock");

    expect(screen.getByText("How hard was it for Maya?")).toBeOnTheScreen();
  });

  it("keeps Undo available until the app is unlocked", async () => {
    await launchWithLock();
    await pressButton("Log now for Maya");
    await pressButton(/^Severity 2/);
    await lockApp();

    await advanceTime(LONG_TOAST_TIMEOUT_MS);
    await pressButton("Unlock");

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  it("turns itself off once the device passcode is removed", async () => {
    authenticateUser.mockResolvedValue("notEnrolled");

    await launchWithLock();

    expect(isLocked()).toBe(false);
    expect(screen.getByText(/^App lock is now off/)).toBeOnTheScreen();
  });
});

describe("a prompt that moves the app to the background", () => {
  async function finishPromptInBackground(result) {
    const resolvePrompt = deferAuthentication();
    await launchWithLock();
    await setLifecycleState(device, "background");
    await resolvePrompt(result);
  }

  it.each([
    ["success", false],
    ["failure", true],
  ])("does not open again after a %s", async (result, expectedIsLocked) => {
    await finishPromptInBackground(result);

    await setLifecycleState(device, "active");

    expect(authenticateUser).toHaveBeenCalledTimes(1);
    expect(isLocked()).toBe(expectedIsLocked);
  });

  it("does not unlock a later return to the app", async () => {
    await finishPromptInBackground("success");
    authenticateUser.mockResolvedValue("failure");

    await advanceTime(BACKGROUND_RESULT_TIMEOUT_MS + 1);
    await setLifecycleState(device, "active");

    expect(isLocked()).toBe(true);
  });
});

describe("setting", () => {
  async function openLockSetting(appLockOn) {
    await launchApp(device, { appLockOn });
    await pressButton("Settings");
    await pressButton(/^App lock/);
  }

  it.each([false, true])("changes from %p after authentication", async (appLockOn) => {
    await openLockSetting(appLockOn);

    await pressByRole("switch", "Lock Ebbnote");

    expect(screen.getByRole("switch", { checked: !appLockOn })).toBeOnTheScreen();
    expect(device.adapters.screen.setContentProtection).toHaveBeenLastCalledWith(!appLockOn);
  });

  it.each([false, true])("stays %p when authentication fails", async (appLockOn) => {
    await openLockSetting(appLockOn);
    authenticateUser.mockResolvedValue("failure");

    await pressByRole("switch", "Lock Ebbnote");

    expect(screen.getByRole("switch", { checked: appLockOn })).toBeOnTheScreen();
  });

  it("locks when the user leaves the app during the prompt to turn it off", async () => {
    await openLockSetting(true);
    const resolvePrompt = deferAuthentication();
    await pressByRole("switch", "Lock Ebbnote");

    await setLifecycleState(device, "background");
    await resolvePrompt("failure");
    await setLifecycleState(device, "active");

    expect(isLocked()).toBe(true);
  });

  it("is unavailable without a device passcode", async () => {
    device.adapters.authentication.isEnrolled.mockResolvedValue(false);

    await openLockSetting(false);

    expect(screen.getByRole("switch")).toBeDisabled();
    expect(screen.getByText("This phone has no passcode")).toBeOnTheScreen();
  });
});
