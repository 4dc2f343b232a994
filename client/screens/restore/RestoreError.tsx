import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { MAX_JSON_BYTES, MAX_RECORD_COUNT } from "@/lib/backup/format/limits";
import { formatByteCount } from "@/lib/files/formatByteCount";
import { findErrorCode } from "@/lib/findErrorCode";

export function describeRestoreError(
  t: TFunction,
  error: Error,
): { title: string; message: string } {
  const code = findErrorCode(error, [
    "invalidArchive",
    "foreignArchive",
    "backupTooNew",
    "unsafeArchiveEntry",
    "backupTooLarge",
    "storageFull",
    "previewOutdated",
  ]);
  const limits = { maxRecordCount: MAX_RECORD_COUNT, maxSize: formatByteCount(MAX_JSON_BYTES) };
  return {
    title: t(`restore.errors.${code}.title`),
    message: t(`restore.errors.${code}.message`, limits),
  };
}

export function RestoreError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return error && <Notice tone="error" {...describeRestoreError(t, error)} />;
}
