import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { SwitchRow } from "@/components/SwitchRow";
import { useFormatter } from "@/contexts/LocaleContext";
import { describeRecord, describeRecordType } from "@/lib/backup/describeRecord";
import { toggleValue } from "@/lib/toggleValue";
import type { MergeSummary } from "@/types/merge";

interface DeletedRecordsCardProps {
  summary: MergeSummary;
  restoredIds: string[];
  onChange: (restoredIds: string[]) => void;
}

export function DeletedRecordsCard({
  summary: { deletedRecords, labels },
  restoredIds,
  onChange,
}: DeletedRecordsCardProps): ReactElement {
  const { t } = useTranslation();
  const context = { t, formatter: useFormatter(), labels };
  const deletedIds = deletedRecords.map(({ record }) => record.id);
  const selectedIds = new Set(restoredIds);
  return (
    <Card
      icon="trash-2"
      title={t("restore.deleted.title")}
      description={t("restore.deleted.message")}
    >
      {deletedIds.length > 1 && (
        <SwitchRow
          label={t("restore.deleted.restoreAll")}
          isOn={deletedIds.every((id) => selectedIds.has(id))}
          onChange={(isOn) => onChange(isOn ? deletedIds : [])}
        />
      )}
      <ExpandableList
        items={deletedRecords}
        pageSize={10}
        renderItem={(item) => (
          <SwitchRow
            key={item.record.id}
            label={describeRecord(context, item)}
            description={describeRecordType(context, item)}
            isOn={selectedIds.has(item.record.id)}
            onChange={() => onChange(toggleValue(restoredIds, item.record.id))}
          />
        )}
      />
    </Card>
  );
}
