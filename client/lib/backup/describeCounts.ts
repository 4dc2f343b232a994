import type { TFunction } from "i18next";

import type { Formatter } from "@/lib/i18n/createFormatter";
import type { Conflict, TableCounts } from "@/types/merge";

import { RECORD_TABLES } from "./snapshot";

const COUNT_KEYS = {
  individuals: "restore.counts.individuals",
  incidents: "common.incidentCount",
  dailyLogs: "common.dailyLogCount",
  notes: "common.noteCount",
  media: "common.mediaCount",
  interventions: "restore.counts.interventions",
  categories: "restore.counts.categories",
} as const;

/** "3 incidents and 1 note", or an empty string without records. */
export function describeCounts(t: TFunction, formatter: Formatter, counts: TableCounts): string {
  return formatter.formatList(
    RECORD_TABLES.flatMap((table) => {
      const count = counts[table];
      return count ? t(COUNT_KEYS[table], { count }) : [];
    }),
  );
}

export function countConflictsByTable(conflicts: Conflict[]): TableCounts {
  const counts: TableCounts = {};
  for (const { local } of conflicts) {
    counts[local.table] = (counts[local.table] ?? 0) + 1;
  }
  return counts;
}
