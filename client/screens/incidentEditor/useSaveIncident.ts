import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { DraftAutosave } from "@/hooks/useDraftAutosave";
import { type ServiceMutation, useServiceMutation } from "@/hooks/useServiceMutation";
import type { EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { incidentFormSchema, type ValidIncidentFormValues } from "@/lib/incidents/incidentForm";
import { saveIncidentForm } from "@/lib/incidents/saveIncidentForm";
import { showToast } from "@/stores/toastStore";
import type { Services } from "@/types/services";

import type { IncidentFormApi } from "./formTypes";

interface SaveRequest {
  individualId: string;
  /** Afterwards, opens a new incident with the same categories. */
  shouldLogAnother: boolean;
}

export function useSaveIncident(
  snapshot: EditorSnapshot,
  { getValues }: IncidentFormApi,
  { commitDraft, closeScreen }: DraftAutosave,
): ServiceMutation<SaveRequest> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  /** Resolves with the confirmation message. */
  async function saveIncident(
    { repositories }: Services,
    { individualId }: SaveRequest,
  ): Promise<string> {
    const isMoved = individualId !== snapshot.initialValues.individualId;
    const targetIndividual = isMoved
      ? await repositories.individuals.getIndividual(individualId)
      : null;
    const getValidValues = (): ValidIncidentFormValues =>
      incidentFormSchema.parse({ ...getValues(), individualId });
    await commitDraft(() => saveIncidentForm(repositories, snapshot, getValidValues));
    return targetIndividual
      ? t("incidentEditor.moved", { name: targetIndividual.name })
      : t("incidentEditor.saved");
  }

  return useServiceMutation(saveIncident, {
    onSuccess: (message, { individualId, shouldLogAnother }) => {
      closeScreen();
      showToast({ message });
      if (shouldLogAnother) {
        navigation.dispatch(
          StackActions.push("IncidentEditor", {
            individualId,
            templateIncidentId: snapshot.incidentId,
          }),
        );
      }
    },
  });
}
