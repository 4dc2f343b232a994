import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { countConflictsByTable, describeCounts } from "@/lib/backup/describeCounts";
import type { IconName } from "@/types/icons";
import type { MergeSummary, TableCounts } from "@/types/merge";

interface OutcomeRowProps {
  icon: IconName;
  label: string;
  counts: TableCounts;
}

function OutcomeRow({ icon, label, counts }: OutcomeRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const description = describeCounts(t, formatter, counts) || t("restore.values.none");
  return (
    <View accessible style={styles.row}>
      <IconBadge name={icon} />
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
    </View>
  );
}

export function OutcomesCard({
  summary: { counts, conflicts },
}: {
  summary: MergeSummary;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      icon="list"
      title={t("restore.preview.summaryTitle")}
      description={t("restore.preview.summaryMessage")}
    >
      <OutcomeRow icon="plus" label={t("restore.preview.outcomes.new")} counts={counts.new} />
      <OutcomeRow
        icon="refresh-cw"
        label={t("restore.preview.outcomes.updated")}
        counts={counts.updated}
      />
      <OutcomeRow
        icon="check"
        label={t("restore.preview.outcomes.unchanged")}
        counts={counts.unchanged}
      />
      <OutcomeRow
        icon="columns"
        label={t("restore.conflicts.title")}
        counts={countConflictsByTable(conflicts)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1 },
});
