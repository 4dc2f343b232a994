import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CategoryIcon } from "@/components/CategoryIcon";
import { ChartMark } from "@/components/charts/ChartMark";
import { RADII, SPACING } from "@/constants/theme";
import { useInsetColor } from "@/contexts/ThemeContext";
import { useOpenIncidentList } from "@/hooks/useOpenIncidentList";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { formatPercentage } from "@/lib/statistics/formatNumbers";
import { loadSequences } from "@/lib/statistics/loadFigures";
import type { CategorySequence, Overview } from "@/types/statistics";

import { QueryCard } from "./QueryCard";

interface SequenceRowProps {
  overview: Overview;
  sequence: CategorySequence;
}

function SequenceRow({ overview, sequence }: SequenceRowProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useInsetColor();
  const openIncidentList = useOpenIncidentList(overview.filter);
  const { precipitator, behaviour, response, incidentCount } = sequence;
  const percentage = formatPercentage(incidentCount, overview.period.incidentCount);
  const title = t("stats.sequences.label", {
    precipitator: precipitator.label,
    behaviour: behaviour.label,
    response: response.label,
  });
  const requiredCategoryIds = {
    precipitator: precipitator.id,
    behaviour: behaviour.id,
    response: response.id,
  };
  return (
    <ChartMark
      label={`${title}: ${t("common.incidentCount", { count: incidentCount })}, ${percentage}`}
      incidentCount={incidentCount}
      onPress={() => openIncidentList(title, { requiredCategoryIds })}
      style={[styles.row, styles.tile, { backgroundColor }]}
    >
      <View style={styles.steps}>
        {[precipitator, behaviour, response].map(({ id, icon, label }, index) => (
          <View key={id} style={styles.row}>
            <CategoryIcon name={icon} size={18} />
            <AppText variant={index === 0 ? "label" : "bodySmall"}>{label}</AppText>
          </View>
        ))}
      </View>
      <View>
        <AppText variant="heading" align="right">
          {t("stats.number", { value: incidentCount })}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="right">
          {percentage}
        </AppText>
      </View>
    </ChartMark>
  );
}

export function SequencesCard({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const sequencesQuery = useRepositoryQuery(["sequences", overview.filter], (repositories) =>
    loadSequences(repositories, overview.filter),
  );
  return (
    <QueryCard
      icon="git-commit"
      title={t("stats.sequences.title")}
      query={sequencesQuery}
      describeData={({ length }) => t(`stats.sequences.${length > 0 ? "description" : "empty"}`)}
    >
      {(sequences) =>
        sequences.length > 0 && (
          <View style={styles.list}>
            {sequences.map((sequence, index) => (
              <SequenceRow key={index} overview={overview} sequence={sequence} />
            ))}
          </View>
        )
      }
    </QueryCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  tile: { paddingHorizontal: 14, paddingVertical: SPACING.md, borderRadius: RADII.row },
  steps: { flex: 1, gap: SPACING.xs },
});
