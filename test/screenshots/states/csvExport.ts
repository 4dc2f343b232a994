import type { Page } from "@playwright/test";

import { clickButtons, selectDateRange } from "../../e2e/support";
import { openCsvFile } from "../../e2e/support/csvImport";
import { LONG_NAME, type ScreenState } from "../screenState";

async function openExport(page: Page) {
  await clickButtons(page, "Settings", "Export CSV");
}

async function selectImportedIndividual(page: Page) {
  await openCsvFile(
    page,
    `individual,date,severity,behaviours,precipitators,mitigators\n${LONG_NAME},2026-06-03,2,,Teased by Theo`,
  );
  await clickButtons(page, "Import 1 incident", "Done", "Export CSV");
  await page.getByRole("radio", { name: LONG_NAME }).click();
}

export const screenStates: ScreenState[] = [
  { name: "empty", scenario: "empty", navigateToState: openExport },
  { name: "unselected", scenario: "sample", navigateToState: openExport },
  {
    name: "selected",
    scenario: "sample",
    async navigateToState(page) {
      await openExport(page);
      await page.getByRole("radio", { name: "Maya" }).click();
    },
  },
  { name: "long-name", scenario: "sample", navigateToState: selectImportedIndividual },
  {
    name: "empty-range",
    scenario: "empty",
    async navigateToState(page) {
      await selectImportedIndividual(page);
      await selectDateRange(page, "Last 7 days");
      await page.getByText("No incidents in this period.").filter({ visible: true }).waitFor();
    },
  },
  {
    name: "other-name",
    scenario: "sample",
    async navigateToState(page) {
      await selectImportedIndividual(page);
      await clickButtons(page, "Export CSV");
      await page.getByRole("dialog").waitFor();
    },
  },
];
