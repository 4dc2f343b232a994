import type { Page } from "@playwright/test";

import { addIndividual, clickButtons, openIndividual } from "../../e2e/support";
import type { ScreenState } from "../screenState";

async function openMissingDetailsList(page: Page) {
  await addIndividual(page, "Sam");
  await clickButtons(page, "Log now for Sam", /^Severity 1/);
  await clickButtons(page, "Log now for Sam", /^Severity 3/, "2 incidents need details");
}

export const screenStates: ScreenState[] = [
  {
    name: "populated",
    scenario: "large",
    incidentCount: 16_000,
    async navigateToState(page) {
      await openIndividual(page, "Maya");
      await clickButtons(page, "Previous month");
      await page.getByRole("radio", { name: /^Today/ }).waitFor({ state: "detached" });
      await page
        .getByRole("radio", { name: /1[1-9] incidents/ })
        .first()
        .click();
      await clickButtons(page, "See all incidents this day");
      await page.getByText(/incidents · /).waitFor();
    },
  },
  {
    name: "needs-details",
    scenario: "empty",
    async navigateToState(page) {
      await openMissingDetailsList(page);
      await page.getByText(/2 incidents · /).waitFor();
    },
  },
  {
    name: "empty",
    scenario: "empty",
    async navigateToState(page) {
      await openMissingDetailsList(page);
      for (const rowName of [/^Severity 1.*Add details$/, /^Severity 3.*Add details$/]) {
        await clickButtons(page, rowName);
        await page.getByRole("checkbox", { name: "Crying" }).click();
        await clickButtons(page, "Save");
      }
      await page.getByText("All filled in").waitFor();
    },
  },
];
