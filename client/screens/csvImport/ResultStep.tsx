import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { FileOperationView } from "@/components/FileOperationView";
import { FormContent } from "@/components/FormContent";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { ListRow } from "@/components/ListRow";
import { MessageView } from "@/components/MessageView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIndividuals } from "@/hooks/useIndividuals";
import { requestConfirmation } from "@/stores/dialogStore";
import type { Incident } from "@/types/entities";

import type { StepProps } from "./useImportFlow";

function countByIndividual(incidents: Incident[]): Map<string, number> {
  const counts = new Map<string, number>();
  incidents.forEach(({ individualId }) =>
    counts.set(individualId, (counts.get(individualId) ?? 0) + 1),
  );
  return counts;
}

export function ResultStep({ step: { records }, flow }: StepProps<"result">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: individuals = [] } = useIndividuals();
  const incidentCounts = countByIndividual(records.incidents);
  const title = t("csvImport.result.title", { count: records.incidents.length });
  useAnnouncement(title);

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("csvImport.result.undoTitle"),
      message: t("csvImport.result.undoMessage"),
      confirmLabel: t("csvImport.result.undoConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      flow.undoMutation.mutateIfIdle(records);
    }
  }

  if (flow.undoMutation.isPending) {
    return (
      <FileOperationView
        icon="rotate-ccw"
        title={t("csvImport.progress.undoing")}
        operation={flow.undoMutation}
      />
    );
  }

  const footer = (
    <>
      <Button label={t("common.done")} onPress={() => navigation.goBack()} />
      <Button
        variant="text"
        icon="rotate-ccw"
        label={t("csvImport.result.undo")}
        onPress={confirmUndo}
      />
    </>
  );

  return (
    <FormContent footer={footer} contentContainerStyle={styles.content}>
      <MessageView isInline icon="check" title={title} message={t("csvImport.result.message")} />
      {individuals
        .filter(({ id }) => incidentCounts.has(id))
        .map((individual) => (
          <ListRow
            key={individual.id}
            leading={<IndividualAvatar individual={individual} size={40} />}
            title={t("csvImport.result.openStats", { name: individual.name })}
            subtitle={t("common.incidentCount", { count: incidentCounts.get(individual.id) })}
            hasChevron
            onPress={() =>
              navigation.navigate("Individual", {
                individualId: individual.id,
                screen: "Stats",
                params: { rangeSelection: "all" },
              })
            }
          />
        ))}
    </FormContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
