import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CategoryFilterSheet, countSelectedCategories } from "@/components/CategoryFilterSheet";
import { Chip } from "@/components/Chip";
import { DateRangeSheet } from "@/components/DateRangeSheet";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";

import { SeverityFilterSheet } from "./SeverityFilterSheet";
import type { TableFilter } from "./tableFilter";

interface TableFilterBarProps {
  filter: TableFilter;
  matchCount: number | undefined;
  onChange: (changes: Partial<TableFilter>) => void;
}

export function TableFilterBar({
  filter,
  matchCount,
  onChange,
}: TableFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openSheet, setOpenSheet] = useState<"dateRange" | "severity" | "category" | null>(null);
  const { rangeSelection, severities, categoryFilter, isMissingDetails } = filter;
  const rangeLabel = formatter.formatRangeSelection(rangeSelection);
  const categoryCount = countSelectedCategories(categoryFilter);
  const closeSheet = (): void => setOpenSheet(null);
  const countLabel =
    matchCount === undefined ? undefined : t("common.incidentCount", { count: matchCount });
  useChangeAnnouncement(countLabel);

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.row}
      >
        <Chip
          icon="calendar"
          label={rangeLabel}
          aria-label={t("table.filters.dateRange", { range: rangeLabel })}
          isSelected={rangeSelection !== "all"}
          onPress={() => setOpenSheet("dateRange")}
        />
        <Chip
          label={`${t("severity.title")} ${severities.join(", ")}`.trim()}
          trailingIcon={severities.length === 0 ? "chevron-down" : undefined}
          isSelected={severities.length > 0}
          onPress={() => setOpenSheet("severity")}
        />
        <Chip
          icon="filter"
          label={categoryCount === 0 ? t("table.filters.more") : String(categoryCount)}
          aria-label={t("table.filters.moreName", { count: categoryCount })}
          isSelected={categoryCount > 0}
          onPress={() => setOpenSheet("category")}
        />
      </ScrollView>
      <View style={[styles.row, styles.countRow]}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {countLabel}
        </AppText>
        <Chip
          role="checkbox"
          icon={isMissingDetails ? "check" : "edit-3"}
          label={t("table.filters.missingDetails")}
          isSelected={isMissingDetails}
          onPress={() => onChange({ isMissingDetails: !isMissingDetails })}
        />
      </View>

      {openSheet === "dateRange" && (
        <DateRangeSheet
          selection={rangeSelection}
          onChange={(selection) => onChange({ rangeSelection: selection })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "severity" && (
        <SeverityFilterSheet
          severities={severities}
          matchCount={matchCount}
          onChange={(selection) => onChange({ severities: selection })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "category" && (
        <CategoryFilterSheet
          filter={categoryFilter}
          matchCount={matchCount}
          onChange={(selection) => onChange({ categoryFilter: selection })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: SPACING.lg },
  countRow: { flexWrap: "wrap", justifyContent: "space-between" },
});
