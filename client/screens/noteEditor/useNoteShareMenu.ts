import { useTranslation } from "react-i18next";

import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useIndividual } from "@/hooks/useIndividuals";
import { useOtherNameWarning } from "@/hooks/useOtherNameWarning";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { toLocalDate } from "@/lib/dates/localDate";
import { createExportUri } from "@/lib/files/createExportUri";
import type { NoteEditorData } from "@/lib/notes/readNoteEditorData";
import { shareByEmail } from "@/lib/sharing/shareByEmail";
import { showActionMenu } from "@/stores/dialogStore";

const MIME_TYPE = "text/plain";

interface ShareRequest {
  method: "email" | "file";
  noteBody: string;
}

/** Returns a function that offers to share `noteBody`, which need not be saved. */
export function useNoteShareMenu({
  individualId,
  savedNote,
  incident,
}: NoteEditorData): (noteBody: string) => void {
  const { t } = useTranslation();
  const { formatDate, formatSeverity, formatStartTime } = useFormatter();
  const today = useToday();
  const confirmSharing = useOtherNameWarning();
  const name = useIndividual(individualId)?.name ?? "";
  const date = incident?.localDate ?? (savedNote ? toLocalDate(savedNote.createdAt) : today);
  const subject = t("notes.share.subject", { name });
  const heading = incident
    ? t("notes.share.incidentHeading", {
        date: formatDate(date),
        time: formatStartTime(incident),
        severity: formatSeverity(incident.severity),
      })
    : t("notes.share.generalHeading", { date: formatDate(date) });

  const shareMutation = useServiceMutation(
    async ({ adapters }, { method, noteBody }: ShareRequest) => {
      if (!(await confirmSharing(individualId, [noteBody]))) {
        return;
      }
      const body = `${subject}\n${heading}\n\n${noteBody}`;
      const nameParts = [name, t("notes.share.fileName"), date];
      const fileUri = createExportUri(adapters.fileSystem, nameParts, "txt");
      await adapters.fileSystem.writeText(fileUri, body);
      if (method === "email") {
        const content = { subject, body, fileUri, mimeType: MIME_TYPE, shouldAttachFile: false };
        await shareByEmail(adapters, content);
      } else {
        await adapters.sharing.shareFile(fileUri, MIME_TYPE);
      }
    },
  );

  return (noteBody) =>
    showActionMenu({
      title: t("notes.share.title"),
      actions: (["email", "file"] as const).map((method) => ({
        label: t(`notes.share.${method}`),
        description: t(`notes.share.${method}Description`),
        icon: method === "email" ? "mail" : "share",
        onPress: () => shareMutation.mutateIfIdle({ method, noteBody }),
      })),
    });
}
