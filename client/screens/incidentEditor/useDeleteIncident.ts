import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useAttachedMedia } from "@/hooks/useAttachedMedia";
import type { DraftAutosave } from "@/hooks/useDraftAutosave";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { deleteEditedIncident } from "@/lib/incidents/deleteEditedIncident";
import type { EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { requestConfirmation } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";
import type { DeletedIncident } from "@/types/repositories/incidents";

/** Returns a function that asks for confirmation, deletes the incident and offers Undo. */
export function useDeleteIncident(
  { incidentId, draftId, baselineValues }: EditorSnapshot,
  { commitDraft, closeScreen }: DraftAutosave,
): () => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const mediaItems = useAttachedMedia({ incidentId, draftId }).data ?? [];

  const restoreMutation = useServiceMutation(
    ({ repositories }, deletedIncident: DeletedIncident) =>
      repositories.incidents.restoreIncident(deletedIncident),
    { onSuccess: () => showToast({ message: t("incidentEditor.restored") }) },
  );

  const deleteMutation = useServiceMutation(
    ({ repositories }) => {
      const draftMedia = mediaItems.filter((media) => media.draftId === draftId);
      return commitDraft(() => deleteEditedIncident(repositories, incidentId, draftMedia));
    },
    {
      onSuccess: (deletedIncident) => {
        closeScreen();
        showToast({
          message: t("incidentEditor.deleted"),
          actions: [
            { label: t("common.undo"), onPress: () => restoreMutation.mutate(deletedIncident) },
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
