import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import type { BackupReport } from "@/lib/backup/writeBackupEntries";
import { findErrorCode } from "@/lib/findErrorCode";

export function BackupErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const code = findErrorCode(error, ["storageFull", "backupUnverified", "backupTooLarge"]);
  return (
    <Notice
      tone="error"
      title={t(`backup.errors.${code}.title`)}
      message={t(`backup.errors.${code}.message`)}
    />
  );
}

export function MissingMediaNotice({ report }: { report: BackupReport }): ReactNode {
  const { t } = useTranslation();
  const count = report.missingMediaCount;
  return count > 0 && <Notice tone="error" message={t("backup.missingMedia", { count })} />;
}
