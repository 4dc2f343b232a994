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
  { name: "index", scenario: "empty", reach: (page) => clickButtons(page, "Help") },
  { name: "search", scenario: "empty", reach: (page) => searchHelp(page, "sleep") },
  { name: "no-results", scenario: "empty", reach: (page) => searchHelp(page, "xylophone") },
  {
    name: "opened-result",
    scenario: "empty",
    async reach(page) {
      await searchHelp(page, "gluten");
      await clickButtons(page, /^Gluten and casein days/);
    },
  },
  ...Object.entries(PAGE_TITLES).map(([name, title]): ScreenState => ({
    name: `page-${name}`,
    scenario: "empty",
    viewportHeight: 1300,
    reach: (page) => clickButtons(page, "Help", title),
  })),
];
