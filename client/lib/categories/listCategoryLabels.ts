import type { CategoryKind, IncidentCategoryIds } from "@/types/entities";

import { getCategoryIds } from "./incidentCategoryIds";

/** Omits an ID that `labelsById` lacks. */
export function listCategoryLabels(
  categoryIds: IncidentCategoryIds,
  kind: CategoryKind,
  labelsById: ReadonlyMap<string, string>,
): string[] {
  return getCategoryIds(categoryIds, kind).flatMap((id) => labelsById.get(id) ?? []);
}
