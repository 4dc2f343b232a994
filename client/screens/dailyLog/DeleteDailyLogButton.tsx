import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useFormatter } from "@/contexts/LocaleContext";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { requestConfirmation } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";
import type { DailyLog } from "@/types/entities";

export function DeleteDailyLogButton({ dailyLog }: { dailyLog: DailyLog }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const deleteMutation = useServiceMutation(
    ({ repositories }, id: string) => repositories.dailyLogs.deleteDailyLog(id),
    { onSuccess: () => showToast({ message: t("dailyLog.deletion.done") }) },
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("dailyLog.deletion.title", { date: formatter.formatLongDate(dailyLog.date) }),
      message: t("dailyLog.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutateIfIdle(dailyLog.id);
    }
  }

  return (
    <Button
      variant="destructiveText"
      isCompact
      icon="trash-2"
      label={t("dailyLog.deletion.button")}
      onPress={confirmDeletion}
    />
  );
}
