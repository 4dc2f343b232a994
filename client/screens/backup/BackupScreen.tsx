import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { type ReactElement, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FileOperationView } from "@/components/FileOperationView";
import { FormContent } from "@/components/FormContent";
import { MessageView } from "@/components/MessageView";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useFormatter } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useFileOperation } from "@/hooks/useFileOperation";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { saveBackup, type SavedBackup } from "@/lib/backup/saveBackup";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import { formatByteCount } from "@/lib/files/formatByteCount";
import { backupFormSchema, DEFAULT_ENCRYPTION } from "@/lib/validation/backup";
import { useSettingsStore } from "@/stores/settingsStore";
import type { StackScreenProps } from "@/types/routes";

import { BackupErrorNotice, MissingMediaNotice } from "./BackupNotices";
import { MediaSwitch } from "./ContentSwitches";
import { EncryptionCard } from "./EncryptionCard";

function ContentCard(): ReactElement {
  const { t } = useTranslation();
  const { formatStart } = useFormatter();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  return (
    <Card icon="archive" title={t("backup.heading")} description={t("backup.introduction")}>
      <AppText variant="label">
        {lastBackupAt === null
          ? t("backup.noBackup")
          : t("backup.lastBackup", { date: formatStart(createStartFromInstant(lastBackupAt)) })}
      </AppText>
      <MediaSwitch individualId={null} />
    </Card>
  );
}

function BackupFlow({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const updateSettings = useUpdateSettings();
  const operation = useFileOperation();
  const [result, setResult] = useState<SavedBackup & { isEncrypted: boolean }>();
  const form = useForm({
    resolver: standardSchemaResolver(backupFormSchema),
    defaultValues: { hasMedia: true, encryption: DEFAULT_ENCRYPTION },
  });

  const submitForm = form.handleSubmit(({ hasMedia, encryption: { password } }) =>
    operation.startOperation(async (options) => {
      const directoryUri = await services.adapters.filePicker.pickDirectory();
      if (directoryUri === null) {
        return;
      }
      const saved = await saveBackup(
        services,
        { directoryUri, hasMedia },
        { ...options, password },
      );
      updateSettings({ lastBackupAt: saved.verifiedAt });
      setResult({ ...saved, isEncrypted: password !== undefined });
    }),
  );

  if (result) {
    return (
      <MessageView
        icon="check"
        title={t("backup.doneTitle")}
        message={t("backup.doneMessage", { size: formatByteCount(result.sizeBytes) })}
      >
        <MissingMediaNotice report={result} />
        {result.isEncrypted && <Notice icon="key" message={t("backup.keepPassword")} />}
        <Button label={t("common.done")} onPress={onDone} />
      </MessageView>
    );
  }
  if (operation.isRunning) {
    return <FileOperationView icon="archive" title={t("backup.running")} operation={operation} />;
  }
  return (
    <FormProvider {...form}>
      <FormContent
        footer={<Button icon="folder" label={t("backup.submit")} onPress={() => submitForm()} />}
      >
        <BackupErrorNotice error={operation.error} />
        <ContentCard />
        <EncryptionCard />
      </FormContent>
    </FormProvider>
  );
}

export function BackupScreen({ navigation }: StackScreenProps<"Backup">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("backup.title")}>
      <BackupFlow onDone={() => navigation.goBack()} />
    </Screen>
  );
}
