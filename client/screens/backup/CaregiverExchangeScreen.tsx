import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { type ReactElement, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FileOperationView } from "@/components/FileOperationView";
import { FormContent } from "@/components/FormContent";
import { FormTextField } from "@/components/FormTextField";
import { MessageView } from "@/components/MessageView";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { useServices } from "@/contexts/ServicesContext";
import { useFileOperation } from "@/hooks/useFileOperation";
import { useIndividual } from "@/hooks/useIndividuals";
import { useOtherNameWarning } from "@/hooks/useOtherNameWarning";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { shareExchangeFile } from "@/lib/backup/shareExchangeFile";
import type { BackupReport } from "@/lib/backup/writeBackupEntries";
import { DEFAULT_ENCRYPTION, exchangeFormSchema } from "@/lib/validation/backup";
import { useSettingsStore } from "@/stores/settingsStore";
import type { Individual } from "@/types/entities";
import type { StackScreenProps } from "@/types/routes";

import { BackupErrorNotice, MissingMediaNotice } from "./BackupNotices";
import { MediaSwitch, NotesSwitch } from "./ContentSwitches";
import { EncryptionCard } from "./EncryptionCard";

interface ExchangeFlowProps {
  individual: Individual;
  onDone: () => void;
}

function ExchangeFlow({ individual, onDone }: ExchangeFlowProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const updateSettings = useUpdateSettings();
  const confirmSharing = useOtherNameWarning();
  const operation = useFileOperation();
  const senderName = useSettingsStore((settings) => settings.senderName);
  const [result, setResult] = useState<BackupReport & { isEncrypted: boolean }>();
  const form = useForm({
    resolver: standardSchemaResolver(exchangeFormSchema),
    // Notes and media are the most private records, so sending them is a choice made each time.
    defaultValues: { senderName, hasNotes: false, hasMedia: false, encryption: DEFAULT_ENCRYPTION },
  });
  const individualId = individual.id;

  const submitForm = form.handleSubmit(({ encryption: { password }, ...values }) =>
    operation.startOperation(async (options) => {
      updateSettings({ senderName: values.senderName });
      const { backup } = services.repositories;
      const texts = await backup.listExchangeTexts(individualId, values.hasNotes);
      if (await confirmSharing(individualId, texts)) {
        const scope = { kind: "exchange", individualId, ...values } as const;
        const report = await shareExchangeFile(services, scope, { ...options, password });
        setResult({ ...report, isEncrypted: password !== undefined });
      }
    }),
  );

  // The share sheet also resolves on Cancel, so this state does not claim that the file was sent.
  if (result) {
    return (
      <MessageView
        icon="smartphone"
        title={t("backup.exchange.doneTitle")}
        message={t("backup.exchange.doneMessage")}
      >
        <MissingMediaNotice report={result} />
        {result.isEncrypted && <Notice icon="key" message={t("backup.exchange.sharePassword")} />}
        <Button label={t("common.done")} onPress={onDone} />
        <Button
          variant="text"
          label={t("backup.exchange.sendAgain")}
          onPress={() => setResult(undefined)}
        />
      </MessageView>
    );
  }
  if (operation.isRunning) {
    return (
      <FileOperationView icon="send" title={t("backup.exchange.running")} operation={operation} />
    );
  }
  return (
    <FormProvider {...form}>
      <FormContent
        footer={
          <Button icon="send" label={t("backup.exchange.submit")} onPress={() => submitForm()} />
        }
      >
        <BackupErrorNotice error={operation.error} />
        <Card
          icon="user"
          title={t("backup.exchange.heading", { name: individual.name })}
          description={t("backup.exchange.introduction")}
        >
          <NotesSwitch individualId={individualId} />
          <MediaSwitch individualId={individualId} />
          <FormTextField
            control={form.control}
            name="senderName"
            label={t("backup.exchange.senderName")}
            hint={t("backup.exchange.senderNameHint")}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
          />
        </Card>
        <EncryptionCard />
      </FormContent>
    </FormProvider>
  );
}

export function CaregiverExchangeScreen({
  navigation,
  route,
}: StackScreenProps<"CaregiverExchange">): ReactElement {
  const { t } = useTranslation();
  const individual = useIndividual(route.params.individualId);
  return (
    <Screen title={t("backup.exchange.title")}>
      {individual && <ExchangeFlow individual={individual} onDone={() => navigation.goBack()} />}
    </Screen>
  );
}
