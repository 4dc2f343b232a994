import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useSnapshotQuery } from "@/hooks/useSnapshotQuery";
import type { StackScreenProps } from "@/types/routes";

import { ReportForm } from "./ReportForm";

export function ReportScreen({ route }: StackScreenProps<"Report">): ReactElement {
  const { t } = useTranslation();
  const { individualId, rangeSelection = "8weeks" } = route.params;
  const individualQuery = useSnapshotQuery(({ individuals }) =>
    individuals.getIndividual(individualId),
  );
  return (
    <Screen title={t("report.screen.title")}>
      <QueryView query={individualQuery}>
        {(individual) =>
          individual && <ReportForm individual={individual} initialSelection={rangeSelection} />
        }
      </QueryView>
    </Screen>
  );
}
