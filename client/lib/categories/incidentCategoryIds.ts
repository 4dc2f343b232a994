import type { CategoryKind, IncidentCategoryIds } from "@/types/entities";

// A property name built at run time is interned on each access, which is slow in bulk loops.
const FIELD_NAMES = {
  behaviour: "behaviourIds",
  precipitator: "precipitatorIds",
  location: "locationId",
  response: "responseIds",
  mitigator: "mitigatorIds",
  resolution: "resolutionId",
} as const;

export function isSingleSelectKind(kind: CategoryKind): kind is "location" | "resolution" {
  return kind === "location" || kind === "resolution";
}

/** IDs of one kind as a list, for single-select and multi-select kinds alike. */
export function getCategoryIds(categoryIds: IncidentCategoryIds, kind: CategoryKind): string[] {
  if (isSingleSelectKind(kind)) {
    const id = categoryIds[FIELD_NAMES[kind]];
    return id === null ? [] : [id];
  }
  return categoryIds[FIELD_NAMES[kind]];
}

/** Inverse of `getCategoryIds`. A single-select kind takes the first ID of its list. */
export function buildCategoryIds(listIds: (kind: CategoryKind) => string[]): IncidentCategoryIds {
  return {
    behaviourIds: listIds("behaviour"),
    precipitatorIds: listIds("precipitator"),
    locationId: listIds("location")[0] ?? null,
    responseIds: listIds("response"),
    mitigatorIds: listIds("mitigator"),
    resolutionId: listIds("resolution")[0] ?? null,
  };
}
