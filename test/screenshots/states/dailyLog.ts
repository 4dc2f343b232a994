import type { Page } from "@playwright/test";

import { addDays, getToday } from "@/lib/dates/localDate";

import { openIndividual, pickDateTime, setDeviceSwitches } from "../../e2e/support";
import type { ScreenState } from "../screenState";

async function openPastDay(page: Page, daysAgo: number) {
  await openIndividual(page, "Maya", "Daily log");
  await page.getByRole("button", { name: /choose a day/ }).click();
  await pickDateTime(page, addDays(getToday(), -daysAgo));
}

async function openLoggedDay(page: Page) {
  await openPastDay(page, 1);
  await page.getByRole("button", { name: "Edit Melatonin" }).waitFor();
}

async function requestDeletion(page: Page) {
  await openLoggedDay(page);
  await page.getByRole("button", { name: "Delete this day’s log" }).click();
}

export const screenStates: ScreenState[] = [
  { name: "populated", scenario: "sample", viewportHeight: 1100, reach: openLoggedDay },
  {
    name: "empty",
    scenario: "sample",
    async reach(page) {
      await openPastDay(page, 480);
      await page.getByRole("button", { name: "No incidents", exact: true }).waitFor();
    },
  },
  {
    name: "saved",
    scenario: "sample",
    viewportHeight: 1100,
    async reach(page) {
      await openLoggedDay(page);
      await page.getByRole("button", { name: "Edit Melatonin" }).click();
      await page.getByRole("button", { name: "Remove this dose" }).click();
      await page.getByTestId("saved-indicator").waitFor();
    },
  },
  {
    name: "save-failed",
    scenario: "sample",
    async reach(page) {
      await openLoggedDay(page);
      await setDeviceSwitches(page, { isDiskFull: true });
      await page.getByRole("radio", { name: "Poor" }).click();
      await page.getByText(/out of space/).waitFor();
    },
  },
  {
    name: "add-dose-invalid",
    scenario: "sample",
    async reach(page) {
      await openLoggedDay(page);
      await page.getByRole("button", { name: "Add a dose" }).click();
      await page.getByRole("button", { name: "Save" }).click();
      await page.getByText(/^Enter the medication/).waitFor();
    },
  },
  {
    name: "edit-dose",
    scenario: "sample",
    async reach(page) {
      await openLoggedDay(page);
      await page.getByRole("button", { name: "Edit Melatonin" }).click();
    },
  },
  { name: "delete-confirmation", scenario: "sample", reach: requestDeletion },
];
