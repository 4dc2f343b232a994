import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentIndividual } from "@/contexts/IndividualContext";

import { Button } from "./Button";

/** The next step on a tab of an individual who has no incidents. */
export function FirstIncidentButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: individualId } = useCurrentIndividual();
  return (
    <Button
      icon="plus"
      label={t("table.empty.add")}
      onPress={() => navigation.navigate("IncidentEditor", { individualId })}
    />
  );
}
