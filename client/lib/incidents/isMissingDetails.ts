import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import type { IncidentListItem } from "@/types/incidentQuery";

/** True for the incidents that `IncidentFilter.isMissingDetails` matches. */
export function isMissingDetails(incident: IncidentListItem): boolean {
  return (
    incident.noteCount === 0 &&
    CATEGORY_KINDS.every((kind) => getCategoryIds(incident, kind).length === 0)
  );
}
