import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useSnapshotQuery } from "@/hooks/useSnapshotQuery";
import { createId } from "@/lib/createId";
import type { IndividualInput } from "@/types/repositories/individuals";
import type { StackScreenProps } from "@/types/routes";

import { IndividualForm } from "./IndividualForm";

export function IndividualEditorScreen({
  route,
}: StackScreenProps<"IndividualEditor">): ReactElement {
  const { t } = useTranslation();
  const { individualId, contact } = route.params ?? {};
  const initialValuesQuery = useSnapshotQuery<IndividualInput | null>(async ({ individuals }) =>
    individualId === undefined
      ? {
          id: createId(),
          name: contact?.name ?? "",
          photoUri: contact?.photoUri ?? null,
          contactId: contact?.id ?? null,
          birthDate: null,
          severityDescriptions: {},
        }
      : individuals.getIndividual(individualId),
  );
  return (
    <Screen
      title={t(
        individualId === undefined ? "individualEditor.addTitle" : "individualEditor.editTitle",
      )}
      isEditor
    >
      <QueryView query={initialValuesQuery}>
        {(initialValues) => initialValues && <IndividualForm initialValues={initialValues} />}
      </QueryView>
    </Screen>
  );
}
