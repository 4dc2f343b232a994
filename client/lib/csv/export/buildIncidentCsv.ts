import { forEachBatch } from "@/lib/batches";
import { listCategoryLabels } from "@/lib/categories/listCategoryLabels";
import { getDailyLogKey } from "@/lib/dailyLogs/getDailyLogKey";
import { getStartTime } from "@/lib/dates/incidentStart";
import { scaleProgress } from "@/lib/scaleProgress";
import type { CategoryKind } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Repositories } from "@/types/repositories";
import type { IncidentWithNoteText } from "@/types/repositories/csvExport";

import { formatLevel, readIndividualNames } from "./exportValues";
import type { CsvExport, ExportScope } from "./types";
import { formatMedications } from "../cells/medications";
import {
  assembleFile,
  createExcerpt,
  type ExportCell,
  INCIDENT_HEADERS,
  joinValues,
  serializeRows,
} from "../exportFormat";
import { readDailyLogs } from "../readDailyLogs";

/** In the order of `INCIDENT_HEADERS`. */
const COLUMN_KINDS: CategoryKind[] = [
  "location",
  "behaviour",
  "precipitator",
  "response",
  "mitigator",
  "resolution",
];

/** One row per incident, oldest first. */
export async function buildIncidentCsv(
  repositories: Repositories,
  scope: ExportScope,
  options: ProgressOptions = {},
): Promise<CsvExport> {
  const names = await readIndividualNames(repositories, scope);
  const dailyLogs = await readDailyLogs(repositories, [...names.keys()], scope.dateRange);
  const categories = await repositories.categories.listCategories();
  const labels = new Map(categories.map(({ id, label }) => [id, label]));
  const medicationCells = new Map(
    [...dailyLogs].map(([key, { medicationDoses }]) => [key, formatMedications(medicationDoses)]),
  );
  const userTexts = new Set<string>();

  function buildRow(incident: IncidentWithNoteText): ExportCell[] {
    const { individualId, localDate: date } = incident;
    const dailyLogKey = getDailyLogKey({ individualId, date });
    const dailyLog = dailyLogs.get(dailyLogKey);
    const categoryCells = COLUMN_KINDS.map((kind) =>
      joinValues(listCategoryLabels(incident, kind, labels)),
    );
    const medications = medicationCells.get(dailyLogKey) ?? "";
    const excerpt = createExcerpt(incident.noteText);
    [...categoryCells, medications, excerpt].forEach((text) => userTexts.add(text));
    return [
      names.get(individualId) ?? null,
      date,
      getStartTime(incident),
      incident.durationMin,
      incident.severity,
      ...categoryCells,
      formatLevel(dailyLog?.gluten),
      formatLevel(dailyLog?.casein),
      medications,
      excerpt,
    ];
  }

  const chunks: string[] = [];
  options.onProgress?.(0.02);
  const incidentIds = await repositories.csvExport.listIncidentIds(scope);
  options.onProgress?.(0.04);
  await forEachBatch(incidentIds, scaleProgress(options, 0.04, 1), async (ids) => {
    const incidents = await repositories.csvExport.listIncidentsById(ids);
    chunks.push(serializeRows(incidents.map(buildRow)));
  });
  return { text: assembleFile(INCIDENT_HEADERS, chunks), userTexts: [...userTexts] };
}
