import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "@/hooks/useAnnouncement";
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

/**
 * Fills the screen while `operation` runs, and asks before a navigation aborts it. The question is
 * not a sheet, because the startup recovery has no dialog host.
 */
export function FileOperationView({
  icon,
  title,
  operation,
}: FileOperationViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A native copy of one large video finishes before the abort takes effect.
  const [isAborting, setIsAborting] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(!isAborting, ({ data }) => setBlockedAction(data.action));
  useAnnouncement(blockedAction && t("backup.leave.title"));

  function handleCancel(): void {
    setIsAborting(true);
    operation.abortOperation();
  }

  const progressBar = (
    <ProgressBar label={t("backup.progress.label")} fraction={operation.fraction} />
  );

  if (blockedAction) {
    return (
      <MessageView icon={icon} title={t("backup.leave.title")} message={t("backup.leave.message")}>
        {progressBar}
        <Button label={t("backup.leave.cancel")} onPress={() => setBlockedAction(undefined)} />
        <Button
          variant="text"
          label={t("backup.leave.confirm")}
          onPress={() => navigation.dispatch(blockedAction)}
        />
      </MessageView>
    );
  }
  return (
    <MessageView icon={icon} title={title} message={t("backup.progress.message")}>
      {progressBar}
      <Button
        variant="text"
        label={t("common.cancel")}
        isBusy={isAborting}
        onPress={handleCancel}
      />
    </MessageView>
  );
}
