import type { CategoryKind } from "@/types/entities";

/** In the order of the incident editor. */
export const CATEGORY_KINDS = [
  "behaviour",
  "precipitator",
  "location",
  "response",
  "mitigator",
  "resolution",
] as const satisfies readonly CategoryKind[];

/** Icon of a category whose creator chose none. */
export const FALLBACK_CATEGORY_ICON = "tag-outline";
