import type { CategoryKind, IncidentCategoryIds } from "@/types/entities";

import { getCategoryIds } from "./incidentCategoryIds";

/** Omits an ID that `labelsById` lacks. */
export function listCategoryLabels(
  categoryIds: IncidentCategoryIds,
  kind: CategoryKind,
  labelsById: ReadonlyMap<string, string>,
): string[] {
  return getCategoryIds(categoryIds, kind)
    .map((id) => labelsById.get(id))
    .filter((label) => label !== undefined);
}
