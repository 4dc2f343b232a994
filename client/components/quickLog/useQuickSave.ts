import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ServiceMutation, useServiceMutation } from "@/hooks/useServiceMutation";
import { buildCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { createId } from "@/lib/createId";
import { closeQuickLog } from "@/stores/quickLogStore";
import { showToast } from "@/stores/toastStore";
import type { Incident, Individual, Timer } from "@/types/entities";
import type { AppStackParams } from "@/types/routes";

type QuickIncident = Pick<Incident, "startAt" | "utcOffsetMin" | "durationMin" | "severity">;

/** Saves an incident without categories, ends `timer`, and offers details and an Undo of both. */
export function useQuickSave(
  { id: individualId, name }: Individual,
  timer?: Timer,
): ServiceMutation<QuickIncident> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // One ID per mount makes a repeated tap update the same incident.
  const [incidentId] = useState(createId);

  const undoMutation = useServiceMutation(
    ({ repositories }) =>
      repositories.incidents.deleteIncident(incidentId, { restoredTimer: timer }),
    { onSuccess: () => showToast({ message: t("quickLog.undone") }) },
  );

  function openEditor(): void {
    // navigate() would reuse an editor that is already open for another incident.
    const params: AppStackParams["IncidentEditor"] = { individualId, incidentId };
    navigation.dispatch(StackActions.push("IncidentEditor", params));
  }

  return useServiceMutation(
    ({ repositories }, quickIncident: QuickIncident) =>
      repositories.incidents.saveIncident(
        {
          ...quickIncident,
          ...buildCategoryIds(() => []),
          id: incidentId,
          individualId,
          isTimeKnown: true,
        },
        { shouldDeleteTimer: timer !== undefined },
      ),
    {
      onSuccess: () => {
        closeQuickLog();
        showToast({
          message: t("quickLog.saved", { name }),
          actions: [
            { label: t("quickLog.addDetails"), onPress: openEditor },
            { label: t("common.undo"), onPress: undoMutation.mutateIfIdle },
          ],
        });
      },
    },
  );
}
