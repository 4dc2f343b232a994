import { useState } from "react";

import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import type { Incident, MediaOwner } from "@/types/entities";
import type { MediaFilter } from "@/types/repositories/media";

export type GallerySelection = "all" | "general" | { incidentId: string };

export interface GalleryFilter {
  selection: GallerySelection;
  setSelection: (selection: GallerySelection) => void;
  /** The selected incident, once loaded. */
  incident: Incident | null;
  mediaFilter: MediaFilter;
  /** The owner under which added media matches `mediaFilter`. */
  owner: MediaOwner;
}

export function useGalleryFilter(individualId: string): GalleryFilter {
  const [selection, setSelection] = useState<GallerySelection>("all");
  const incidentId = typeof selection === "string" ? null : selection.incidentId;
  const { data: incident, isFetching } = useRepositoryQuery(
    ["galleryIncident", incidentId],
    async ({ incidents }) => (incidentId === null ? null : incidents.getIncident(incidentId)),
    { isEnabled: incidentId !== null },
  );

  // The selected incident was deleted, or moved to another individual.
  const isLoaded = incident !== undefined && !isFetching;
  if (incidentId !== null && isLoaded && incident?.individualId !== individualId) {
    setSelection("all");
  }

  const scope = selection === "general" ? selection : undefined;
  return {
    selection,
    setSelection,
    incident: incident ?? null,
    mediaFilter: incidentId === null ? { individualId, scope } : { incidentId },
    owner: { individualId, incidentId, draftId: null },
  };
}
