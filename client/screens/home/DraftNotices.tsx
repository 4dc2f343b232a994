import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { DraftNotice } from "@/components/DraftNotice";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import type { Draft } from "@/types/entities";

/** One notice per unsaved draft, as siblings, so the parent's `gap` spaces them. */
export function DraftNotices({ individualId }: { individualId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: unsavedDrafts } = useRepositoryQuery(["drafts", individualId], ({ drafts }) =>
    drafts.listDrafts(individualId),
  );

  function resumeDraft(draft: Draft): void {
    const params = { individualId, draftId: draft.id };
    const recordId = draft.recordId ?? undefined;
    if (draft.kind === "incident") {
      navigation.navigate("IncidentEditor", { ...params, incidentId: recordId });
    } else {
      navigation.navigate("NoteEditor", { ...params, noteId: recordId });
    }
  }

  return unsavedDrafts?.map((draft) => (
    <DraftNotice key={draft.id} draft={draft} onResume={resumeDraft} />
  ));
}
