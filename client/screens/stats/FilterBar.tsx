import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import {
  type CategoryFilter,
  CategoryFilterSheet,
  countSelectedCategories,
} from "@/components/CategoryFilterSheet";
import { Chip } from "@/components/Chip";
import { BUSY_INDICATOR_DELAY_MS, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useCategoryLabels } from "@/hooks/useCategories";
import { useHasDelayElapsed } from "@/hooks/useHasDelayElapsed";
import type { Overview } from "@/types/statistics";

interface FilterBarProps {
  filter: CategoryFilter;
  /** Undefined while it loads. */
  overview: Overview | undefined;
  /** True while `overview` belongs to the previous range or filter. */
  isLoading: boolean;
  onChange: (filter: CategoryFilter) => void;
}

function SelectedLabels({ filter }: Pick<FilterBarProps, "filter">): ReactElement {
  const labels = useCategoryLabels();
  return (
    <AppText variant="caption" color="primary" numberOfLines={2}>
      {Object.values(filter)
        .flat()
        .map((id) => labels.get(id))
        .join(" · ")}
    </AppText>
  );
}

export function FilterBar({ filter, overview, isLoading, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const isLoadSlow = useHasDelayElapsed(BUSY_INDICATOR_DELAY_MS, isLoading);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countSelectedCategories(filter);
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {overview && formatter.formatDateRange(overview.filter.dateRange)}
        </AppText>
        {count > 0 && <SelectedLabels filter={filter} />}
      </View>
      {isLoadSlow && (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label={t("common.loading")}
          color={colors.primary}
        />
      )}
      <Chip
        icon="filter"
        label={count > 0 ? t("stats.filter.active", { count }) : t("stats.filter.open")}
        isSelected={count > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CategoryFilterSheet
          filter={filter}
          matchCount={overview?.period.incidentCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginVertical: -SPACING.xs },
  summary: { flex: 1, paddingLeft: SPACING.xs },
});
