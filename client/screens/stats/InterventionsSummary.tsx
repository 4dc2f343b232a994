import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InterventionCard } from "@/components/InterventionCard";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { useInterventionResults } from "@/hooks/useComparisons";
import type { DateRangeSelection } from "@/types/dates";

interface InterventionsSummaryProps {
  individualId: string;
  rangeSelection: DateRangeSelection;
}

/** The latest intervention, and links to the others and to the report. */
export function InterventionsSummary({
  individualId,
  rangeSelection,
}: InterventionsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resultsQuery = useInterventionResults(individualId);
  return (
    <>
      <QueryView query={resultsQuery} isInline>
        {(results) =>
          results[0] ? (
            <>
              <InterventionCard {...results[0]} />
              <ListRow
                hasChevron
                icon="flag"
                title={t("interventions.all")}
                subtitle={t("interventions.count", { count: results.length })}
                onPress={() => navigation.navigate("Interventions", { individualId })}
              />
            </>
          ) : (
            <ListRow
              hasChevron
              icon="flag"
              title={t("interventions.add")}
              subtitle={t("interventions.prompt")}
              onPress={() => navigation.navigate("InterventionEditor", { individualId })}
            />
          )
        }
      </QueryView>
      <ListRow
        hasChevron
        icon="file-text"
        title={t("stats.report.title")}
        subtitle={t("stats.report.subtitle")}
        onPress={() => navigation.navigate("Report", { individualId, rangeSelection })}
      />
    </>
  );
}
