import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useIndividuals } from "@/hooks/useIndividuals";
import type { StackScreenProps } from "@/types/routes";

import { ExportForm } from "./ExportForm";

export function ExportScreen({ navigation, route }: StackScreenProps<"Export">): ReactElement {
  const { t } = useTranslation();
  const individualsQuery = useIndividuals();
  return (
    <Screen title={t("csvExport.title")}>
      <QueryView query={individualsQuery}>
        {(individuals) =>
          individuals.length === 0 ? (
            <MessageView
              icon="share"
              title={t("csvExport.empty.title")}
              message={t("csvExport.empty.message")}
            >
              <Button
                icon="user-plus"
                label={t("csvExport.empty.action")}
                onPress={() => navigation.navigate("IndividualEditor")}
              />
            </MessageView>
          ) : (
            <ExportForm individuals={individuals} openIndividualId={route.params?.individualId} />
          )
        }
      </QueryView>
    </Screen>
  );
}
