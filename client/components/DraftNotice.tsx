import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import { discardDraft } from "@/lib/drafts/discardDraft";
import { requestConfirmation } from "@/stores/dialogStore";
import type { Draft } from "@/types/entities";

import { Button } from "./Button";
import { Notice } from "./Notice";

interface DraftNoticeProps {
  draft: Draft;
  onResume: (draft: Draft) => void;
  onDiscarded?: () => void;
}

export function DraftNotice({ draft, onResume, onDiscarded }: DraftNoticeProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const discardMutation = useServiceMutation(discardDraft, { onSuccess: onDiscarded });
  const { kind, recordId } = draft;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`incidentEditor.drafts.${kind}.discardTitle`),
      message: t(`incidentEditor.drafts.${kind}.discardMessage`),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      discardMutation.mutateIfIdle(draft.id);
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
        onPress={() => onResume(draft)}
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
