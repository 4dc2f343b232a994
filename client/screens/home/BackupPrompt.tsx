import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useToday } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { isBackupDue, MIN_PROMPT_RECORD_COUNT } from "@/lib/backup/isBackupDue";
import { useSettingsStore } from "@/stores/settingsStore";

/** Offers a backup when one is due, and otherwise renders nothing. */
export function BackupPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const updateSettings = useUpdateSettings();
  const isDue = useSettingsStore((settings) => isBackupDue(settings, today));
  const hasBackup = useSettingsStore((settings) => settings.lastBackupAt !== null);
  const { data: recordCount = 0 } = useRepositoryQuery(
    ["backupPromptRecordCount"],
    ({ backup }) => backup.countRecords(MIN_PROMPT_RECORD_COUNT),
    { isEnabled: isDue },
  );

  if (!isDue || recordCount < MIN_PROMPT_RECORD_COUNT) {
    return null;
  }
  return (
    <Notice
      icon="archive"
      title={t("backup.prompt.title")}
      message={t(hasBackup ? "backup.prompt.outdatedMessage" : "backup.prompt.firstMessage")}
    >
      <Button
        isCompact
        variant="tonal"
        label={t("backup.prompt.accept")}
        onPress={() => navigation.navigate("Backup")}
      />
      <Button
        isCompact
        variant="text"
        label={t("backup.prompt.dismiss")}
        onPress={() => updateSettings({ backupPromptDismissedAt: Date.now() })}
      />
    </Notice>
  );
}
