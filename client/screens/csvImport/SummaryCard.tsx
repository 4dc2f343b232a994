import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import type { ImportPlan } from "@/lib/csv/import/planImport";
import type { IconName } from "@/types/icons";

function SummaryLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color="onSurfaceVariant" />
      </View>
      <AppText variant="bodySmall">{text}</AppText>
    </View>
  );
}

/** Accounts for every row of the file that is readable. */
export function SummaryCard({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatList } = useFormatter();
  const { newRows, newIndividuals } = plan;
  const lines = [
    { key: "duplicates", icon: "check-circle", count: plan.duplicateCount },
    { key: "excludedRows", icon: "slash", count: plan.excludedRowCount },
    { key: "newDailyLogs", icon: "sun", count: plan.newDailyLogs.length },
    { key: "keptDailyLogs", icon: "shield", count: plan.keptDailyLogCount },
    {
      key: "unknownTimes",
      icon: "clock",
      count: newRows.filter(({ row }) => row.localTime === null).length,
    },
    {
      key: "overflowRows",
      icon: "file-text",
      count: newRows.filter(({ row }) => row.hasOverflowText).length,
    },
    { key: "overflowLabels", icon: "tag", count: plan.overflowLabelCount },
    { key: "skippedRows", icon: "minus-circle", count: plan.table.skippedRowCount },
  ] as const;
  if (newRows.length === 0 && lines.every(({ count }) => count === 0)) {
    return null;
  }

  return (
    <Card
      icon="download"
      title={t("csvImport.preview.newCount", { count: newRows.length })}
      description={newRows.length > 0 ? formatDateRange(plan.dateRange) : undefined}
    >
      {newIndividuals.length > 0 && (
        <SummaryLine
          icon="user-plus"
          text={t("csvImport.preview.newIndividuals", {
            names: formatList(newIndividuals.map(({ name }) => name)),
          })}
        />
      )}
      {lines
        .filter(({ count }) => count > 0)
        .map(({ key, icon, count }) => (
          <SummaryLine key={key} icon={icon} text={t(`csvImport.preview.${key}`, { count })} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACING.sm },
  icon: { padding: 2 },
});
