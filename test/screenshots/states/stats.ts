import type { Page } from "@playwright/test";

import { addIndividual, clickButtons, expect, openIndividual } from "../../e2e/support";
import { LONG_NAME, type ScreenState } from "../screenState";

const FULL_HEIGHT = 8200;
const CARD_LOAD_TIMEOUT_MS = 45_000;

async function openStats(page: Page, rangeName?: string) {
  await openIndividual(page, "Maya", "Stats");
  if (rangeName) {
    await page.getByRole("radio", { name: rangeName, exact: true }).click();
  }
  await page.getByText(/came before/).waitFor();
}

async function waitForAllCards(page: Page) {
  await page.getByRole("button", { name: /^All changes/ }).waitFor();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0, {
    timeout: CARD_LOAD_TIMEOUT_MS,
  });
}

async function openNewIndividual(page: Page, hasIncident: boolean) {
  await addIndividual(page, LONG_NAME);
  if (hasIncident) {
    await clickButtons(page, /^Log now for/, /^Severity 2/);
  }
  await openIndividual(page, LONG_NAME, "Stats");
}

function selectSection(page: Page, name: string) {
  return page.getByRole("radio", { name }).click();
}

async function openFactor(page: Page, name: RegExp) {
  await selectSection(page, "Food and sleep");
  await clickButtons(page, name);
  await page.getByText("How days are compared").waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "top", scenario: "sample", navigateToState: (page) => openStats(page) },
  { name: "six-months", scenario: "sample", navigateToState: (page) => openStats(page, "6 mo") },
  {
    name: "all-cards",
    scenario: "sample",
    viewportHeight: FULL_HEIGHT,
    async navigateToState(page) {
      await openStats(page);
      await waitForAllCards(page);
    },
  },
  {
    name: "five-years",
    scenario: "large",
    viewportHeight: FULL_HEIGHT,
    async navigateToState(page) {
      await openStats(page, "All");
      await page.getByText("Incidents per quarter").waitFor();
      await waitForAllCards(page);
    },
  },
  {
    name: "five-years-by-week",
    scenario: "large",
    incidentCount: 1000,
    async navigateToState(page) {
      await openStats(page, "All");
      await page.getByRole("radio", { name: "Weeks" }).click();
    },
  },
  {
    name: "empty",
    scenario: "empty",
    async navigateToState(page) {
      await openNewIndividual(page, false);
      await page.getByText("No incidents in this period.").waitFor();
    },
  },
  {
    name: "first-incident",
    scenario: "empty",
    viewportHeight: 4000,
    async navigateToState(page) {
      await openNewIndividual(page, true);
      await page.getByText("Note a new medicine").waitFor();
    },
  },
  {
    name: "empty-all-time",
    scenario: "empty",
    async navigateToState(page) {
      await openNewIndividual(page, false);
      await clickButtons(page, "Show all time");
      await page.getByRole("button", { name: "Add the first incident" }).waitFor();
    },
  },
  {
    name: "no-results",
    scenario: "empty",
    async navigateToState(page) {
      await openNewIndividual(page, true);
      await clickButtons(page, "Filter");
      await page.getByRole("checkbox", { name: "Crying" }).click();
      await clickButtons(page, "Close");
      await page.getByText("Clear filters").waitFor();
    },
  },
  {
    name: "precipitator-sheet",
    viewportHeight: 1600,
    scenario: "sample",
    async navigateToState(page) {
      await openStats(page);
      await selectSection(page, "Patterns");
      await clickButtons(page, /^Precipitator,/);
    },
  },
  {
    name: "factor-pattern",
    scenario: "sample",
    async navigateToState(page) {
      await openStats(page);
      await openFactor(page, /^Sleep\./);
    },
  },
  {
    name: "factor-no-pattern",
    scenario: "sample",
    async navigateToState(page) {
      await openStats(page);
      await openFactor(page, /^Gluten\./);
    },
  },
  {
    name: "factor-insufficient-data",
    scenario: "empty",
    async navigateToState(page) {
      await openNewIndividual(page, true);
      await openFactor(page, /^Gluten\./);
    },
  },
];
