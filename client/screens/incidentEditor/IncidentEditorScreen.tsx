import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeletedRecordView } from "@/components/DeletedRecordView";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useCategories } from "@/hooks/useCategories";
import { useSnapshotQuery } from "@/hooks/useSnapshotQuery";
import { readEditorSnapshot } from "@/lib/incidents/editorSnapshot";
import type { StackScreenProps } from "@/types/routes";

import { IncidentForm } from "./IncidentForm";

export function IncidentEditorScreen({
  route: { params },
}: StackScreenProps<"IncidentEditor">): ReactElement {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  const snapshotQuery = useSnapshotQuery((repositories) =>
    readEditorSnapshot(repositories, params),
  );
  const snapshot = snapshotQuery.data;

  if (snapshot) {
    return <IncidentForm snapshot={snapshot} categories={categories ?? snapshot.categories} />;
  }
  return (
    <Screen
      isEditor
      title={t(params.incidentId ? "incidentEditor.editTitle" : "incidentEditor.newTitle")}
    >
      <QueryView query={snapshotQuery}>
        {() => <DeletedRecordView title={t("incidentEditor.missingTitle")} />}
      </QueryView>
    </Screen>
  );
}
