import type { Page } from "@playwright/test";

import { addDays, getToday } from "@/lib/dates/localDate";

import { clickButtons, openIndividual, pickDateTime } from "../../e2e/support";
import type { ScreenState } from "../screenState";

const INTERVENTION_DAYS_AGO = 42;

async function openPastDay(page: Page, daysAgo: number) {
  await openIndividual(page, "Maya");
  await clickButtons(page, /go to a date/);
  await pickDateTime(page, addDays(getToday(), -daysAgo));
}

export const screenStates: ScreenState[] = [
  {
    name: "today",
    scenario: "sample",
    async navigateToState(page) {
      await openIndividual(page, "Maya");
      await page.getByRole("button", { name: /^Daily log/ }).waitFor();
    },
  },
  {
    name: "incidents",
    scenario: "sample",
    async navigateToState(page) {
      await openPastDay(page, 75);
      await page
        .getByRole("radio", { name: /3 incidents/ })
        .first()
        .click();
      await page
        .getByRole("button", { name: /^Severity/ })
        .nth(2)
        .waitFor();
    },
  },
  {
    name: "intervention",
    scenario: "sample",
    async navigateToState(page) {
      await openPastDay(page, INTERVENTION_DAYS_AGO);
      await page.getByText("Started a picture timetable").filter({ visible: true }).waitFor();
    },
  },
  {
    name: "empty",
    scenario: "sample",
    async navigateToState(page) {
      await openPastDay(page, 480);
      await page.getByText("Nothing logged").waitFor();
    },
  },
];
