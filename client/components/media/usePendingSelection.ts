import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useMediaImport } from "@/hooks/useMediaImport";
import { importPendingSelection, readPickerOwner } from "@/lib/media/librarySelection";
import type { MediaOwner } from "@/types/entities";

/** Imports, at launch, a selection that the picker returned after Android killed the process. */
export function usePendingSelection(): void {
  const services = useServices();
  const startImport = useMediaImport();
  const resumeImport = useEffectEvent((owner: MediaOwner | null) => {
    if (owner !== null) {
      startImport((_, options) => importPendingSelection(services, owner, options));
    }
  });

  useEffect(() => {
    readPickerOwner(services).then(
      (owner) => resumeImport(owner),
      (error: unknown) => console.warn("readPickerOwner failed", error),
    );
  }, [services]);
}
