import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { showActionMenu } from "@/stores/dialogStore";

const MENU_ITEMS = [
  { key: "report", icon: "file-text", routeName: "Report" },
  { key: "export", icon: "share", routeName: "Export" },
  { key: "send", icon: "send", routeName: "CaregiverExchange" },
  { key: "interventions", icon: "flag", routeName: "Interventions" },
  { key: "severityDescriptions", icon: "sliders", routeName: "SeverityDescriptions" },
  { key: "edit", icon: "edit-2", routeName: "IndividualEditor" },
] as const;

export function IndividualMenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const individual = useCurrentIndividual();

  function openMenu(): void {
    showActionMenu({
      title: individual.name,
      actions: MENU_ITEMS.map(({ key, icon, routeName }) => ({
        label: t(`individual.menu.${key}`),
        icon,
        onPress: () => navigation.navigate(routeName, { individualId: individual.id }),
      })),
    });
  }

  return <IconButton icon="more-horizontal" label={t("common.moreOptions")} onPress={openMenu} />;
}
