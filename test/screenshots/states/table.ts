import type { Page } from "@playwright/test";

import { addIndividual, clickButtons, openIndividual, selectDateRange } from "../../e2e/support";
import { setViewportWidth } from "../appearance";
import { LONG_NAME, type ScreenState, VIEWPORT_WIDTHS } from "../screenState";

async function openTable(page: Page) {
  await openIndividual(page, "Maya", "Table");
  await page.getByTestId("table-row").first().waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "populated", scenario: "sample", navigateToState: openTable },
  {
    name: "empty-long-name",
    scenario: "empty",
    async navigateToState(page) {
      await addIndividual(page, LONG_NAME);
      await openIndividual(page, LONG_NAME, "Table");
      await page.getByText("No incidents yet").waitFor();
    },
  },
  {
    name: "sorted",
    scenario: "sample",
    async navigateToState(page) {
      await openTable(page);
      await selectDateRange(page, "All time");
      await clickButtons(page, "Sort by precipitators");
    },
  },
  {
    name: "sort-sheet",
    scenario: "sample",
    async navigateToState(page) {
      await openTable(page);
      await setViewportWidth(page, VIEWPORT_WIDTHS.narrow);
      await clickButtons(page, "Sort by Date");
      await page.getByRole("radio", { name: "Duration" }).waitFor();
    },
  },
  {
    name: "needs-details",
    scenario: "sample",
    async navigateToState(page) {
      await openTable(page);
      await selectDateRange(page, "Last 6 months");
      await page.getByRole("checkbox", { name: "Needs details" }).click();
    },
  },
  {
    name: "severity-filter",
    scenario: "sample",
    async navigateToState(page) {
      await openTable(page);
      await clickButtons(page, "Severity");
      await page.getByRole("checkbox", { name: "Severity 3" }).click();
      await page.getByRole("checkbox", { name: "Severity 4" }).click();
    },
  },
  {
    name: "category-filter",
    scenario: "sample",
    async navigateToState(page) {
      await openTable(page);
      await page.getByRole("button", { name: "More filters" }).click();
      await page.getByRole("checkbox", { name: "Crying" }).click();
    },
  },
  {
    name: "no-results",
    scenario: "sample",
    async navigateToState(page) {
      await openTable(page);
      await page.getByRole("checkbox", { name: "Needs details" }).click();
      await page.getByRole("button", { name: "More filters" }).click();
      await page.getByRole("checkbox", { name: "Crying" }).click();
      await clickButtons(page, "Show 0 incidents");
      await page.getByText("No incidents match").waitFor();
    },
  },
];
