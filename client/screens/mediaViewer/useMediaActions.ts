import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import { useIndividual } from "@/hooks/useIndividuals";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { toLocalDate } from "@/lib/dates/localDate";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { getMimeType } from "@/lib/media/fileTypes";
import { prepareSharedFile } from "@/lib/media/prepareSharedFile";
import { shareByEmail } from "@/lib/sharing/shareByEmail";
import { requestConfirmation } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";
import type { Adapters } from "@/types/adapters";
import type { Services } from "@/types/services";

import type { ViewerItem } from "./useViewerItem";

interface MediaActions {
  emailMedia: () => void;
  shareMedia: () => void;
  saveToLibrary: () => void;
  deleteMedia: () => Promise<void>;
}

export function useMediaActions({ media, incident }: ViewerItem): MediaActions {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const individual = useIndividual(media.individualId);
  const savingGate = usePermissionGate("photoSaving");
  const mimeType = getMimeType(media);
  // One mutation serves every action, so that no two system sheets are requested at once.
  const { mutateIfIdle: runAction } = useServiceMutation(
    (services, action: (services: Services) => Promise<void>) => action(services),
  );

  function exportFile(sendFile: (adapters: Adapters, fileUri: string) => Promise<void>): void {
    runAction(async ({ adapters }) =>
      sendFile(adapters, await prepareSharedFile(adapters.fileSystem, media)),
    );
  }

  function emailMedia(): void {
    const subject = t(`media.viewer.emailSubject.${media.type}`, {
      name: individual?.name ?? "",
      date: formatter.formatDate(incident?.localDate ?? toLocalDate(media.capturedAt)),
    });
    exportFile((adapters, fileUri) =>
      shareByEmail(adapters, { subject, body: "", fileUri, mimeType }),
    );
  }

  function shareMedia(): void {
    exportFile(({ sharing }, fileUri) => sharing.shareFile(fileUri, mimeType));
  }

  function saveToLibrary(): void {
    savingGate.runIfGranted(() =>
      exportFile(async ({ mediaLibrary }, fileUri) => {
        await mediaLibrary.saveToLibrary(fileUri);
        showToast({ message: t("media.viewer.saved") });
      }),
    );
  }

  async function deleteMedia(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`media.viewer.deleteTitle.${media.type}`),
      message: t("media.viewer.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction(async (services) => {
        await deleteQueuedFiles(services, await services.repositories.media.deleteMedia(media.id));
        showToast({ message: t(`media.viewer.deleted.${media.type}`) });
      });
    }
  }

  return { emailMedia, shareMedia, saveToLibrary, deleteMedia };
}
