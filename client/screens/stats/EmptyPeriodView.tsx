import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { countSelectedCategories } from "@/components/CategoryFilterSheet";
import { FirstIncidentButton } from "@/components/FirstIncidentButton";
import { MessageView } from "@/components/MessageView";
import { describeCoverage } from "@/lib/statistics/describeFigures";
import type { Overview } from "@/types/statistics";

interface EmptyPeriodViewProps {
  overview: Overview;
  isAllTime: boolean;
  onClearFilter: () => void;
  onSelectAllTime: () => void;
}

export function EmptyPeriodView({
  overview: { filter, period },
  isAllTime,
  onClearFilter,
  onSelectAllTime,
}: EmptyPeriodViewProps): ReactElement {
  const { t } = useTranslation();
  const isFiltered = countSelectedCategories(filter) > 0;
  return (
    <View style={styles.container}>
      <MessageView
        isInline
        icon={isFiltered ? "filter" : "bar-chart-2"}
        title={t("stats.empty.title")}
        message={
          isFiltered
            ? t("stats.empty.filteredMessage")
            : t("stats.empty.message", { coverage: describeCoverage(t, period) })
        }
      >
        {isFiltered && (
          <Button variant="tonal" label={t("stats.filter.clear")} onPress={onClearFilter} />
        )}
        {!isAllTime && (
          <Button
            variant={isFiltered ? "text" : "tonal"}
            label={t("stats.empty.showAllTime")}
            onPress={onSelectAllTime}
          />
        )}
        {isAllTime && !isFiltered && <FirstIncidentButton />}
      </MessageView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center" },
});
