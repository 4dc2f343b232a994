import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { isSingleSelectKind } from "@/lib/categories/incidentCategoryIds";
import type { CategoryKind } from "@/types/entities";
import type { IncidentFilter } from "@/types/incidentQuery";
import type { SqlValue } from "@/types/sql";

import type { SqlFragment } from "../connection";
import { JSON_LIST } from "../statements";

// The first term must equal the predicate of the partial index incidents_without_details.
const IS_MISSING_DETAILS = `
  coalesce(incidents.location_id, incidents.resolution_id) IS NULL
  AND NOT EXISTS (SELECT 1 FROM incident_categories WHERE incident_id = incidents.id)
  AND NOT EXISTS (SELECT 1 FROM notes WHERE incident_id = incidents.id)`;

function buildCategoryCondition(kind: CategoryKind): string {
  if (isSingleSelectKind(kind)) {
    return `incidents.${kind}_id IN ${JSON_LIST}`;
  }
  return `EXISTS (SELECT 1 FROM incident_categories
    WHERE incident_id = incidents.id AND category_id IN ${JSON_LIST})`;
}

/** Returns a boolean SQL expression over the unaliased `incidents` table. */
export function buildIncidentCondition(filter: IncidentFilter): SqlFragment {
  const { individualId, dateRange, severities, weekday, hourRange, isMissingDetails } = filter;
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];

  function addCondition(sql: string, ...values: SqlValue[]): void {
    conditions.push(sql);
    parameters.push(...values);
  }

  if (individualId !== undefined) {
    addCondition("incidents.individual_id = ?", individualId);
  }
  if (dateRange) {
    addCondition("incidents.local_date BETWEEN ? AND ?", dateRange.startDate, dateRange.endDate);
  }
  if (severities?.length) {
    addCondition(`incidents.severity IN ${JSON_LIST}`, JSON.stringify(severities));
  }
  if (weekday !== undefined) {
    addCondition("incidents.local_weekday = ?", weekday);
  }
  if (hourRange) {
    addCondition("incidents.local_hour >= ?", hourRange.startHour);
    addCondition("incidents.local_hour < ?", hourRange.endHour);
  }
  for (const kind of CATEGORY_KINDS) {
    const categoryIds = filter[`${kind}Ids`];
    if (categoryIds?.length) {
      addCondition(buildCategoryCondition(kind), JSON.stringify(categoryIds));
    }
    const requiredId = filter.requiredCategoryIds?.[kind];
    if (requiredId !== undefined) {
      addCondition(buildCategoryCondition(kind), JSON.stringify([requiredId]));
    }
  }
  if (isMissingDetails) {
    addCondition(IS_MISSING_DETAILS);
  }
  return { sql: conditions.join(" AND ") || "true", parameters };
}
