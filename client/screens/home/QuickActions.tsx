import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { TimerBar } from "@/components/quickLog/TimerBar";
import { SPACING } from "@/constants/theme";
import { useStartTimer, useTimer } from "@/hooks/useTimer";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import { openQuickLog } from "@/stores/quickLogStore";
import type { Individual } from "@/types/entities";

export function QuickActions({
  individual: { id, name },
}: {
  individual: Individual;
}): ReactElement {
  const { t } = useTranslation();
  const { data: timer } = useTimer(id);
  const startMutation = useStartTimer();

  function startTimer(): void {
    const { startAt, utcOffsetMin } = createStartFromInstant(Date.now());
    startMutation.mutateIfIdle({ individualId: id, startAt, utcOffsetMin });
  }

  if (timer) {
    return <TimerBar timer={timer} individualName={name} />;
  }
  return (
    <ChipGroup>
      <Button
        isCompact
        icon="plus"
        label={t("quickLog.logNow")}
        aria-label={t("quickLog.logNowFor", { name })}
        onPress={() => openQuickLog(id)}
        style={styles.button}
      />
      <Button
        isCompact
        variant="tonal"
        icon="clock"
        label={t("quickLog.timer.start")}
        aria-label={t("quickLog.timer.startFor", { name })}
        onPress={startTimer}
        style={styles.button}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: SPACING.md },
});
