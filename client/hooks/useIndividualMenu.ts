import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showActionMenu } from "@/stores/dialogStore";
import type { Individual } from "@/types/entities";

const MENU_ITEMS = [
  { key: "report", icon: "file-text", routeName: "Report" },
  { key: "export", icon: "share", routeName: "Export" },
  { key: "send", icon: "send", routeName: "CaregiverExchange" },
  { key: "interventions", icon: "flag", routeName: "Interventions" },
  { key: "severityDescriptions", icon: "sliders", routeName: "SeverityDescriptions" },
  { key: "edit", icon: "edit-2", routeName: "IndividualEditor" },
  { key: "delete", icon: "trash-2", routeName: "IndividualDeletion" },
] as const;

/** Returns a function that opens the menu of actions on `individual`. */
export function useIndividualMenu(individual: Individual): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return () =>
    showActionMenu({
      title: individual.name,
      actions: MENU_ITEMS.map(({ key, icon, routeName }) => ({
        label: t(`individual.menu.${key}`),
        icon,
        isDestructive: key === "delete",
        onPress: () => navigation.navigate(routeName, { individualId: individual.id }),
      })),
    });
}
