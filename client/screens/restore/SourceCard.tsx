import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { useFormatter } from "@/contexts/LocaleContext";
import { toLocalDate, toLocalTime } from "@/lib/dates/localDate";
import type { BackupManifest } from "@/types/backup";

interface SourceCardProps {
  manifest: BackupManifest;
  children?: ReactNode;
}

/** States who made the file and when. */
export function SourceCard({
  manifest: { senderName, createdAt },
  children,
}: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  return (
    <Card
      icon={senderName === null ? "archive" : "inbox"}
      title={
        senderName === null
          ? t("restore.preview.backupTitle")
          : t("restore.preview.exchangeTitle", { name: senderName })
      }
      description={t("restore.preview.createdAt", {
        date: formatDate(toLocalDate(createdAt)),
        time: formatTime(toLocalTime(createdAt)),
      })}
    >
      {children}
    </Card>
  );
}
