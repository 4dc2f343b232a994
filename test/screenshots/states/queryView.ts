import type { Page } from "@playwright/test";

import {
  clickButtons,
  disconnectDatabase,
  openIndividual,
  suspendDatabase,
} from "../../e2e/support";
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
      await openTabAfterFault(page, "Table", suspendDatabase);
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
    name: "loading-range",
    scenario: "sample",
    async navigateToState(page) {
      await openIndividual(page, "Maya", "Stats");
      await page.getByText(/came before/).waitFor();
      await suspendDatabase(page);
      await page.getByRole("radio", { name: "All", exact: true }).click();
      await page.getByRole("progressbar").locator("svg").waitFor();
    },
  },
  {
    name: "refresh-error",
    scenario: "sample",
    async navigateToState(page) {
      await clickButtons(page, "Log now for Maya");
      await disconnectDatabase(page);
      await clickButtons(page, /^Severity 4/, "Dismiss", "Close");
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
  ...["Calendar", "Stats"].map((tabName) => ({
    name: `refresh-error-${tabName.toLowerCase()}`,
    scenario: "sample",
    async navigateToState(page: Page) {
      await openIndividual(page, "Maya", tabName);
      await clickButtons(page, "More options", "Edit person");
      await page.getByRole("textbox", { name: "Name" }).fill("Maya B");
      await disconnectDatabase(page);
      await clickButtons(page, "Save", "Dismiss", "Close", "Discard");
      await page.getByRole("button", { name: "Retry" }).first().waitFor();
    },
  })),
  {
    name: "read-error",
    scenario: "sample",
    async navigateToState(page) {
      await openTabAfterFault(page, "Notes", disconnectDatabase);
      await page.getByRole("button", { name: "Retry" }).waitFor();
    },
  },
];
