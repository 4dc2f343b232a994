import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { FileOperation } from "@/hooks/useFileOperation";
import type { IconName } from "@/types/icons";

import { Button } from "./Button";
import { MessageView } from "./MessageView";
import { ProgressBar } from "./ProgressBar";

interface FileOperationViewProps {
  icon: IconName;
  title: string;
  operation: Pick<FileOperation, "fraction" | "abortOperation">;
}

/** Fills the screen while `operation` runs. */
export function FileOperationView({
  icon,
  title,
  operation,
}: FileOperationViewProps): ReactElement {
  const { t } = useTranslation();
  // A native copy of one large video finishes before the abort takes effect.
  const [isAborting, setIsAborting] = useState(false);

  function handleCancel(): void {
    setIsAborting(true);
    operation.abortOperation();
  }

  return (
    <MessageView icon={icon} title={title} message={t("backup.progress.message")}>
      <ProgressBar label={t("backup.progress.label")} fraction={operation.fraction} />
      <Button
        variant="text"
        label={t("common.cancel")}
        isBusy={isAborting}
        onPress={handleCancel}
      />
    </MessageView>
  );
}
