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

export const screenStates: ScreenState[] = [
  {
    name: "loading",
    scenario: "sample",
    async navigateToState(page) {
      await openTabAfterFault(page, "Stats", suspendDatabase);
      await page.getByRole("progressbar").locator("div").first().waitFor();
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
