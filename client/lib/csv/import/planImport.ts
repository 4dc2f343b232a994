import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { type BatchedTask, runTask, visitItems } from "@/lib/batches";
import { createId } from "@/lib/createId";
import { getToday } from "@/lib/dates/localDate";
import { scaleProgress } from "@/lib/scaleProgress";
import { truncateText } from "@/lib/text";
import type { DateRange } from "@/types/dates";
import type { Category, CategoryKind, Individual } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Repositories } from "@/types/repositories";

import { memoizeParser } from "./memoizeParser";
import type { NameTargets } from "./nameTargets";
import { parseTable } from "./parseTable";
import { type DailyLogPlan, planDailyLogs } from "./planDailyLogs";
import { type AssignedRow, removeDuplicates } from "./removeDuplicates";
import type { TableSurvey } from "./surveyTable";
import type { CsvTable, IncidentCsvRow, ParseOptions, RowError } from "./types";
import { createLabelKey } from "../cells/labels";
import { normalizeCell } from "../cells/normalizeCell";
import { readDailyLogs } from "../readDailyLogs";

/** A free-text column would otherwise fill the incident editor with labels that are used once. */
const MAX_NEW_LABELS_PER_KIND = 40;

export interface NewLabel {
  key: string;
  kind: CategoryKind;
  label: string;
  rowCount: number;
}

interface ImportRequest {
  table: CsvTable;
  survey: TableSurvey;
  parseOptions: ParseOptions;
  nameTargets: NameTargets;
}

/** What an import would add. Computing it writes nothing. */
export interface ImportPlan extends DailyLogPlan {
  table: CsvTable;
  newRows: AssignedRow[];
  /** Spans `newRows`. */
  dateRange: DateRange;
  newIndividuals: Pick<Individual, "id" | "name">[];
  /** Most frequent first within each kind. */
  newLabels: NewLabel[];
  /** Labels beyond the limit per kind, which go into the notes. */
  overflowLabelCount: number;
  duplicateCount: number;
  /** Rows of the names that the user chose to skip. */
  excludedRowCount: number;
  errors: RowError[];
}

interface Assignment {
  rows: AssignedRow[];
  individuals: ImportPlan["newIndividuals"];
  /** Every label of `rows` by key, in its first spelling. */
  labels: Map<string, Omit<NewLabel, "rowCount">>;
}

function* assignRows(
  parsedRows: IncidentCsvRow[],
  nameTargets: NameTargets,
): BatchedTask<Assignment> {
  const rows: AssignedRow[] = [];
  const individuals = new Map<string, Pick<Individual, "id" | "name">>();
  const labels: Assignment["labels"] = new Map();
  const getNameKey = memoizeParser(normalizeCell);
  const keyParsers = CATEGORY_KINDS.map((kind) => ({
    kind,
    fieldName: `${kind}Labels` as const,
    getLabelKey: memoizeParser((label) => createLabelKey(kind, label)),
  }));

  yield* visitItems(parsedRows, (row) => {
    const nameKey = getNameKey(row.individualName);
    const target = nameTargets.get(nameKey);
    if (target?.type === "new" && !individuals.has(nameKey)) {
      const name = truncateText(row.individualName.replace(/\n/g, " "), MAX_NAME_LENGTH).trim();
      individuals.set(nameKey, { id: createId(), name });
    }
    const individualId =
      target?.type === "existing" ? target.individualId : individuals.get(nameKey)?.id;
    if (individualId === undefined) {
      return;
    }
    const labelKeys = new Set<string>();
    for (const { kind, fieldName, getLabelKey } of keyParsers) {
      for (const label of row[fieldName]) {
        const key = getLabelKey(label);
        labels.set(key, labels.get(key) ?? { key, kind, label });
        labelKeys.add(key);
      }
    }
    rows.push({ row, individualId, labelKeys: [...labelKeys] });
  });
  return { rows, individuals: [...individuals.values()], labels };
}

function computeDateRange(rows: AssignedRow[]): DateRange {
  const dates = [...new Set(rows.map(({ row }) => row.localDate))].sort();
  return { startDate: dates[0] ?? getToday(), endDate: dates[dates.length - 1] ?? getToday() };
}

/** Most frequent first. */
function* listUnknownLabels(
  rows: AssignedRow[],
  labels: Assignment["labels"],
  categories: Category[],
): BatchedTask<NewLabel[]> {
  const rowCounts = new Map<string, number>();
  yield* visitItems(rows, ({ labelKeys }) => {
    labelKeys.forEach((key) => rowCounts.set(key, (rowCounts.get(key) ?? 0) + 1));
  });
  categories.forEach(({ kind, label }) => rowCounts.delete(createLabelKey(kind, label)));
  return [...labels.values()]
    .map((label) => ({ ...label, rowCount: rowCounts.get(label.key) ?? 0 }))
    .filter(({ rowCount }) => rowCount > 0)
    .sort((first, second) => second.rowCount - first.rowCount);
}

export async function planImport(
  repositories: Repositories,
  { table, survey, parseOptions, nameTargets }: ImportRequest,
  options: ProgressOptions = {},
): Promise<ImportPlan> {
  const { isOwnExport } = table;
  const categories = await repositories.categories.listCategories();
  const parseResult = await runTask(
    parseTable(table, survey, { ...parseOptions, categories }),
    scaleProgress(options, 0, 0.45),
  );
  const { rows, individuals, labels } = await runTask(
    assignRows(parseResult.rows, nameTargets),
    scaleProgress(options, 0.45, 0.55),
  );
  const newRows = await removeDuplicates(
    repositories,
    { rows, dateRange: computeDateRange(rows), isOwnExport },
    scaleProgress(options, 0.55, 0.9),
  );

  const dateRange = computeDateRange(newRows);
  const individualIds = new Set(newRows.map(({ individualId }) => individualId));
  const storedLogs = await readDailyLogs(repositories, [...individualIds], dateRange);
  const dailyLogPlan = await runTask(
    planDailyLogs(newRows, storedLogs),
    scaleProgress(options, 0.9, 0.97),
  );
  const unknownLabels = await runTask(
    listUnknownLabels(newRows, labels, categories),
    scaleProgress(options, 0.97, 1),
  );
  const newLabels = CATEGORY_KINDS.flatMap((kind) =>
    unknownLabels
      .filter((label) => label.kind === kind)
      .slice(0, isOwnExport ? undefined : MAX_NEW_LABELS_PER_KIND),
  );
  return {
    table,
    newRows,
    dateRange,
    newIndividuals: individuals.filter(({ id }) => individualIds.has(id)),
    newLabels,
    overflowLabelCount: unknownLabels.length - newLabels.length,
    ...dailyLogPlan,
    duplicateCount: rows.length - newRows.length,
    excludedRowCount: parseResult.rows.length - rows.length,
    errors: parseResult.errors,
  };
}
