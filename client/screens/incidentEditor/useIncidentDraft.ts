import { useEffect, useEffectEvent, useState } from "react";

import { useAttachedMedia } from "@/hooks/useAttachedMedia";
import { type DraftAutosave, useDraftAutosave } from "@/hooks/useDraftAutosave";
import { buildIncidentDraft, type EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { hasChangedValues } from "@/lib/incidents/formChanges";

import type { IncidentFormApi } from "./formTypes";

export interface IncidentDraft extends DraftAutosave {
  hasChanges: boolean;
}

/** Autosaves the form, and re-renders the caller only when `hasChanges` changes. */
export function useIncidentDraft(
  snapshot: EditorSnapshot,
  { getValues, subscribe }: IncidentFormApi,
): IncidentDraft {
  const [hasEdits, setHasEdits] = useState(false);
  const { data: draftMedia } = useAttachedMedia({ draftId: snapshot.draftId });
  const hasChanges = snapshot.isResumed || hasEdits || Boolean(draftMedia?.length);
  const autosave = useDraftAutosave({
    getDraft: () => buildIncidentDraft(snapshot, getValues()),
    hasChanges,
  });

  const handleChange = useEffectEvent(() => {
    setHasEdits(hasChangedValues(getValues(), snapshot.baselineValues));
    autosave.scheduleSave();
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [subscribe],
  );

  return { ...autosave, hasChanges };
}
