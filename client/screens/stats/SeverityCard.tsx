import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarChart, type BarDatum } from "@/components/charts/BarChart";
import { ChartText } from "@/components/charts/ChartText";
import { useChartMetrics } from "@/components/charts/useChartMetrics";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SEVERITIES } from "@/constants/severities";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useOpenIncidentList } from "@/hooks/useOpenIncidentList";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { describeSeverityCounts } from "@/lib/statistics/describeFigures";
import { formatPercentage } from "@/lib/statistics/formatNumbers";
import { sumBy } from "@/lib/sumBy";
import type { SeverityCounts, StatisticsFilter } from "@/types/statistics";

import { QueryCard } from "./QueryCard";

const PLOT_HEIGHT = 96;

export function SeverityCard({ filter }: { filter: StatisticsFilter }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { severityColors } = useTheme();
  const { width } = useChartMetrics();
  const openIncidentList = useOpenIncidentList(filter);
  const countsQuery = useRepositoryQuery(["severityCounts", filter], ({ statistics }) =>
    statistics.countBySeverity(filter),
  );

  function listBars(counts: SeverityCounts): BarDatum[] {
    const totalCount = sumBy(SEVERITIES, (severity) => counts[severity]);
    return SEVERITIES.map((severity) => {
      const count = counts[severity];
      const title = formatter.formatSeverity(severity);
      const percentage = formatPercentage(count, totalCount);
      return {
        label: `${title}: ${t("common.incidentCount", { count })}, ${percentage}`,
        incidentCount: count,
        fill: severityColors[severity].fill,
        onPress: () => openIncidentList(title, { severities: [severity] }),
        footer: (
          <View style={styles.footer}>
            <SeverityBadge severity={severity} size={24} />
            <ChartText adjustsFontSizeToFit>{percentage}</ChartText>
          </View>
        ),
      };
    });
  }

  return (
    <QueryCard
      icon="activity"
      title={t("stats.severity.title")}
      query={countsQuery}
      describeData={(counts) => describeSeverityCounts(t, counts)}
    >
      {(counts) => <BarChart bars={listBars(counts)} width={width} plotHeight={PLOT_HEIGHT} />}
    </QueryCard>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.sm },
});
