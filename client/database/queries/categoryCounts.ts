import { isSingleSelectKind } from "@/lib/categories/incidentCategoryIds";
import type { Frequency } from "@/lib/statistics/frequencies";
import type { CategoryKind } from "@/types/entities";
import type { CategoryCount, CategorySequence, StatisticsFilter } from "@/types/statistics";

import type { SqlExecutor, SqlFragment } from "../connection";
import { buildIncidentCondition } from "./incidentFilter";

export type FrequencyColumn = "severity" | "duration_min";

interface CategoryFrequencies extends CategoryCount {
  frequencies: Frequency[];
}

function buildCategoryJson(idColumn: string): string {
  return `json((SELECT json_object('id', id, 'label', label, 'icon', icon)
    FROM categories WHERE id = ${idColumn}))`;
}

function buildKindList(kind: CategoryKind): string {
  return `(SELECT id FROM categories WHERE kind = '${kind}')`;
}

/** Selects `category_id` and `value` once per matching incident and category of `kind`. */
function buildCategoryValues(
  filter: StatisticsFilter,
  kind: CategoryKind,
  column: FrequencyColumn,
): SqlFragment {
  const { sql, parameters } = buildIncidentCondition(filter);
  if (isSingleSelectKind(kind)) {
    return {
      sql: `SELECT ${kind}_id AS category_id, ${column} AS value FROM incidents
        WHERE ${kind}_id IN ${buildKindList(kind)} AND ${sql}`,
      parameters,
    };
  }
  const { individualId, dateRange } = filter;
  // incident_categories copies individual_id, local_date and severity, so they need no join.
  const isCoveredByJunction =
    column === "severity" && sql === buildIncidentCondition({ individualId, dateRange }).sql;
  // Unary + makes SQLite read an incident's few links instead of seeking each category of the kind.
  const source = isCoveredByJunction
    ? "incident_categories AS incidents WHERE category_id"
    : "incidents CROSS JOIN incident_categories ON incident_id = incidents.id WHERE +category_id";
  return {
    sql: `SELECT category_id, incidents.${column} AS value
      FROM ${source} IN ${buildKindList(kind)} AND ${sql}`,
    parameters,
  };
}

async function selectJsonRows<Row>(
  executor: SqlExecutor,
  { sql, parameters }: SqlFragment,
): Promise<Row[]> {
  const rows = await executor.executeStatement<{ json: string }>(sql, parameters);
  return rows.map(({ json }) => JSON.parse(json));
}

export function selectCategoryFrequencies(
  executor: SqlExecutor,
  filter: StatisticsFilter,
  kind: CategoryKind,
  column: FrequencyColumn,
): Promise<CategoryFrequencies[]> {
  const { sql, parameters } = buildCategoryValues(filter, kind, column);
  return selectJsonRows(executor, {
    sql: `SELECT json_object(
        'category', ${buildCategoryJson("category_id")},
        'incidentCount', sum(count),
        'frequencies', json_group_array(json_object('value', value, 'count', count))
      ) AS json
      FROM (SELECT category_id, value, count(*) AS count FROM (${sql}) GROUP BY category_id, value)
      GROUP BY category_id
      ORDER BY sum(count) DESC, (SELECT sort_order FROM categories WHERE id = category_id)`,
    parameters,
  });
}

export function selectSequences(
  executor: SqlExecutor,
  filter: StatisticsFilter,
  limit: number,
): Promise<CategorySequence[]> {
  const { sql, parameters } = buildIncidentCondition(filter);
  const joinKind = (kind: CategoryKind): string =>
    `CROSS JOIN json_each(category_ids) AS ${kind} ON ${kind}.value IN ${buildKindList(kind)}`;
  // Incidents with equal categories are grouped first, so that each group is expanded only once.
  const groups = `
    SELECT count(*) AS incident_count,
      (SELECT json_group_array(category_id) FROM incident_categories
       WHERE incident_id = incidents.id AND category_id NOT IN ${buildKindList("mitigator")}
      ) AS category_ids
    FROM incidents WHERE ${sql} GROUP BY category_ids`;
  return selectJsonRows(executor, {
    sql: `SELECT json_object(
        'precipitator', ${buildCategoryJson("precipitator_id")},
        'behaviour', ${buildCategoryJson("behaviour_id")},
        'response', ${buildCategoryJson("response_id")},
        'incidentCount', count
      ) AS json
      FROM (
        SELECT precipitator.value AS precipitator_id, behaviour.value AS behaviour_id,
          response.value AS response_id, sum(incident_count) AS count
        FROM (${groups}) ${joinKind("precipitator")} ${joinKind("behaviour")} ${joinKind("response")}
        GROUP BY precipitator_id, behaviour_id, response_id
      )
      ORDER BY count DESC, precipitator_id, behaviour_id, response_id LIMIT ?`,
    parameters: [...parameters, limit],
  });
}
