import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useFactorComparisons } from "@/hooks/useComparisons";
import { describeFactorOutcome } from "@/lib/statistics/describeComparisons";
import type { FactorComparison } from "@/types/comparisons";

import { QueryCard } from "./QueryCard";

/** The detail screen lists the rest. */
const MAX_REQUIREMENT_COUNT = 3;

interface FactorRowProps {
  individualId: string;
  comparison: FactorComparison;
}

function FactorRow({ individualId, comparison }: FactorRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { factor, state } = comparison;
  const name = t(`comparisons.factors.${factor}.title`);
  const { title, message } = describeFactorOutcome(t, comparison, MAX_REQUIREMENT_COUNT);
  const backgroundColor = state === "pattern" ? colors.primaryContainer : colors.background;
  return (
    <Touchable
      aria-label={`${name}. ${title}. ${message}`}
      accessibilityHint={t("comparisons.card.openHint")}
      feedback="dim"
      onPress={() => navigation.navigate("FactorDetail", { individualId, factor })}
      style={[styles.row, { backgroundColor }]}
    >
      <View style={styles.text}>
        <AppText variant="caption" weight="semibold" color="primary">
          {name}
        </AppText>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {message}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function FactorsCard({ individualId }: { individualId: string }): ReactElement {
  const { t } = useTranslation();
  const comparisonsQuery = useFactorComparisons(individualId);
  return (
    <QueryCard
      icon="columns"
      title={t("comparisons.card.title")}
      query={comparisonsQuery}
      describeData={() => t("comparisons.card.description")}
    >
      {(comparisons) => (
        <View style={styles.list}>
          {comparisons.map((comparison) => (
            <FactorRow
              key={comparison.factor}
              individualId={individualId}
              comparison={comparison}
            />
          ))}
        </View>
      )}
    </QueryCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADII.row,
  },
  text: { flex: 1, gap: 2 },
});
