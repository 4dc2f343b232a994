import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { CancellableProgress } from "@/components/CancellableProgress";
import { FormContent } from "@/components/FormContent";
import { MessageView } from "@/components/MessageView";
import { Notice } from "@/components/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from "@/lib/csv/import/limits";

import type { StepProps } from "./useImportFlow";

const LIMITS = { maxMegabytes: MAX_FILE_MEGABYTES, maxRowCount: MAX_ROW_COUNT };

export function FileStep({ step: { errorReason }, flow }: StepProps<"file">): ReactElement {
  const { t } = useTranslation();
  const errorTitle = errorReason && t(`csvImport.fileErrors.${errorReason}.title`);
  useAnnouncement(errorTitle);

  const footer = flow.readMutation.isPending ? (
    <CancellableProgress label={t("csvImport.progress.reading")} mutation={flow.readMutation} />
  ) : (
    <Button
      icon="folder"
      label={t(errorReason ? "csvImport.file.chooseAnother" : "csvImport.file.choose")}
      onPress={flow.pickFile}
    />
  );

  return (
    <FormContent footer={footer} contentContainerStyle={styles.content}>
      <MessageView
        isInline
        icon={errorReason ? "alert-triangle" : "grid"}
        title={errorTitle ?? t("csvImport.file.title")}
        message={
          errorReason
            ? t(`csvImport.fileErrors.${errorReason}.message`, LIMITS)
            : t("csvImport.file.message")
        }
      />
      <Notice
        icon="save"
        title={t("csvImport.file.helpTitle")}
        message={t("csvImport.file.help")}
      />
      {!errorReason && (
        <Notice
          icon="lock"
          title={t("csvImport.file.privacyTitle")}
          message={t("csvImport.file.privacy")}
        />
      )}
    </FormContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
