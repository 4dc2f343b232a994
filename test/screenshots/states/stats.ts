import type { Page } from "@playwright/test";

import type { ScreenState } from "../screenState";

const FULL_HEIGHT = 8200;

async function openStats(page: Page, rangeName?: string) {
  await page.getByRole("button", { name: /^Open Maya/ }).click();
  await page.getByRole("tab", { name: "Stats" }).click();
  if (rangeName) {
    await page.getByRole("radio", { name: rangeName, exact: true }).click();
  }
  await page.getByText(/came before/).waitFor();
}

function waitForLastCard(page: Page) {
  return page.getByRole("button", { name: /^All changes/ }).waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "top", scenario: "sample", reach: (page) => openStats(page) },
  { name: "six-months", scenario: "sample", reach: (page) => openStats(page, "6 mo") },
  {
    name: "all-cards",
    scenario: "sample",
    viewportHeight: FULL_HEIGHT,
    async reach(page) {
      await openStats(page);
      await waitForLastCard(page);
    },
  },
  {
    name: "five-years",
    scenario: "large",
    viewportHeight: FULL_HEIGHT,
    async reach(page) {
      await openStats(page, "All");
      await page.getByText("Incidents per quarter").waitFor();
      await waitForLastCard(page);
    },
  },
];
