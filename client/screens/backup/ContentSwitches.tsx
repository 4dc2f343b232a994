import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/SwitchRow";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { formatByteCount } from "@/lib/files/formatByteCount";
import type { ExchangeFormValues } from "@/lib/validation/backup";

/** Covers every individual when `individualId` is null. */
export function MediaSwitch({ individualId }: { individualId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<ExchangeFormValues, "hasMedia">({
    name: "hasMedia",
  }).field;
  const { data: size } = useRepositoryQuery(["backupSize", individualId], ({ backup }) =>
    backup.measureRecords(individualId),
  );
  return (
    <SwitchRow
      label={t("backup.includeMedia")}
      description={
        size &&
        t("backup.mediaSize", { count: size.mediaCount, size: formatByteCount(size.mediaBytes) })
      }
      isOn={value}
      onChange={onChange}
    />
  );
}

export function NotesSwitch({ individualId }: { individualId: string }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<ExchangeFormValues, "hasNotes">({
    name: "hasNotes",
  }).field;
  const { data: counts } = useRepositoryQuery(["recordCounts", individualId], ({ individuals }) =>
    individuals.countRecords(individualId),
  );
  return (
    <SwitchRow
      label={t("backup.exchange.includeNotes")}
      description={counts && t("backup.exchange.noteCount", { count: counts.noteCount })}
      isOn={value}
      onChange={onChange}
    />
  );
}
