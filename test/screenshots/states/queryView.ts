import type { Page } from "@playwright/test";

import { disconnectDatabase, openIndividual, suspendDatabase } from "../../e2e/support";
import type { ScreenState } from "../screenState";

async function openTabAfterFault(
  page: Page,
  tabName: string,
  injectFault: (page: Page) => Promise<void>,
) {
  await openIndividual(page, "Maya");
  await page
    .getByTestId(/^calendar-day-/)
    .first()
    .waitFor();
  await injectFault(page);
  await page.getByRole("tab", { name: tabName }).click();
}

function waitForSkeleton(page: Page) {
  return page.getByRole("progressbar").locator("div").first().waitFor();
}

export const screenStates: ScreenState[] = [
  {
    name: "loading",
    scenario: "sample",
    async navigateToState(page) {
      await openTabAfterFault(page, "Stats", suspendDatabase);
      await waitForSkeleton(page);
    },
  },
  {
    name: "loading-cards",
    scenario: "sample",
    async navigateToState(page) {
      await openIndividual(page, "Maya", "Stats");
      await page.getByText(/came before/).waitFor();
      await suspendDatabase(page);
      await page.getByRole("radio", { name: "Patterns" }).click();
      await waitForSkeleton(page);
    },
  },
  {
    name: "read-error",
    scenario: "sample",
    async navigateToState(page) {
      await openTabAfterFault(page, "Notes", disconnectDatabase);
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
];
