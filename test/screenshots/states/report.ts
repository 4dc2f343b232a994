import type { Page } from "@playwright/test";

import {
  addIndividual,
  clickButtons,
  openIndividual,
  selectDateRange,
  setDeviceSwitches,
  suspendDatabase,
} from "../../e2e/support";
import { LONG_NAME, type ScreenState } from "../screenState";

async function openReport(page: Page, name = "Maya") {
  await openIndividual(page, name);
  await clickButtons(page, "More options", "PDF report");
  await page.getByRole("heading", { name: /^[\d,]+ incidents$/ }).waitFor();
}

async function openAllTimeReport(page: Page) {
  await openReport(page);
  await selectDateRange(page, "All time");
}

export const screenStates: ScreenState[] = [
  { name: "default", scenario: "sample", navigateToState: (page) => openReport(page) },
  {
    name: "earlier-intervention",
    scenario: "sample",
    async navigateToState(page) {
      await openReport(page, "Theo");
      await page.getByText("Include this change").waitFor();
    },
  },
  {
    name: "empty-long-name",
    scenario: "empty",
    async navigateToState(page) {
      await addIndividual(page, LONG_NAME);
      await openReport(page, LONG_NAME);
    },
  },
  {
    name: "other-name-warning",
    scenario: "sample",
    async navigateToState(page) {
      // A sample note mentions this name.
      await addIndividual(page, "Okafor");
      await openAllTimeReport(page);
      await page.getByRole("switch", { name: "Notes" }).click();
      await clickButtons(page, "Share PDF");
      await page.getByText("This mentions someone else").waitFor();
    },
  },
  {
    name: "in-progress",
    scenario: "sample",
    async navigateToState(page) {
      await openReport(page);
      await suspendDatabase(page);
      await clickButtons(page, "Share PDF");
      await page.getByRole("progressbar", { name: "Preparing the report" }).waitFor();
    },
  },
  {
    name: "storage-full",
    scenario: "sample",
    async navigateToState(page) {
      await openReport(page);
      await setDeviceSwitches(page, { isDiskFull: true });
      await clickButtons(page, "Share PDF");
      await page.getByText(/out of space/).waitFor();
    },
  },
  {
    name: "too-many-incidents",
    scenario: "large",
    incidentCount: 10_001,
    async navigateToState(page) {
      await openAllTimeReport(page);
      await page.getByText("Too many incidents to list").waitFor();
    },
  },
];
