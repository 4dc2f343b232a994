import type { Page } from "@playwright/test";

import { clickButtons } from "../../e2e/support";
import type { ScreenState } from "../screenState";

const LONG_LABEL = "Started leaving for school ten minutes before the bell rings";

function openInterventions(page: Page, name: string, ...buttonNames: (string | RegExp)[]) {
  return clickButtons(page, `Open ${name}`, "More options", "Changes", ...buttonNames);
}

export const screenStates: ScreenState[] = [
  {
    name: "list",
    scenario: "sample",
    viewportHeight: 2000,
    async navigateToState(page) {
      await openInterventions(page, "Maya", "Add a change");
      await page.getByRole("radio", { name: "Other" }).click();
      await page.getByLabel("What changed?").fill(LONG_LABEL);
      await clickButtons(page, "Save");
      await page.getByText("Too soon to compare").waitFor();
    },
  },
  {
    name: "empty",
    scenario: "sample",
    async navigateToState(page) {
      await openInterventions(page, "Theo", /^Edit Iron/, "Delete change", "Delete");
      await page.getByText("No changes yet").waitFor();
    },
  },
  {
    name: "editor-errors",
    scenario: "sample",
    async navigateToState(page) {
      await openInterventions(page, "Maya", "Add a change", "Save");
      await page.getByText("Say what changed.").waitFor();
    },
  },
  {
    name: "delete",
    scenario: "sample",
    navigateToState: (page) => openInterventions(page, "Theo", /^Edit Iron/, "Delete change"),
  },
];
