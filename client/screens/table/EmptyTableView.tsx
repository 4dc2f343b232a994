import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FirstIncidentButton } from "@/components/FirstIncidentButton";
import { MessageView } from "@/components/MessageView";
import { SPACING } from "@/constants/theme";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useIndividual } from "@/hooks/useIndividuals";

import { EMPTY_TABLE_FILTER, type TableFilter } from "./tableFilter";

interface EmptyTableViewProps {
  onChangeFilter: (filter: TableFilter) => void;
}

export function EmptyTableView({ onChangeFilter }: EmptyTableViewProps): ReactElement {
  const { t } = useTranslation();
  const { id: individualId } = useCurrentIndividual();
  const hasIncidents = Boolean(useIndividual(individualId)?.lastIncident);
  return (
    <View style={styles.container}>
      {hasIncidents ? (
        <MessageView
          isInline
          icon="filter"
          title={t("table.noResults.title")}
          message={t("table.noResults.message")}
        >
          <Button
            variant="tonal"
            label={t("table.noResults.showAll")}
            onPress={() => onChangeFilter(EMPTY_TABLE_FILTER)}
          />
        </MessageView>
      ) : (
        <MessageView
          isInline
          icon="list"
          title={t("table.empty.title")}
          message={t("table.empty.message")}
        >
          <FirstIncidentButton />
        </MessageView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxxl },
});
