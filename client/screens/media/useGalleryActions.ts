import { useState } from "react";

import { type AddMediaActions, useAddMedia } from "@/hooks/useAddMedia";
import { usePermission } from "@/hooks/usePermission";
import type { MediaOwner } from "@/types/entities";

export interface GalleryActions extends AddMediaActions {
  /** False until an import is attempted, so that a deliberate denial causes no permanent notice. */
  isLibraryDenied: boolean;
}

export function useGalleryActions(owner: MediaOwner): GalleryActions {
  const { isDenied } = usePermission("photos");
  const [hasDeniedAttempt, setHasDeniedAttempt] = useState(false);
  const actions = useAddMedia(() => owner, { onLibraryDenied: () => setHasDeniedAttempt(true) });
  return { ...actions, isLibraryDenied: hasDeniedAttempt && isDenied };
}
