import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { getCategoryIds, isSingleSelectKind } from "@/lib/categories/incidentCategoryIds";
import { getStartDate, getStartTime } from "@/lib/dates/incidentStart";
import { getWeekday } from "@/lib/dates/localDate";
import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { CategoryKind, Incident } from "@/types/entities";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { JSON_LIST, upsertRows } from "../statements";
import { CATEGORY_DISPLAY_ORDER } from "./categories";
import type { StoredRow } from "./storedRow";

const MULTI_SELECT_KINDS = CATEGORY_KINDS.filter((kind) => !isSingleSelectKind(kind));

export interface IncidentRow extends StoredRow<Omit<Incident, `${CategoryKind}Ids`>> {
  /** JSON `{ kind, id }` objects of the multi-select categories, in display order. */
  categories: string;
}

export const INCIDENT_COLUMNS = `
  id, individual_id AS individualId, start_at AS startAt, utc_offset_min AS utcOffsetMin,
  local_hour IS NOT NULL AS isTimeKnown, local_date AS localDate, duration_min AS durationMin,
  severity, location_id AS locationId, resolution_id AS resolutionId,
  received_from AS receivedFrom, created_at AS createdAt, updated_at AS updatedAt,
  revision_ids AS revisionIds,
  (SELECT json_group_array(
     json_object('kind', kind, 'id', category_id) ORDER BY ${CATEGORY_DISPLAY_ORDER})
   FROM incident_categories JOIN categories ON categories.id = category_id
   WHERE incident_id = incidents.id) AS categories`;

/** Names each field, because object rest and spread dominate the cost of a bulk read. */
export function parseIncidentRow(row: IncidentRow): Incident {
  const idsByKind: Record<CategoryKind, string[]> = {
    behaviour: [],
    precipitator: [],
    location: [],
    response: [],
    mitigator: [],
    resolution: [],
  };
  const categories: { kind: CategoryKind; id: string }[] = JSON.parse(row.categories);
  categories.forEach(({ kind, id }) => idsByKind[kind].push(id));
  return {
    id: row.id,
    individualId: row.individualId,
    startAt: row.startAt,
    utcOffsetMin: row.utcOffsetMin,
    isTimeKnown: row.isTimeKnown === 1,
    localDate: row.localDate,
    durationMin: row.durationMin,
    severity: row.severity,
    behaviourIds: idsByKind.behaviour,
    precipitatorIds: idsByKind.precipitator,
    locationId: row.locationId,
    responseIds: idsByKind.response,
    mitigatorIds: idsByKind.mitigator,
    resolutionId: row.resolutionId,
    receivedFrom: row.receivedFrom,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    revisionIds: JSON.parse(row.revisionIds),
  };
}

/** `clauses` is the SQL that follows `FROM incidents`. */
export async function selectIncidents(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Incident[]> {
  const rows = await executor.executeStatement<IncidentRow>(
    `SELECT ${INCIDENT_COLUMNS} FROM incidents ${clauses}`,
    parameters,
  );
  return rows.map(parseIncidentRow);
}

export async function selectIncidentById(
  executor: SqlExecutor,
  id: string,
): Promise<Incident | null> {
  const [incident] = await selectIncidents(executor, "WHERE id = ?", [id]);
  return incident ?? null;
}

async function replaceIncidentCategories(
  transaction: SqlExecutor,
  incidents: Incident[],
): Promise<void> {
  const categoryIdsByIncidentId = Object.fromEntries(
    incidents.map((incident) => [
      incident.id,
      MULTI_SELECT_KINDS.flatMap((kind) => getCategoryIds(incident, kind)),
    ]),
  );
  await transaction.executeStatement(
    `DELETE FROM incident_categories WHERE incident_id IN ${JSON_LIST}`,
    [JSON.stringify(Object.keys(categoryIdsByIncidentId))],
  );
  await transaction.executeStatement(
    `INSERT INTO incident_categories (incident_id, category_id, individual_id, severity, local_date)
     SELECT incidents.id, category_ids.value, individual_id, severity, local_date
     FROM json_each(?) AS entries
     CROSS JOIN incidents
     CROSS JOIN json_each(entries.value) AS category_ids
     WHERE incidents.id = entries.key
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(categoryIdsByIncidentId)],
  );
}

/** Derives the `local_` columns from the start; the `localDate` field is not read. */
export async function upsertIncidents(
  transaction: SqlExecutor,
  incidents: Incident[],
): Promise<void> {
  const rows = incidents.map((incident) => {
    const localDate = getStartDate(incident);
    const localTime = getStartTime(incident);
    return {
      id: incident.id,
      individual_id: incident.individualId,
      start_at: incident.startAt,
      utc_offset_min: incident.utcOffsetMin,
      local_date: localDate,
      local_weekday: getWeekday(localDate),
      local_hour: localTime === null ? null : Number(localTime.slice(0, 2)),
      duration_min: incident.durationMin,
      severity: incident.severity,
      location_id: incident.locationId,
      resolution_id: incident.resolutionId,
      received_from: incident.receivedFrom === null ? null : sanitizeText(incident.receivedFrom),
      created_at: incident.createdAt,
      updated_at: incident.updatedAt,
      revision_ids: incident.revisionIds,
    };
  });
  await upsertRows(transaction, "incidents", rows);
  await replaceIncidentCategories(transaction, incidents);
}
