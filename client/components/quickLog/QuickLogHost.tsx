import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/contexts/ServicesContext";
import { useIndividuals } from "@/hooks/useIndividuals";
import { cancelDialog } from "@/stores/dialogStore";
import {
  closeQuickLog,
  openQuickLog,
  type QuickLogRequest,
  useQuickLogStore,
} from "@/stores/quickLogStore";

import { IndividualPickerSheet } from "../IndividualPickerSheet";
import { QuickLogSheet } from "./QuickLogSheet";

/** Resolves the individual of `request`, asking only when there are several. */
function QuickLogFlow({ request }: { request: QuickLogRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: individuals } = useIndividuals();
  const hasNoIndividuals = individuals?.length === 0;

  useEffect(() => {
    if (hasNoIndividuals) {
      closeQuickLog();
      navigation.navigate("IndividualEditor");
    }
  }, [hasNoIndividuals, navigation]);

  if (individuals === undefined || hasNoIndividuals) {
    return null;
  }
  const individual =
    individuals.length === 1
      ? individuals[0]
      : individuals.find(({ id }) => id === request.individualId);
  if (individual === undefined) {
    return (
      <IndividualPickerSheet
        title={t("quickLog.whoTitle")}
        individuals={individuals}
        onSelect={({ id }) => openQuickLog(id)}
        onClose={closeQuickLog}
      />
    );
  }
  return <QuickLogSheet individual={individual} requestedAt={request.requestedAt} />;
}

function handleLogAction(): void {
  cancelDialog();
  openQuickLog(null);
}

/** Renders the request that `quickLogStore` holds, and opens one for the app icon shortcut. */
export function QuickLogHost(): ReactNode {
  const { t } = useTranslation();
  const { quickActions } = useAdapters();
  const request = useQuickLogStore((state) => state.request);

  useEffect(() => {
    quickActions
      .registerLogAction(t("quickLog.logNow"))
      .catch((error: unknown) => console.warn("registerLogAction failed", error));
  }, [quickActions, t]);
  useEffect(() => quickActions.subscribeToLogAction(handleLogAction), [quickActions]);

  return request && <QuickLogFlow request={request} />;
}
