import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import { discardDraft } from "@/lib/drafts/discardDraft";
import { requestConfirmation } from "@/stores/dialogStore";
import type { Draft } from "@/types/entities";

import { Button } from "./Button";
import { Notice } from "./Notice";

function DraftNotice({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const discardMutation = useServiceMutation(discardDraft);
  const { id: draftId, individualId, kind } = draft;
  const recordId = draft.recordId ?? undefined;

  function resumeDraft(): void {
    if (kind === "incident") {
      navigation.navigate("IncidentEditor", { individualId, draftId, incidentId: recordId });
    } else {
      navigation.navigate("NoteEditor", { individualId, draftId, noteId: recordId });
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`incidentEditor.drafts.${kind}.discardTitle`),
      message: t(`incidentEditor.drafts.${kind}.discardMessage`),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardMutation.mutateIfIdle(draftId);
    }
  }

  return (
    <Notice
      icon="edit-3"
      title={t(`incidentEditor.drafts.${kind}.${recordId ? "editTitle" : "newTitle"}`)}
      message={formatter.formatStart(createStartFromInstant(draft.updatedAt))}
    >
      <Button
        isCompact
        variant="tonal"
        label={t("incidentEditor.drafts.resume")}
        onPress={resumeDraft}
      />
      <Button
        isCompact
        variant="text"
        label={t("common.discard.confirm")}
        onPress={confirmDiscard}
      />
    </Notice>
  );
}

/** One notice per unsaved draft, as siblings, so the parent's `gap` spaces them. */
export function DraftNotices({ individualId }: { individualId: string }): ReactNode {
  const { data: unsavedDrafts } = useRepositoryQuery(["drafts", individualId], ({ drafts }) =>
    drafts.listDrafts(individualId),
  );
  return unsavedDrafts?.map((draft) => <DraftNotice key={draft.id} draft={draft} />);
}
