import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IntakeChart } from "@/components/charts/IntakeChart";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { describeIntake } from "@/lib/statistics/describeFigures";
import { countUnloggedDays, INTAKE_FACTORS } from "@/lib/statistics/intake";
import type { Overview } from "@/types/statistics";

import { RangePager } from "./RangePager";
import { usePagedRange } from "./usePagedRange";

const PAGE_DAY_COUNT = 14;

export function IntakeCard({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pagedRange = usePagedRange(overview.filter.dateRange, PAGE_DAY_COUNT);
  const unloggedDayCount = countUnloggedDays(overview);
  return (
    <Card icon="coffee" title={t("stats.intake.title")} description={t("stats.intake.description")}>
      <RangePager {...pagedRange} />
      <IntakeChart overview={overview} dateRange={pagedRange.pageRange} />
      <View style={[styles.totals, { backgroundColor: colors.background }]}>
        <AppText role="heading" variant="label">
          {t("stats.intake.totalsTitle")}
        </AppText>
        {INTAKE_FACTORS.map((factor) => (
          <View key={factor} accessible style={[styles.group, { borderColor: colors.divider }]}>
            {describeIntake(t, overview, factor).map((line) => (
              <AppText key={line} variant="caption" color="onSurfaceVariant">
                {line}
              </AppText>
            ))}
          </View>
        ))}
        {unloggedDayCount > 0 && (
          <View style={[styles.group, { borderColor: colors.divider }]}>
            <AppText variant="caption" color="onSurfaceVariant">
              {t("stats.intake.unlogged", { count: unloggedDayCount })}
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.sm, padding: 14, borderRadius: RADII.row },
  group: { gap: SPACING.xs, paddingTop: SPACING.sm, borderTopWidth: 1 },
});
