import type { Page } from "@playwright/test";

import { clickButtons } from "../../e2e/support";
import type { ScreenState } from "../screenState";

const PAGE_TITLES = {
  logging: /^Logging an incident/,
  severity: /^The severity scale/,
  categories: /^The six kinds/,
  calendar: /^The calendar/,
};

async function searchHelp(page: Page, searchText: string) {
  await clickButtons(page, "Help");
  await page.getByLabel("Search help").fill(searchText);
}

export const screenStates: ScreenState[] = [
  { name: "index", scenario: "empty", navigateToState: (page) => clickButtons(page, "Help") },
  { name: "search", scenario: "empty", navigateToState: (page) => searchHelp(page, "sleep") },
  {
    name: "no-results",
    scenario: "empty",
    navigateToState: (page) => searchHelp(page, "xylophone"),
  },
  {
    name: "opened-result",
    scenario: "empty",
    async navigateToState(page) {
      await searchHelp(page, "gluten");
      await clickButtons(page, /^Gluten and casein days/);
    },
  },
  ...Object.entries(PAGE_TITLES).map(([name, title]): ScreenState => ({
    name: `page-${name}`,
    scenario: "empty",
    viewportHeight: 1300,
    navigateToState: (page) => clickButtons(page, "Help", title),
  })),
];
