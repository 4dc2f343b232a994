import { millisecondsInDay } from "date-fns/constants";

import type { DateRange } from "@/types/dates";
import type {
  IncidentFilter,
  IncidentListItem,
  IncidentSort,
  IncidentSortColumn,
} from "@/types/incidentQuery";
import type { PageRequest } from "@/types/pagination";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor, SqlFragment } from "../connection";
import { buildIncidentCondition } from "./incidentFilter";
import { CATEGORY_DISPLAY_ORDER } from "../tables/categories";
import { INCIDENT_COLUMNS, type IncidentRow, parseIncidentRow } from "../tables/incidents";

type ListItemRow = IncidentRow & Pick<IncidentListItem, "noteCount" | "photoCount" | "videoCount">;

const SORT_KEYS: Record<IncidentSortColumn, string> = {
  date: "start_at",
  severity: "severity",
  duration: "duration_min",
  location: "(SELECT normalized_label FROM categories WHERE id = incidents.location_id)",
  // CROSS JOIN fixes the join order: one range scan per incident, not one seek per precipitator.
  // The IN list rejects the links of other kinds before they are joined.
  precipitators: `(
    SELECT group_concat(normalized_label, ', ' ORDER BY ${CATEGORY_DISPLAY_ORDER})
    FROM incident_categories CROSS JOIN categories ON categories.id = category_id
    WHERE incident_id = incidents.id
      AND +category_id IN (SELECT id FROM categories WHERE kind = 'precipitator'))`,
};

function buildOrderClause({ column, direction }: IncidentSort): string {
  const keyword = direction === "ascending" ? "ASC" : "DESC";
  const tieBreakers = column === "date" ? `id ${keyword}` : "start_at DESC, id DESC";
  return `ORDER BY ${SORT_KEYS[column]} ${keyword} NULLS LAST, ${tieBreakers}`;
}

/** Implied by `dateRange` at any UTC offset. Lets incidents_by_start serve both range and order. */
function buildStartBounds(dateRange: DateRange | undefined): SqlFragment {
  if (!dateRange) {
    return { sql: "true", parameters: [] };
  }
  return {
    sql: "start_at BETWEEN ? AND ?",
    parameters: [
      Date.parse(dateRange.startDate) - millisecondsInDay,
      Date.parse(dateRange.endDate) + 2 * millisecondsInDay,
    ],
  };
}

/** `clauses` is the SQL that follows `FROM incidents`. */
export async function selectIncidentListItems(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<IncidentListItem[]> {
  const rows = await executor.executeStatement<ListItemRow>(
    `SELECT ${INCIDENT_COLUMNS},
       (SELECT count(*) FROM notes WHERE incident_id = incidents.id) AS noteCount,
       (SELECT count(*) FROM media WHERE incident_id = incidents.id AND type = 'photo') AS photoCount,
       (SELECT count(*) FROM media WHERE incident_id = incidents.id AND type = 'video') AS videoCount
     FROM incidents ${clauses}`,
    parameters,
  );
  return rows.map(({ noteCount, photoCount, videoCount, ...row }) => ({
    ...parseIncidentRow(row),
    noteCount,
    photoCount,
    videoCount,
  }));
}

export function selectIncidentPage(
  executor: SqlExecutor,
  filter: IncidentFilter,
  sort: IncidentSort,
  { limit, offset }: PageRequest,
): Promise<IncidentListItem[]> {
  const condition = buildIncidentCondition(filter);
  const startBounds = buildStartBounds(filter.dateRange);
  const orderClause = buildOrderClause(sort);
  // Paging in a subquery limits the category and count subqueries to the rows of the page.
  return selectIncidentListItems(
    executor,
    `WHERE rowid IN (
       SELECT rowid FROM incidents WHERE ${condition.sql} AND ${startBounds.sql}
       ${orderClause} LIMIT ? OFFSET ?
     ) ${orderClause}`,
    [...condition.parameters, ...startBounds.parameters, limit, offset],
  );
}
