import type { Page } from "@playwright/test";

import { clickButtons } from "./app";
import { chooseFiles } from "./systemDialogs";
import { SCHOOL_SHEET } from "../../fixtures/schoolSheet";

export async function openImport(page: Page) {
  await clickButtons(page, "Settings", "Import a spreadsheet");
}

export async function openCsvFile(page: Page, content: string | Buffer) {
  await openImport(page);
  await chooseFiles(page.getByRole("button", { name: "Choose a CSV file" }), {
    name: "Willow Class ABC log.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}

const SCHOOL_SHEET_STEPS = {
  async individuals(page: Page) {
    await openCsvFile(page, SCHOOL_SHEET);
    await page.getByText("Who is this about?").waitFor();
  },
  async columns(page: Page) {
    await clickButtons(page, "Add the rest as new", "Continue");
    await page.getByText("Check the columns").waitFor();
  },
  async questions(page: Page) {
    await clickButtons(page, "Continue");
    await page.getByText("Match the severities").waitFor();
  },
  async preview(page: Page) {
    for (const [index, severityName] of ["Mild", "Intense", "Unsafe"].entries()) {
      await clickButtons(page, `“${index + 1}”, Choose`);
      await page.getByRole("radio", { name: severityName }).click();
    }
    await clickButtons(page, "Continue");
    await page.getByText("Ready to import").waitFor();
  },
  async result(page: Page) {
    await clickButtons(page, "Import 5 incidents");
    await page.getByText("5 incidents imported").waitFor();
  },
};

/** From the home screen, imports `SCHOOL_SHEET` as far as `lastStep`. */
export async function importSchoolSheet(page: Page, lastStep: keyof typeof SCHOOL_SHEET_STEPS) {
  for (const [stepName, reachStep] of Object.entries(SCHOOL_SHEET_STEPS)) {
    await reachStep(page);
    if (stepName === lastStep) {
      return;
    }
  }
}
