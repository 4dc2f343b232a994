import { runTask } from "@/lib/batches";
import type { ColumnValue } from "@/lib/csv/import/columnValues";
import { listFileNames, type NameTargets, suggestNameTargets } from "@/lib/csv/import/nameTargets";
import { type ImportPlan, planImport } from "@/lib/csv/import/planImport";
import { readPickedFile } from "@/lib/csv/import/readPickedFile";
import { getSuggestedScale } from "@/lib/csv/import/severityQuestions";
import { surveyTable, type TableSurvey } from "@/lib/csv/import/surveyTable";
import type { CsvTable, FileErrorReason, ParseOptions } from "@/lib/csv/import/types";
import { scaleProgress } from "@/lib/scaleProgress";
import type { PickedFile } from "@/types/adapters/files";
import type { ProgressOptions } from "@/types/progress";
import type { ImportRecords } from "@/types/repositories/csvImport";
import type { Services } from "@/types/services";
import type { Region } from "@/types/settings";

interface FileNames {
  /** The column that `names` were read from; -1 for none. */
  nameColumnIndex: number;
  names: ColumnValue[];
  nameTargets: NameTargets;
}

/** The open file and the user's choices so far. */
interface ImportDraft extends FileNames {
  fileName: string;
  table: CsvTable;
  parseOptions: ParseOptions;
}

export type ImportStep =
  | { name: "file"; errorReason?: FileErrorReason }
  | ({ name: "individuals" } & ImportDraft)
  | ({ name: "columns" } & ImportDraft)
  | ({ name: "questions"; survey: TableSurvey } & ImportDraft)
  | ({ name: "preview"; survey: TableSurvey; plan: ImportPlan } & ImportDraft)
  | { name: "result"; records: ImportRecords };

export type StepOf<Name extends ImportStep["name"]> = Extract<ImportStep, { name: Name }>;

export const FILE_STEP: ImportStep = { name: "file" };
export const NUMBERED_STEPS = ["individuals", "columns", "questions", "preview"] as const;

async function matchNames({ repositories }: Services, table: CsvTable): Promise<FileNames> {
  const names = listFileNames(table);
  const individuals = await repositories.individuals.listIndividuals();
  return {
    nameColumnIndex: table.fields.indexOf("individual"),
    names,
    nameTargets: suggestNameTargets(names, individuals, table.isOwnExport),
  };
}

async function prepareQuestions(
  draft: ImportDraft,
  options: ProgressOptions,
): Promise<StepOf<"questions">> {
  const survey = await runTask(surveyTable(draft.table, draft.parseOptions.region), options);
  const suggestions = {
    dateOrder: survey.dateOrder,
    severityScale: getSuggestedScale(survey.questions),
  };
  return {
    ...draft,
    name: "questions",
    survey,
    parseOptions: { ...suggestions, ...draft.parseOptions },
  };
}

async function preparePreview(
  { repositories }: Services,
  step: StepOf<"questions">,
  options: ProgressOptions,
): Promise<ImportStep> {
  return { ...step, name: "preview", plan: await planImport(repositories, step, options) };
}

/** Ebbnote's own export goes straight to the preview, unless something in it is ambiguous. */
export async function openFile(
  services: Services,
  file: PickedFile,
  region: Region,
  options: ProgressOptions,
): Promise<ImportStep> {
  const table = await readPickedFile(
    services.adapters.fileSystem,
    file,
    scaleProgress(options, 0, 0.4),
  );
  if (typeof table === "string") {
    return { name: "file", errorReason: table };
  }
  const draft = {
    fileName: file.name,
    table,
    parseOptions: { region },
    ...(await matchNames(services, table)),
  };
  if (!table.isOwnExport || draft.nameTargets.size < draft.names.length) {
    return { ...draft, name: "individuals" };
  }
  const step = await prepareQuestions(draft, scaleProgress(options, 0.4, 0.45));
  return step.survey.questions.some(({ isRequired }) => isRequired)
    ? step
    : preparePreview(services, step, scaleProgress(options, 0.45, 1));
}

export async function advanceStep(
  services: Services,
  step: StepOf<"columns" | "questions">,
  options: ProgressOptions,
): Promise<ImportStep> {
  if (step.name === "questions") {
    return preparePreview(services, step, options);
  }
  if (step.table.fields.indexOf("individual") !== step.nameColumnIndex) {
    return { ...step, ...(await matchNames(services, step.table)), name: "individuals" };
  }
  return prepareQuestions(step, options);
}

/** Null when going back leaves the screen. */
export function getPreviousStep(step: ImportStep): ImportStep | null {
  switch (step.name) {
    case "individuals":
      return FILE_STEP;
    case "columns":
      return { ...step, name: "individuals" };
    case "questions":
      return { ...step, name: "columns" };
    case "preview":
      return { ...step, name: "questions" };
    default:
      return null;
  }
}
