import { getDailyLogKey } from "@/lib/dailyLogs/getDailyLogKey";
import { listDates } from "@/lib/dates/localDate";
import { throwIfAborted } from "@/lib/errors";
import type { ProgressOptions } from "@/types/progress";
import type { Repositories } from "@/types/repositories";

import { formatLevel, readIndividualNames } from "./exportValues";
import type { CsvExport, ExportScope } from "./types";
import { formatMedications } from "../cells/medications";
import {
  assembleFile,
  DAY_HEADERS,
  type ExportCell,
  joinValues,
  serializeRows,
} from "../exportFormat";
import { readDailyLogs } from "../readDailyLogs";

/** One row per individual and date. The incident count of a day that was not logged is empty. */
export async function buildDayCsv(
  repositories: Repositories,
  scope: ExportScope,
  { onProgress, signal }: ProgressOptions = {},
): Promise<CsvExport> {
  const { dateRange } = scope;
  const names = await readIndividualNames(repositories, scope);
  const userTexts = new Set<string>();

  async function buildRows(individualId: string, name: string): Promise<ExportCell[][]> {
    const dailyLogs = await readDailyLogs(repositories, [individualId], dateRange);
    const interventions = await repositories.interventions.listInterventions(individualId);
    const summaries = await repositories.incidents.listDaySummaries(individualId, dateRange);
    const summariesByDate = new Map(summaries.map((summary) => [summary.date, summary]));

    return listDates(dateRange).map((date) => {
      const summary = summariesByDate.get(date);
      const dailyLog = dailyLogs.get(getDailyLogKey({ individualId, date }));
      const medications = formatMedications(dailyLog?.medicationDoses ?? []);
      const interventionLabels = joinValues(
        interventions
          .filter((intervention) => intervention.date === date)
          .map(({ label }) => label),
      );
      userTexts.add(medications).add(interventionLabels);
      return [
        name,
        date,
        summary ? "yes" : "no",
        summary?.incidentCount ?? null,
        summary?.highestSeverity ?? null,
        formatLevel(dailyLog?.gluten),
        formatLevel(dailyLog?.casein),
        formatLevel(dailyLog?.sleep),
        medications,
        interventionLabels,
      ];
    });
  }

  const chunks: string[] = [];
  for (const [individualId, name] of names) {
    chunks.push(serializeRows(await buildRows(individualId, name)));
    onProgress?.(chunks.length / names.size);
    throwIfAborted(signal);
  }
  return { text: assembleFile(DAY_HEADERS, chunks), userTexts: [...userTexts] };
}
