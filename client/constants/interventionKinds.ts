import type { InterventionKind } from "@/types/entities";
import type { IconName } from "@/types/icons";

export const INTERVENTION_ICONS: Record<InterventionKind, IconName> = {
  medication: "plus-square",
  supportPlan: "clipboard",
  diet: "coffee",
  school: "book-open",
  other: "flag",
};
