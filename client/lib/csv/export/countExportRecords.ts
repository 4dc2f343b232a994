import { sumBy } from "@/lib/sumBy";
import type { Repositories } from "@/types/repositories";

import { readIndividualNames } from "./exportValues";
import type { ExportScope } from "./types";

interface ExportCounts {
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
    incidentCount: sumBy(summaries, ({ incidentCount }) => incidentCount),
    loggedDayCount: summaries.length,
  };
}
