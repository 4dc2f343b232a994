import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import {
  type CategoryFilter,
  CategoryFilterSheet,
  countSelectedCategories,
} from "@/components/CategoryFilterSheet";
import { Chip } from "@/components/Chip";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useCategoryLabels } from "@/hooks/useCategories";
import type { Overview } from "@/types/statistics";

interface FilterBarProps {
  filter: CategoryFilter;
  /** Undefined while it loads. */
  overview: Overview | undefined;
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

export function FilterBar({ filter, overview, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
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
