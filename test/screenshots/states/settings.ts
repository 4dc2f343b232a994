import type { Page } from "@playwright/test";

import { cancelSystemDialog, tapReminder } from "../../e2e/support";
import { enableAppLock, lockApp, openSettings } from "../../e2e/support/settings";
import type { ScreenState } from "../screenState";

const openAppLock = (page: Page) => openSettings(page, "App lock");

export const screenStates: ScreenState[] = [
  { name: "default", scenario: "empty", navigateToState: (page) => openSettings(page) },
  {
    name: "reminder-on",
    scenario: "sample",
    viewportHeight: 980,
    async navigateToState(page) {
      await openSettings(page);
      await page.getByRole("switch").click();
      await page.getByText("Reminder time").waitFor();
    },
  },
  {
    name: "reminder-denied",
    scenario: "empty",
    deniedPermissions: ["notifications"],
    navigateToState: (page) => openSettings(page),
  },
  {
    name: "reminder-tap",
    scenario: "sample",
    async navigateToState(page) {
      await tapReminder(page, "weekly_0_19:30");
      await page.getByText("Whose daily log?").waitFor();
    },
  },
  { name: "region", scenario: "empty", navigateToState: (page) => openSettings(page, "Region") },
  { name: "app-lock-off", scenario: "empty", navigateToState: openAppLock },
  {
    name: "app-lock-on",
    scenario: "empty",
    async navigateToState(page) {
      await enableAppLock(page);
      await openAppLock(page);
    },
  },
  {
    name: "app-lock-unconfirmed",
    scenario: "empty",
    async navigateToState(page) {
      await openAppLock(page);
      await page.getByRole("switch").click();
      await cancelSystemDialog(page);
    },
  },
  {
    name: "app-lock-no-passcode",
    scenario: "empty",
    hasPasscode: false,
    navigateToState: openAppLock,
  },
  {
    name: "locked",
    scenario: "sample",
    async navigateToState(page) {
      await enableAppLock(page);
      await lockApp(page);
    },
  },
];
