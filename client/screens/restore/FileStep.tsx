import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { describeRestoreError } from "./RestoreError";

interface FileStepProps {
  /** Why the previous file was refused. */
  error: Error | null;
  onPickFile: () => void;
}

export function FileStep({ error, onPickFile }: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const refusal = error && describeRestoreError(t, error);
  useAnnouncement(refusal?.title);
  return (
    <MessageView
      icon={refusal ? "alert-triangle" : "download"}
      title={refusal?.title ?? t("restore.chooseTitle")}
      message={refusal?.message ?? t("restore.chooseMessage")}
    >
      <Button
        icon="folder"
        label={t(refusal ? "restore.chooseAnotherFile" : "restore.chooseFile")}
        onPress={onPickFile}
      />
    </MessageView>
  );
}
