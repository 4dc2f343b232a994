import { DEFAULT_CATEGORIES } from "@/constants/defaultCategories";

import { clickButtons } from "../../e2e/support";
import { openCategories } from "../../e2e/support/incidentEditor";
import type { ScreenState } from "../screenState";

/** Each state starts from the list of the six kinds. */
const managerStates: ScreenState[] = [
  { name: "kinds", navigateToState: async () => undefined },
  { name: "list", navigateToState: (page) => clickButtons(page, /^Precipitators/) },
  { name: "menu", navigateToState: (page) => clickButtons(page, /^Locations/, "Supermarket") },
  {
    name: "rename",
    navigateToState: (page) => clickButtons(page, /^Locations/, "Supermarket", /^Rename/),
  },
  {
    name: "remove",
    navigateToState: (page) => clickButtons(page, /^Locations/, "Supermarket", "Remove"),
  },
  {
    name: "hidden",
    navigateToState: (page) =>
      clickButtons(page, /^Locations/, "Playground or park", /^Hide/, "Dismiss"),
  },
  {
    name: "empty",
    scenario: "empty",
    async navigateToState(page) {
      await clickButtons(page, /^Locations/);
      for (const [label] of DEFAULT_CATEGORIES.location) {
        await clickButtons(page, label, /^Hide/, "Dismiss");
      }
    },
  },
  {
    name: "add-invalid",
    navigateToState: (page) => clickButtons(page, /^Locations/, "Add a location", "Add"),
  },
  ...Object.entries({ "icon-search": "food", "icon-search-no-results": "meltdown" }).map(
    ([name, searchText]) => ({
      name,
      async navigateToState(page) {
        await clickButtons(page, /^Locations/, "Add a location");
        await page.getByRole("textbox", { name: "Name" }).fill("Canteen");
        await page.getByLabel("Search icons").fill(searchText);
      },
    }),
  ),
];

export const screenStates: ScreenState[] = managerStates.map((state) => ({
  scenario: "sample",
  ...state,
  async navigateToState(page) {
    await openCategories(page);
    await state.navigateToState(page);
  },
}));
