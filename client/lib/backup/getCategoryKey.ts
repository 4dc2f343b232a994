import { normalizeLabel } from "@/lib/text";
import type { Category } from "@/types/entities";

/** Unique on one device, and equal for categories that two devices created independently. */
export function getCategoryKey({ kind, label }: Category): string {
  return `${kind}/${normalizeLabel(label)}`;
}
