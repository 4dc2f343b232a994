import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type ServiceMutation, useServiceMutation } from "@/hooks/useServiceMutation";
import type { EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import type { ValidIncidentFormValues } from "@/lib/incidents/incidentForm";
import { saveIncidentForm } from "@/lib/incidents/saveIncidentForm";
import { showToast } from "@/stores/toastStore";
import type { Individual } from "@/types/entities";
import type { Services } from "@/types/services";

import type { IncidentDraft } from "./useIncidentDraft";

export interface SaveOptions {
  /** Moves the incident to this individual. */
  targetIndividual?: Individual;
  /** Afterwards, opens a new incident with the same categories. */
  shouldLogAnother?: boolean;
}

interface SaveRequest extends SaveOptions {
  values: ValidIncidentFormValues;
}

export function useSaveIncident(
  snapshot: EditorSnapshot,
  { hasChanges, commitDraft, closeScreen }: IncidentDraft,
): ServiceMutation<SaveRequest> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function saveIncident(
    { repositories }: Services,
    { values, targetIndividual }: SaveRequest,
  ): Promise<void> {
    // A revision without a change would conflict with another caregiver's edit in a merge.
    if (snapshot.savedIncident && !hasChanges && !targetIndividual) {
      return;
    }
    const individualId = targetIndividual?.id ?? values.individualId;
    await commitDraft(() => saveIncidentForm(repositories, snapshot, { ...values, individualId }));
  }

  return useServiceMutation(saveIncident, {
    onSuccess: (_, { values, targetIndividual, shouldLogAnother }) => {
      closeScreen();
      showToast({
        message: targetIndividual
          ? t("incidentEditor.moved", { name: targetIndividual.name })
          : t("incidentEditor.saved"),
      });
      if (shouldLogAnother) {
        navigation.dispatch(
          StackActions.push("IncidentEditor", {
            individualId: values.individualId,
            templateIncidentId: snapshot.incidentId,
          }),
        );
      }
    },
  });
}
