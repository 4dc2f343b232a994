import { usePreventRemove } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { ProgressBar } from "@/components/ProgressBar";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { BACK_ACTION_TYPES } from "@/constants/backActionTypes";
import { SIZES } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useProgressMutation } from "@/hooks/useProgressMutation";
import { useSnapshotQuery } from "@/hooks/useSnapshotQuery";
import { deleteIndividual } from "@/lib/individuals/deleteIndividual";
import { showToast } from "@/stores/toastStore";
import type { IndividualRecordCounts } from "@/types/repositories/individuals";
import type { StackScreenProps } from "@/types/routes";

const COUNT_LABELS = [
  ["incidentCount", "common.incidentCount"],
  ["dailyLogCount", "common.dailyLogCount"],
  ["noteCount", "common.noteCount"],
  ["interventionCount", "common.interventionCount"],
  ["mediaCount", "common.mediaCount"],
] as const;

function listRecordCounts(t: TFunction, counts: IndividualRecordCounts): string[] {
  return COUNT_LABELS.filter(([field]) => counts[field] > 0).map(([field, key]) =>
    t(key, { count: counts[field] }),
  );
}

/** A screen rather than a sheet, because purging years of records needs an in-progress state. */
export function IndividualDeletionScreen({
  navigation,
  route,
}: StackScreenProps<"IndividualDeletion">): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { individualId } = route.params;
  const summaryQuery = useSnapshotQuery(async ({ individuals }) => ({
    name: (await individuals.getIndividual(individualId))?.name ?? "",
    recordCounts: listRecordCounts(t, await individuals.countRecords(individualId)),
  }));
  const deleteMutation = useProgressMutation(deleteIndividual, () => {
    navigation.popTo("Home");
    showToast({
      message: t("individualEditor.deletion.deleted", { name: summaryQuery.data?.name ?? "" }),
    });
  });

  // Unmounting would abort the deletion unnoticed, so Back acts as Cancel and stays on the screen.
  usePreventRemove(deleteMutation.isPending, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      deleteMutation.abortOperation();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <Screen title={t("individualEditor.deletion.title")} isEditor>
      <QueryView query={summaryQuery}>
        {({ name, recordCounts }) => (
          <>
            <MessageView
              icon="trash-2"
              title={t("individualEditor.deletion.question", { name })}
              message={
                recordCounts.length === 0
                  ? t("individualEditor.deletion.emptyMessage")
                  : t("individualEditor.deletion.message", {
                      records: formatter.formatList(recordCounts),
                    })
              }
            >
              {recordCounts.length > 0 && (
                <Button
                  variant="text"
                  icon="archive"
                  label={t("individualEditor.deletion.backUpFirst")}
                  disabled={deleteMutation.isPending}
                  onPress={() => navigation.navigate("Backup")}
                />
              )}
            </MessageView>
            <BottomBar>
              {deleteMutation.isPending ? (
                <View style={styles.progress}>
                  <ProgressBar
                    label={t("individualEditor.deletion.inProgress")}
                    fraction={deleteMutation.fraction}
                  />
                </View>
              ) : (
                <Button
                  variant="destructive"
                  label={t("common.delete")}
                  onPress={() => deleteMutation.mutateIfIdle(individualId)}
                />
              )}
              <Button
                variant="tonal"
                label={t("common.cancel")}
                onPress={
                  deleteMutation.isPending ? deleteMutation.abortOperation : navigation.goBack
                }
              />
            </BottomBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: SIZES.primaryButton, justifyContent: "center" },
});
