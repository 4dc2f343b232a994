import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useToday } from "@/contexts/LocaleContext";
import { useIndividual } from "@/hooks/useIndividuals";
import { useSnapshotQuery } from "@/hooks/useSnapshotQuery";
import { createId } from "@/lib/createId";
import type { StackScreenProps } from "@/types/routes";

import { InterventionForm } from "./InterventionForm";

export function InterventionEditorScreen({
  route,
}: StackScreenProps<"InterventionEditor">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { individualId, interventionId } = route.params;
  const name = useIndividual(individualId)?.name ?? "";
  const isSaved = interventionId !== undefined;
  const valuesQuery = useSnapshotQuery(async ({ interventions }) => {
    const intervention = isSaved ? await interventions.getIntervention(interventionId) : null;
    return intervention ?? { id: createId(), individualId, date: today, label: "" };
  });
  return (
    <Screen
      isEditor
      title={t(`interventions.editor.${isSaved ? "editTitle" : "addTitle"}`, { name })}
    >
      <QueryView query={valuesQuery}>
        {(values) => <InterventionForm defaultValues={values} isSaved={isSaved} />}
      </QueryView>
    </Screen>
  );
}
