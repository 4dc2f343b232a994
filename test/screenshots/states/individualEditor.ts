import type { Page } from "@playwright/test";

import { clickButtons, suspendDatabase } from "../../e2e/support";
import type { ScreenState } from "../screenState";

async function openContacts(page: Page) {
  await clickButtons(page, "Import from contacts");
  await page.getByLabel("Search contacts").waitFor();
}

async function openMenuItem(page: Page, itemName: string, readyButtonName: string) {
  await clickButtons(page, "Options for Maya", itemName);
  await page.getByRole("button", { name: readyButtonName, exact: true }).waitFor();
}

export const screenStates: ScreenState[] = [
  {
    name: "add-invalid",
    scenario: "empty",
    navigateToState: (page) => clickButtons(page, "Add a person", "Save"),
  },
  {
    name: "edit",
    scenario: "sample",
    navigateToState: (page) => openMenuItem(page, "Edit person", "Save"),
  },
  {
    name: "delete",
    scenario: "sample",
    navigateToState: (page) => openMenuItem(page, "Delete person", "Delete"),
  },
  {
    name: "delete-progress",
    scenario: "sample",
    async navigateToState(page) {
      await openMenuItem(page, "Delete person", "Delete");
      await suspendDatabase(page);
      await clickButtons(page, "Delete");
      await page.getByTestId("progress-spinner").waitFor();
    },
  },
  {
    name: "severity-levels",
    scenario: "sample",
    navigateToState: (page) => openMenuItem(page, "Describe severity levels", "Save"),
  },
  { name: "contacts", scenario: "empty", navigateToState: openContacts },
  {
    name: "contacts-limited",
    scenario: "empty",
    hasLimitedContacts: true,
    navigateToState: openContacts,
  },
  {
    name: "contacts-no-results",
    scenario: "empty",
    async navigateToState(page) {
      await openContacts(page);
      await page.getByLabel("Search contacts").fill("Xyz");
      await page.getByText("No contacts match").waitFor();
    },
  },
  {
    name: "contacts-denied",
    scenario: "empty",
    deniedPermissions: ["contacts"],
    async navigateToState(page) {
      await clickButtons(page, "Import from contacts");
      await page.getByText("Contacts access is off").waitFor();
    },
  },
];
