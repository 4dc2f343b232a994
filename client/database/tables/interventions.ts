import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { Intervention } from "@/types/entities";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { upsertRows } from "../statements";
import type { StoredRow } from "./storedRow";

/** `clauses` is the SQL that follows `FROM interventions`. */
export async function selectInterventions(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Intervention[]> {
  const rows = await executor.executeStatement<StoredRow<Intervention>>(
    `SELECT id, individual_id AS individualId, date, kind, label, revision_ids AS revisionIds
     FROM interventions ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, revisionIds: JSON.parse(row.revisionIds) }));
}

export async function selectInterventionById(
  executor: SqlExecutor,
  id: string,
): Promise<Intervention | null> {
  const [intervention] = await selectInterventions(executor, "WHERE id = ?", [id]);
  return intervention ?? null;
}

export function upsertInterventions(
  executor: SqlExecutor,
  interventions: Intervention[],
): Promise<void> {
  const rows = interventions.map((intervention) => ({
    id: intervention.id,
    individual_id: intervention.individualId,
    date: intervention.date,
    kind: intervention.kind,
    label: sanitizeText(intervention.label),
    revision_ids: intervention.revisionIds,
  }));
  return upsertRows(executor, "interventions", rows);
}
