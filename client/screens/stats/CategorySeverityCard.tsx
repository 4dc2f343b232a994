import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarHeading } from "@/components/charts/BarHeading";
import { ChartText } from "@/components/charts/ChartText";
import { CollapsibleList } from "@/components/charts/CollapsibleList";
import { StackedBar } from "@/components/charts/StackedBar";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SEVERITIES } from "@/constants/severities";
import { useOpenIncidentList } from "@/hooks/useOpenIncidentList";
import { formatShare } from "@/lib/statistics/describeFigures";
import type { CategoryKind, Severity } from "@/types/entities";
import type {
  CategoryBreakdown,
  CategoryReference,
  CategorySeverityCount,
  StatisticsFilter,
} from "@/types/statistics";

import { BreakdownCard } from "./BreakdownCard";
import { CategoryMark } from "./CategoryMark";
import { useSeverityBreakdown } from "./useBreakdowns";

interface SeverityRowsProps {
  filter: StatisticsFilter;
  breakdown: CategoryBreakdown<CategorySeverityCount>;
}

function SeverityRows({ filter, breakdown }: SeverityRowsProps): ReactElement {
  const { t } = useTranslation();
  const openIncidentList = useOpenIncidentList(filter);
  const { kind, rows, totalCount } = breakdown;
  const maxCount = Math.max(...rows.map(({ incidentCount }) => incidentCount));

  function openSegment({ id, label }: CategoryReference, severity: Severity): void {
    openIncidentList(`${label} · ${t(`severity.names.level${severity}`)}`, {
      requiredCategoryIds: { [kind]: id },
      severities: [severity],
    });
  }

  return (
    <>
      <View aria-hidden style={styles.legend}>
        <ChartText>{t("severity.title")}</ChartText>
        {SEVERITIES.map((severity) => (
          <SeverityBadge key={severity} severity={severity} size={18} />
        ))}
      </View>
      <CollapsibleList>
        {rows.map((row) => (
          <View key={row.category.id}>
            <CategoryMark filter={filter} breakdown={breakdown} row={row}>
              <BarHeading
                label={row.category.label}
                value={formatShare(t, row.incidentCount, totalCount)}
              />
            </CategoryMark>
            <StackedBar
              label={row.category.label}
              severityCounts={row.severityCounts}
              maxCount={maxCount}
              onPressSegment={(severity) => openSegment(row.category, severity)}
            />
          </View>
        ))}
      </CollapsibleList>
    </>
  );
}

interface CategorySeverityCardProps {
  filter: StatisticsFilter;
  kind: CategoryKind;
}

export function CategorySeverityCard({ filter, kind }: CategorySeverityCardProps): ReactElement {
  const breakdownQuery = useSeverityBreakdown(filter, kind);
  return (
    <BreakdownCard kind={kind} query={breakdownQuery}>
      {(breakdown) => <SeverityRows filter={filter} breakdown={breakdown} />}
    </BreakdownCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", alignItems: "center", gap: 6 },
});
