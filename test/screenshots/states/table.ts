import type { Page } from "@playwright/test";

import { clickButtons, openIndividual } from "../../e2e/support";
import { LONG_NAME, type ScreenState } from "../screenState";

async function openTable(page: Page) {
  await openIndividual(page, "Maya", "Table");
  await page.getByTestId("table-row").first().waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "populated", scenario: "sample", reach: openTable },
  {
    name: "empty-long-name",
    scenario: "empty",
    async reach(page) {
      await clickButtons(page, "Add a person");
      await page.getByLabel("Name").fill(LONG_NAME);
      await clickButtons(page, "Save");
      await openIndividual(page, LONG_NAME, "Table");
      await page.getByText("No incidents yet").waitFor();
    },
  },
  {
    name: "sorted",
    scenario: "sample",
    async reach(page) {
      await openTable(page);
      await page.getByRole("button", { name: /^Date range/ }).click();
      await page.getByRole("radio", { name: "All time" }).click();
      await page.getByRole("button", { name: "Sort by precipitators" }).click();
    },
  },
  {
    name: "needs-details",
    scenario: "sample",
    async reach(page) {
      await openTable(page);
      await page.getByRole("button", { name: /^Date range/ }).click();
      await page.getByRole("radio", { name: "Last 6 months" }).click();
      await page.getByRole("checkbox", { name: "Needs details" }).click();
    },
  },
  {
    name: "severity-filter",
    scenario: "sample",
    async reach(page) {
      await openTable(page);
      await page.getByRole("button", { name: "Severity", exact: true }).click();
      await page.getByRole("checkbox", { name: "Severity 3" }).click();
      await page.getByRole("checkbox", { name: "Severity 4" }).click();
    },
  },
  {
    name: "category-filter",
    scenario: "sample",
    async reach(page) {
      await openTable(page);
      await page.getByRole("button", { name: "More filters" }).click();
      await page.getByRole("checkbox", { name: "Crying" }).click();
    },
  },
  {
    name: "no-results",
    scenario: "sample",
    async reach(page) {
      await openTable(page);
      await page.getByRole("checkbox", { name: "Needs details" }).click();
      await page.getByRole("button", { name: "More filters" }).click();
      await page.getByRole("checkbox", { name: "Crying" }).click();
      await page.getByRole("button", { name: "Show 0 incidents" }).click();
      await page.getByText("No incidents match").waitFor();
    },
  },
];
