import type { Page } from "@playwright/test";

import { clickButtons, setDeviceSwitches } from "../../e2e/support";
import { suspendArchiveOperations } from "../backupFiles";
import type { ScreenState } from "../screenState";

async function openBackup(page: Page) {
  await clickButtons(page, "Back up now");
  await page.getByText(/\d+ files, /).waitFor();
}

async function submitBackup(page: Page, confirmation = "correct horse") {
  await openBackup(page);
  await page.getByLabel("Password", { exact: true }).fill("correct horse");
  await page.getByLabel("Type it again").fill(confirmation);
  await clickButtons(page, "Choose where to save");
}

async function openExchange(page: Page) {
  await clickButtons(page, /^Open Maya/, "More options", "Send to another caregiver");
  await page.getByLabel("Your name").fill("Ms Lee");
  await page.getByRole("switch", { name: "Protect with a password" }).click();
}

export const screenStates: ScreenState[] = [
  { name: "form", scenario: "sample", navigateToState: openBackup },
  {
    name: "password-mismatch",
    scenario: "sample",
    async navigateToState(page) {
      await submitBackup(page, "correct house");
      await page.getByText("The two passwords are different.").waitFor();
    },
  },
  {
    name: "progress",
    scenario: "sample",
    async navigateToState(page) {
      await suspendArchiveOperations(page);
      await submitBackup(page);
      await page.getByText("72%").waitFor();
    },
  },
  {
    name: "leave",
    scenario: "sample",
    async navigateToState(page) {
      await suspendArchiveOperations(page);
      await submitBackup(page);
      await page.getByText("72%").waitFor();
      await clickButtons(page, "Back");
    },
  },
  {
    name: "storage-full",
    scenario: "sample",
    async navigateToState(page) {
      await setDeviceSwitches(page, { isDiskFull: true });
      await submitBackup(page);
      await page.getByText("Not enough space").waitFor();
    },
  },
  {
    name: "saved",
    scenario: "sample",
    async navigateToState(page) {
      await submitBackup(page);
      await page.getByText("Backup saved").waitFor();
    },
  },
  { name: "exchange-form", scenario: "sample", navigateToState: openExchange },
  {
    name: "exchange-shared",
    scenario: "sample",
    async navigateToState(page) {
      await openExchange(page);
      await clickButtons(page, "Send file");
      await page.getByText("What they do next").waitFor();
    },
  },
];
