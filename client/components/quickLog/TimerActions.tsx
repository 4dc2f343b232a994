import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServiceMutation } from "@/hooks/useServiceMutation";
import { useStartTimer } from "@/hooks/useTimer";
import { closeQuickLog } from "@/stores/quickLogStore";
import { showToast } from "@/stores/toastStore";
import type { Timer } from "@/types/entities";

import { Button } from "../Button";
import { ChipGroup } from "../Chip";

/** The alternatives to saving a stopped timer. */
export function TimerActions({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation();
  const restoreMutation = useStartTimer();
  const discardMutation = useServiceMutation(
    ({ repositories }) => repositories.timers.deleteTimer(timer.individualId),
    {
      onSuccess: () => {
        closeQuickLog();
        showToast({
          message: t("quickLog.timer.discarded"),
          actions: [{ label: t("common.undo"), onPress: () => restoreMutation.mutate(timer) }],
        });
      },
    },
  );
  return (
    <ChipGroup>
      <Button
        isCompact
        variant="tonal"
        label={t("quickLog.timer.keepRunning")}
        onPress={closeQuickLog}
        style={styles.button}
      />
      <Button
        isCompact
        variant="destructiveText"
        label={t("quickLog.timer.discard")}
        onPress={discardMutation.mutateIfIdle}
        style={styles.button}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
