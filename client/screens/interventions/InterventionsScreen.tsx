import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { InterventionCard } from "@/components/InterventionCard";
import { MessageView } from "@/components/MessageView";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { contentStyles } from "@/components/ScrollContent";
import { useInterventionResults } from "@/hooks/useComparisons";
import { useIndividual } from "@/hooks/useIndividuals";
import type { StackScreenProps } from "@/types/routes";

const INITIAL_CARD_COUNT = 3;

export function InterventionsScreen({
  navigation,
  route,
}: StackScreenProps<"Interventions">): ReactElement {
  const { t } = useTranslation();
  const { individualId } = route.params;
  const name = useIndividual(individualId)?.name ?? "";
  const resultsQuery = useInterventionResults(individualId);
  const addButton = (
    <Button
      icon="plus"
      label={t("interventions.add")}
      onPress={() => navigation.navigate("InterventionEditor", { individualId })}
    />
  );
  return (
    <Screen title={t("interventions.titleWithName", { name })}>
      <QueryView query={resultsQuery}>
        {(results) =>
          results.length === 0 ? (
            <MessageView
              icon="flag"
              title={t("interventions.empty.title")}
              message={t("interventions.empty.message")}
            >
              {addButton}
            </MessageView>
          ) : (
            <>
              <FlatList
                data={results}
                keyExtractor={({ comparison }) => comparison.intervention.id}
                renderItem={({ item }) => <InterventionCard {...item} />}
                initialNumToRender={INITIAL_CARD_COUNT}
                ListHeaderComponent={
                  <AppText variant="bodySmall" color="onSurfaceVariant">
                    {t("interventions.introduction")}
                  </AppText>
                }
                contentContainerStyle={contentStyles.column}
              />
              <BottomBar>{addButton}</BottomBar>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
