import { startTransition, useEffect, useEffectEvent, useState } from "react";

import { useAttachedMedia } from "@/hooks/useAttachedMedia";
import { type DraftAutosave, useDraftAutosave } from "@/hooks/useDraftAutosave";
import { buildIncidentDraft, type EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { hasChangedValues } from "@/lib/incidents/formChanges";

import type { IncidentFormApi } from "./formTypes";

/** Autosaves the form without re-rendering the caller on each change. */
export function useIncidentDraft(
  snapshot: EditorSnapshot,
  { getValues, subscribe }: IncidentFormApi,
): DraftAutosave {
  const [hasEdits, setHasEdits] = useState(false);
  const { data: draftMedia } = useAttachedMedia({ draftId: snapshot.draftId });
  const hasChanges = snapshot.isResumed || hasEdits || Boolean(draftMedia?.length);
  const autosave = useDraftAutosave({
    getDraft: () => buildIncidentDraft(snapshot, getValues()),
    hasChanges,
  });

  const handleChange = useEffectEvent(() => {
    // Arming the discard guard re-renders the navigator, which must not delay the tapped field.
    startTransition(() => setHasEdits(hasChangedValues(getValues(), snapshot.baselineValues)));
    autosave.scheduleSave();
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [subscribe],
  );

  return autosave;
}
