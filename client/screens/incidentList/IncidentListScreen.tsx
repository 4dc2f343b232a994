import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IncidentRow } from "@/components/IncidentRow";
import { MessageView } from "@/components/MessageView";
import { PagedList } from "@/components/PagedList";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { NEWEST_FIRST } from "@/constants/incidentSort";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useCategoryLabels } from "@/hooks/useCategories";
import { useIncidentCount, useIncidentPages } from "@/hooks/useIncidentPages";
import type { IncidentListItem } from "@/types/incidentQuery";
import type { StackScreenProps } from "@/types/routes";

export function IncidentListScreen({
  navigation,
  route,
}: StackScreenProps<"IncidentList">): ReactElement {
  const { title, filter } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const categoryLabels = useCategoryLabels();
  const incidentCount = useIncidentCount(filter);
  const incidentsQuery = useIncidentPages(filter, NEWEST_FIRST);
  const emptyState = filter.isMissingDetails ? "complete" : "noMatches";
  const { dateRange } = filter;
  const isSingleDay = dateRange !== undefined && dateRange.startDate === dateRange.endDate;
  const summary = [
    incidentCount !== undefined && t("common.incidentCount", { count: incidentCount }),
    dateRange && formatter.formatDateRange(dateRange),
  ]
    .filter(Boolean)
    .join(" · ");

  // Inside QueryView's render prop, this would be a new function that re-renders every row.
  function renderRow({ item }: ListRenderItemInfo<IncidentListItem>): ReactElement {
    return (
      <View style={styles.item}>
        <IncidentRow incident={item} categoryLabels={categoryLabels} isDateHidden={isSingleDay} />
      </View>
    );
  }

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
            <PagedList
              data={incidents}
              renderItem={renderRow}
              ListHeaderComponent={
                <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.item}>
                  {summary}
                </AppText>
              }
              onEndReached={incidentsQuery.loadNextPage}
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
