import type { ImportFingerprint } from "@/types/backup";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";

/** `clauses` is the SQL that follows the table, in which `id` is the incident's ID. */
export function selectImportFingerprints(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<ImportFingerprint[]> {
  return executor.executeStatement<ImportFingerprint>(
    `SELECT incident_id AS id, fingerprint FROM import_fingerprints ${clauses}`,
    parameters,
  );
}

/** An incident that already has a fingerprint keeps it. */
export async function insertImportFingerprints(
  executor: SqlExecutor,
  fingerprints: ImportFingerprint[],
): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO import_fingerprints (incident_id, fingerprint)
     SELECT value ->> 'id', value ->> 'fingerprint' FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(fingerprints)],
  );
}
