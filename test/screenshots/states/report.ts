import type { Page } from "@playwright/test";

import { addIndividual, clickButtons, openIndividual, setDeviceSwitches } from "../../e2e/support";
import { LONG_NAME, type ScreenState } from "../screenState";

async function openReport(page: Page, name = "Maya") {
  await openIndividual(page, name);
  await clickButtons(page, "More options", "PDF report");
  await page.getByRole("heading", { name: /^[\d,]+ incidents$/ }).waitFor();
}

async function openAllTimeReport(page: Page) {
  await openReport(page);
  await clickButtons(page, /^Date range/);
  await page.getByRole("radio", { name: "All time" }).click();
}

export const screenStates: ScreenState[] = [
  { name: "default", scenario: "sample", reach: (page) => openReport(page) },
  {
    name: "empty-long-name",
    scenario: "empty",
    async reach(page) {
      await addIndividual(page, LONG_NAME);
      await openReport(page, LONG_NAME);
    },
  },
  {
    name: "other-name-warning",
    scenario: "sample",
    async reach(page) {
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
    async reach(page) {
      await openReport(page);
      // The SQLite worker receives no further query, so the report stays pending.
      await page.evaluate(() => {
        Worker.prototype.postMessage = () => undefined;
      });
      await clickButtons(page, "Share PDF");
      await page.getByRole("progressbar", { name: "Preparing the report" }).waitFor();
    },
  },
  {
    name: "storage-full",
    scenario: "sample",
    async reach(page) {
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
    async reach(page) {
      await openAllTimeReport(page);
      await page.getByText("Too many incidents to list").waitFor();
    },
  },
];
