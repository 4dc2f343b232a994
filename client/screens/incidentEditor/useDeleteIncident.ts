import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useAttachedMedia } from "@/hooks/useAttachedMedia";
import type { DraftAutosave } from "@/hooks/useDraftAutosave";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { useUndoAction } from "@/hooks/useUndoAction";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import type { EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { requestConfirmation } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";

/** Returns a function that asks for confirmation, deletes the incident and offers Undo. */
export function useDeleteIncident(
  { incidentId, draftId, baselineValues }: EditorSnapshot,
  { commitDraft, closeScreen }: DraftAutosave,
): () => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const mediaItems = useAttachedMedia({ incidentId, draftId }).data ?? [];
  const createUndoAction = useUndoAction(t("incidentEditor.restored"));

  const deleteMutation = useServiceMutation(
    ({ repositories }) => commitDraft(() => repositories.incidents.deleteIncident(incidentId)),
    {
      onSuccess: (deletedIncident) => {
        closeScreen();
        showToast({
          message: t("incidentEditor.deleted"),
          actions: [
            createUndoAction(({ repositories }) =>
              repositories.incidents.restoreIncident(deletedIncident),
            ),
          ],
          onExpire: () => deleteQueuedFiles(services, deletedIncident.filePaths),
        });
      },
    },
  );

  function describeDeletion(): string {
    const noteCount = Object.keys(baselineValues.noteBodies).length;
    const attachments = formatter.formatList([
      ...(noteCount > 0 ? [t("common.noteCount", { count: noteCount })] : []),
      ...(mediaItems.length > 0 ? [t("common.mediaCount", { count: mediaItems.length })] : []),
    ]);
    return attachments === ""
      ? t("incidentEditor.deleteMessage")
      : t("incidentEditor.deleteMessageWithAttachments", { attachments });
  }

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t("incidentEditor.deleteTitle"),
      message: describeDeletion(),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutateIfIdle();
    }
  };
}
