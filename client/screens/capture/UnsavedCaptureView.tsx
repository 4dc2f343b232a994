import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { hasErrorCode } from "@/lib/errors";
import { getVideoFormat } from "@/lib/media/fileTypes";

import type { UnsavedCapture } from "./useCaptureSession";

interface UnsavedCaptureViewProps {
  capture: UnsavedCapture;
  isRetrying: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsavedCaptureView({
  capture: { source, error },
  isRetrying,
  onRetry,
  onDiscard,
}: UnsavedCaptureViewProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`media.unsaved.title.${source.type}`);
  const message = t(
    hasErrorCode(error, "storageFull") ? "media.unsaved.storageFull" : "media.unsaved.failed",
  );
  const shareMutation = useServiceMutation(({ adapters }) =>
    adapters.sharing.shareFile(source.uri, getVideoFormat(source.uri).mimeType),
  );
  useAnnouncement(isRetrying ? undefined : `${title}. ${message}`);
  return (
    <MessageView icon="hard-drive" title={title} message={message}>
      <Button icon="refresh-cw" label={t("common.retry")} isBusy={isRetrying} onPress={onRetry} />
      {source.type === "video" && (
        <Button
          variant="tonal"
          icon="share"
          label={t("media.unsaved.share")}
          disabled={isRetrying}
          onPress={() => shareMutation.mutateIfIdle()}
        />
      )}
      <Button
        variant="destructiveText"
        label={t("media.unsaved.discard")}
        disabled={isRetrying}
        onPress={onDiscard}
      />
    </MessageView>
  );
}
