import type { Page } from "@playwright/test";

import { addDays, getToday } from "@/lib/dates/localDate";

import { clickButtons, openIndividual, pickDateTime, setDeviceSwitches } from "../../e2e/support";
import type { ScreenState } from "../screenState";

async function openPastDay(page: Page, daysAgo: number) {
  await openIndividual(page, "Maya", "Daily log");
  await clickButtons(page, /choose a day/);
  await pickDateTime(page, addDays(getToday(), -daysAgo));
}

async function openLoggedDay(page: Page) {
  await openPastDay(page, 1);
  await page.getByRole("button", { name: "Edit Melatonin" }).waitFor();
}

async function requestDeletion(page: Page) {
  await openLoggedDay(page);
  await clickButtons(page, "Delete this day’s log");
}

export const screenStates: ScreenState[] = [
  { name: "populated", scenario: "sample", viewportHeight: 1100, navigateToState: openLoggedDay },
  {
    name: "empty",
    scenario: "sample",
    async navigateToState(page) {
      await openPastDay(page, 480);
      await page.getByRole("button", { name: "No incidents", exact: true }).waitFor();
    },
  },
  {
    name: "saved",
    scenario: "sample",
    viewportHeight: 1100,
    async navigateToState(page) {
      await openLoggedDay(page);
      await page.getByRole("button", { name: "Edit Melatonin" }).click();
      await clickButtons(page, "Remove this dose");
      await page.getByTestId("saved-indicator").waitFor();
    },
  },
  {
    name: "save-failed",
    scenario: "sample",
    async navigateToState(page) {
      await openLoggedDay(page);
      await setDeviceSwitches(page, { isDiskFull: true });
      await page.getByRole("radio", { name: "Poor" }).click();
      await page.getByText(/out of space/).waitFor();
    },
  },
  {
    name: "add-dose-invalid",
    scenario: "sample",
    async navigateToState(page) {
      await openLoggedDay(page);
      await clickButtons(page, "Add a dose", "Save");
      await page.getByText(/^Enter the medication/).waitFor();
    },
  },
  {
    name: "edit-dose",
    scenario: "sample",
    async navigateToState(page) {
      await openLoggedDay(page);
      await page.getByRole("button", { name: "Edit Melatonin" }).click();
    },
  },
  { name: "delete-confirmation", scenario: "sample", navigateToState: requestDeletion },
];
