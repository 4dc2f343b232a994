import type { Repositories } from "@/types/repositories";

import { readIndividualNames } from "./exportValues";
import type { ExportScope } from "./types";

export interface ExportCounts {
  incidentCount: number;
  /** Summed over the individuals. */
  loggedDayCount: number;
}

export async function countExportRecords(
  repositories: Repositories,
  scope: ExportScope,
): Promise<ExportCounts> {
  const names = await readIndividualNames(repositories, scope);
  const summaryLists = await Promise.all(
    [...names.keys()].map((id) => repositories.incidents.listDaySummaries(id, scope.dateRange)),
  );
  const summaries = summaryLists.flat();
  return {
    incidentCount: summaries.reduce((sum, { incidentCount }) => sum + incidentCount, 0),
    loggedDayCount: summaries.length,
  };
}
