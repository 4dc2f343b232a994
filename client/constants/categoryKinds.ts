import type { CategoryKind } from "@/types/entities";
import type { IconName } from "@/types/icons";

/** In the order of the incident editor. */
export const CATEGORY_KINDS = [
  "behaviour",
  "precipitator",
  "location",
  "response",
  "mitigator",
  "resolution",
] as const satisfies readonly CategoryKind[];

export const CATEGORY_KIND_ICONS: Record<CategoryKind, IconName> = {
  behaviour: "eye",
  precipitator: "zap",
  location: "map-pin",
  response: "message-circle",
  mitigator: "heart",
  resolution: "check-circle",
};

/** Icon of a category whose creator chose none. */
export const FALLBACK_CATEGORY_ICON = "tag-outline";
