import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SeverityBadge } from "@/components/SeverityBadge";
import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useInsetColor } from "@/contexts/ThemeContext";
import { useIndividuals } from "@/hooks/useIndividuals";
import type { ImportPlan } from "@/lib/csv/import/planImport";
import type { IncidentCsvRow } from "@/lib/csv/import/types";

const SAMPLE_ROW_COUNT = 5;

function SampleRow({
  row,
  individualName,
}: {
  row: IncidentCsvRow;
  individualName: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const backgroundColor = useInsetColor();
  const date = formatter.formatDate(row.localDate);
  const start =
    row.localTime === null
      ? t("common.dateWithUnknownTime", { date })
      : `${date}, ${formatter.formatTime(row.localTime)}`;
  const details = [
    individualName,
    row.durationMin !== null && formatter.formatDuration(row.durationMin),
    ...CATEGORY_KINDS.map((kind) => row[`${kind}Labels`].join(", ")),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <View
      accessible
      role="group"
      aria-label={[start, formatter.formatSeverity(row.severity), details, row.note].join(". ")}
      style={[styles.row, { backgroundColor }]}
    >
      <SeverityBadge severity={row.severity} size={32} />
      <View style={styles.text}>
        <AppText variant="label">{start}</AppText>
        <AppText variant="caption">{details}</AppText>
        {row.note !== "" && (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {row.note}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function SampleRowsCard({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const { data: storedIndividuals = [] } = useIndividuals();
  const individuals = [...storedIndividuals, ...plan.newIndividuals];
  return (
    <Card icon="eye" title={t("csvImport.preview.sampleTitle")}>
      {plan.newRows.slice(0, SAMPLE_ROW_COUNT).map(({ row, individualId }) => (
        <SampleRow
          key={row.lineNumber}
          row={row}
          individualName={individuals.find(({ id }) => id === individualId)?.name}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  text: { flex: 1, gap: 2 },
});
