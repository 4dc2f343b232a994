import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { Notice } from "@/components/Notice";
import { useFormatter } from "@/contexts/LocaleContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { describeCounts } from "@/lib/backup/describeCounts";
import type { ConsentSetting } from "@/lib/backup/restoreSettings";
import type { MergeSummary } from "@/types/merge";

const SETTING_ICONS = { reminderOn: "bell", appLockOn: "lock" } as const;

interface ResultStepProps {
  summary: MergeSummary;
  skippedSettings: ConsentSetting[];
  onDone: () => void;
}

export function ResultStep({ summary, skippedSettings, onDone }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const addedRecords = describeCounts(t, formatter, summary.counts.new);
  const updatedRecords = describeCounts(t, formatter, summary.counts.updated);
  const sentences = [
    addedRecords && t("restore.result.added", { records: addedRecords }),
    updatedRecords && t("restore.result.updated", { records: updatedRecords }),
    summary.conflicts.length > 0 && t("restore.result.decided"),
  ].filter(Boolean);
  const title = t(addedRecords ? "restore.result.title" : "restore.result.unchangedTitle");
  const missingCount = summary.missingMedia.length;
  useAnnouncement(title);

  return (
    <MessageView
      icon="check"
      title={title}
      message={sentences.join(" ") || t("restore.result.unchanged")}
    >
      {missingCount > 0 && (
        <Notice tone="error" message={t("restore.missingMedia.result", { count: missingCount })} />
      )}
      {skippedSettings.map((name) => (
        <Notice key={name} icon={SETTING_ICONS[name]} message={t(`restore.result.${name}`)} />
      ))}
      <Button label={t("common.done")} onPress={onDone} />
    </MessageView>
  );
}
