import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IncidentRow } from "@/components/IncidentRow";
import { MessageView } from "@/components/MessageView";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { NEWEST_FIRST } from "@/constants/incidentSort";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useCategoryLabels } from "@/hooks/useCategories";
import { useIncidentCount, useIncidentPages } from "@/hooks/useIncidentPages";
import type { StackScreenProps } from "@/types/routes";

export function IncidentListScreen({
  navigation,
  route,
}: StackScreenProps<"IncidentList">): ReactElement {
  const { title, filter } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const categoryLabels = useCategoryLabels();
  const incidentCount = useIncidentCount(filter);
  const incidentsQuery = useIncidentPages(filter, NEWEST_FIRST);
  const emptyState = filter.isMissingDetails ? "complete" : "noMatches";
  const summary = [
    incidentCount !== undefined && t("common.incidentCount", { count: incidentCount }),
    filter.dateRange && formatter.formatDateRange(filter.dateRange),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Screen title={title}>
      <QueryView query={incidentsQuery}>
        {(incidents) =>
          incidents.length === 0 ? (
            <MessageView
              icon={filter.isMissingDetails ? "check" : "list"}
              title={t(`table.emptyList.${emptyState}.title`)}
              message={t(`table.emptyList.${emptyState}.message`)}
            >
              <Button label={t("common.goBack")} onPress={() => navigation.goBack()} />
            </MessageView>
          ) : (
            <FlashList
              data={incidents}
              // With a keyExtractor, FlashList 2.0.2 can keep the cell of a deleted item mounted.
              renderItem={({ item }) => (
                <View style={styles.item}>
                  <IncidentRow incident={item} categoryLabels={categoryLabels} />
                </View>
              )}
              ListHeaderComponent={
                <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.item}>
                  {summary}
                </AppText>
              }
              onEndReached={incidentsQuery.loadNextPage}
              onEndReachedThreshold={1}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xxl }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
