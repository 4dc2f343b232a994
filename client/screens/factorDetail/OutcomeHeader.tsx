import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";
import { describeFactorOutcome } from "@/lib/statistics/describeComparisons";
import type { FactorComparison } from "@/types/comparisons";

export function OutcomeHeader({ comparison }: { comparison: FactorComparison }): ReactElement {
  const { t } = useTranslation();
  const { title, message } = describeFactorOutcome(t, comparison);
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">
        {comparison.state === "insufficientData" ? t("comparisons.detail.keepLogging") : message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
