import { sumBy } from "@/lib/sumBy";
import type { Snapshot, SnapshotRow, SnapshotTable } from "@/types/backup";
import type { RecordTable } from "@/types/merge";

export const RECORD_TABLES: readonly RecordTable[] = [
  "individuals",
  "incidents",
  "dailyLogs",
  "notes",
  "media",
  "interventions",
  "categories",
];

export const SNAPSHOT_TABLES: readonly SnapshotTable[] = [
  ...RECORD_TABLES,
  "aliases",
  "tombstones",
  "importFingerprints",
];

export function createEmptySnapshot(): Snapshot {
  return {
    individuals: [],
    incidents: [],
    dailyLogs: [],
    notes: [],
    media: [],
    interventions: [],
    categories: [],
    aliases: [],
    tombstones: [],
    importFingerprints: [],
  };
}

export function countRows(
  snapshot: Snapshot,
  tables: readonly SnapshotTable[] = SNAPSHOT_TABLES,
): number {
  return sumBy(tables, (table) => snapshot[table].length);
}

/** `rows` must belong to `table`. */
export function appendRows(snapshot: Snapshot, table: SnapshotTable, rows: SnapshotRow[]): void {
  const tableRows: SnapshotRow[] = snapshot[table];
  for (const row of rows) {
    tableRows.push(row);
  }
}

export function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
