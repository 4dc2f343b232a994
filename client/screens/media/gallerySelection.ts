import type { MediaFilter } from "@/types/repositories/media";

export type GallerySelection = "all" | "general" | { incidentId: string };

export function toMediaFilter(selection: GallerySelection, individualId: string): MediaFilter {
  if (selection === "all") {
    return { individualId };
  }
  return selection === "general" ? { individualId, scope: "general" } : selection;
}
