import { clickButtons, suspendDatabase } from "../../e2e/support";
import { importSchoolSheet, openCsvFile, openImport } from "../../e2e/support/csvImport";
import { LONG_NAME, type ScreenState } from "../screenState";

const EXPORT_HEADER = "individual,date,severity,behaviours,precipitators,mitigators\n";

function createStepState(name, lastStep, { buttonName, viewportHeight } = {}): ScreenState {
  return {
    name,
    scenario: "sample",
    viewportHeight,
    async navigateToState(page) {
      await importSchoolSheet(page, lastStep);
      if (buttonName) {
        await clickButtons(page, buttonName);
        await page.getByRole("dialog").waitFor();
      }
    },
  };
}

function createFileState(name, content, expectedText): ScreenState {
  return {
    name,
    scenario: "sample",
    async navigateToState(page) {
      await openCsvFile(page, content);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const screenStates: ScreenState[] = [
  { name: "start", scenario: "empty", navigateToState: openImport },
  createFileState("workbook", "PK\x03\x04", "This isn’t a CSV file"),
  createFileState("no-names", "Date,Severity\n2026-06-03,Mild", "The file has no names"),
  createFileState(
    "long-name",
    `Child,Date\n${LONG_NAME},2026-06-03\nMaya,2026-06-03\n,2026-06-03`,
    LONG_NAME,
  ),
  createFileState("nothing-new", `${EXPORT_HEADER}Maya,3 June,2`, "Nothing new to import"),
  createStepState("names", "individuals"),
  createStepState("name-sheet", "individuals", { buttonName: /^Ava Lin/ }),
  createStepState("columns", "columns", { viewportHeight: 1100 }),
  createStepState("column-sheet", "columns", { buttonName: /^Staff/ }),
  createStepState("questions", "questions", { viewportHeight: 1100 }),
  createStepState("severity-sheet", "questions", { buttonName: /^“3”/ }),
  createStepState("preview", "preview", { viewportHeight: 1900 }),
  createStepState("result", "result"),
  createStepState("undo", "result", { buttonName: "Undo import" }),
  {
    name: "unanswered",
    scenario: "sample",
    viewportHeight: 1100,
    async navigateToState(page) {
      await openCsvFile(page, "Child,Date,Time,Duration\nMaya,2026-06-03,2:15,1:05");
      for (const title of ["Who is this about?", "Check the columns", "Check what it means"]) {
        await page.getByText(title).waitFor();
        await clickButtons(page, "Continue");
      }
    },
  },
  {
    name: "importing",
    scenario: "empty",
    async navigateToState(page) {
      await importSchoolSheet(page, "preview");
      await suspendDatabase(page);
      await clickButtons(page, "Import 5 incidents");
      await page.getByRole("progressbar").waitFor();
    },
  },
];
