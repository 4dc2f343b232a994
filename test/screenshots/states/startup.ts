import type { Page } from "@playwright/test";

import { clickButtons } from "../../e2e/support";
import { buildIndividual } from "../../fixtures/builders";
import { chooseBackupFile } from "../backupFiles";
import type { ScreenState } from "../screenState";

const waitForRetry = (page: Page) => page.getByRole("button", { name: "Retry" }).waitFor();

export const screenStates: ScreenState[] = [
  { name: "failed", scenario: "empty", databaseFailure: "generic", navigateToState: waitForRetry },
  { name: "corrupt", scenario: "empty", databaseFailure: "corrupt", navigateToState: waitForRetry },
  {
    name: "newer-version",
    scenario: "empty",
    databaseFailure: "newerVersion",
    navigateToState: waitForRetry,
  },
  {
    name: "recovery-preview",
    scenario: "empty",
    databaseFailure: "corrupt",
    async navigateToState(page) {
      await clickButtons(page, "Restore a backup");
      await chooseBackupFile(page, { individuals: [buildIndividual({ name: "Maya" })] });
      await page.getByText("What will happen").waitFor();
    },
  },
];
