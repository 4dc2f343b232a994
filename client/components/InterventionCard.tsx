import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { INTERVENTION_ICONS } from "@/constants/interventionKinds";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import {
  describeInterventionOutcome,
  describeInterventionPeriod,
} from "@/lib/statistics/describeComparisons";
import type { InterventionResult } from "@/lib/statistics/loadComparisons";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { TrendChart } from "./charts/TrendChart";
import { IconButton } from "./IconButton";
import { Notice } from "./Notice";

const PLOT_HEIGHT = 72;
const PERIODS = ["before", "after"] as const;

/** The weeks before and after one intervention, with their counts and the comparison. */
export function InterventionCard({ comparison, trend }: InterventionResult): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { intervention } = comparison;
  const { id: interventionId, individualId, kind, label, date } = intervention;
  const startLabel = t("interventions.startedOn", { date: formatter.formatShortDate(date) });
  return (
    <Card
      icon={INTERVENTION_ICONS[kind]}
      title={label}
      description={`${t(`interventions.kinds.${kind}`)} · ${formatter.formatDate(date)}`}
      trailing={
        <IconButton
          icon="edit-2"
          label={t("interventions.editNamed", { label })}
          onPress={() =>
            navigation.navigate("InterventionEditor", { individualId, interventionId })
          }
          style={styles.editButton}
        />
      }
    >
      {trend.buckets.some(({ loggedDayCount }) => loggedDayCount > 0) && (
        <TrendChart
          trend={trend}
          filter={{ individualId }}
          interventions={[{ ...intervention, label: startLabel }]}
          plotHeight={PLOT_HEIGHT}
        />
      )}
      <View style={styles.periods}>
        {PERIODS.map((period) => (
          <AppText key={period} variant="bodySmall" weight="medium">
            {describeInterventionPeriod(t, comparison, period)}
          </AppText>
        ))}
      </View>
      <Notice {...describeInterventionOutcome(t, formatter, comparison)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: { margin: -10 },
  periods: { gap: SPACING.xs },
});
