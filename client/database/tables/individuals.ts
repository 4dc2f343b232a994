import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { Individual } from "@/types/entities";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { upsertRows } from "../statements";
import type { StoredRow } from "./storedRow";

export const INDIVIDUAL_COLUMNS = `
  id, name, photo_uri AS photoUri, contact_id AS contactId, birth_date AS birthDate,
  severity_descriptions AS severityDescriptions, created_at AS createdAt,
  revision_ids AS revisionIds`;

export function parseIndividualRow(row: StoredRow<Individual>): Individual {
  return {
    ...row,
    severityDescriptions: JSON.parse(row.severityDescriptions),
    revisionIds: JSON.parse(row.revisionIds),
  };
}

/** `clauses` is the SQL that follows `FROM individuals`. */
export async function selectIndividuals(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Individual[]> {
  const rows = await executor.executeStatement<StoredRow<Individual>>(
    `SELECT ${INDIVIDUAL_COLUMNS} FROM individuals ${clauses}`,
    parameters,
  );
  return rows.map(parseIndividualRow);
}

export async function selectIndividualById(
  executor: SqlExecutor,
  id: string,
): Promise<Individual | null> {
  const [individual] = await selectIndividuals(executor, "WHERE id = ?", [id]);
  return individual ?? null;
}

export function upsertIndividuals(executor: SqlExecutor, individuals: Individual[]): Promise<void> {
  const rows = individuals.map((individual) => ({
    id: individual.id,
    name: sanitizeText(individual.name),
    photo_uri: individual.photoUri,
    contact_id: individual.contactId,
    birth_date: individual.birthDate,
    severity_descriptions: individual.severityDescriptions,
    created_at: individual.createdAt,
    revision_ids: individual.revisionIds,
  }));
  return upsertRows(executor, "individuals", rows);
}
