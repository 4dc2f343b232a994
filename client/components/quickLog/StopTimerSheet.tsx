import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import { getTimerDurationMin } from "@/lib/incidents/getTimerDurationMin";
import type { Timestamp } from "@/types/dates";
import type { IncidentStart, Individual, Timer } from "@/types/entities";

import { SeveritySheet } from "./SeveritySheet";
import { TimerActions } from "./TimerActions";
import { TimerOverrunSheet } from "./TimerOverrunSheet";
import { useQuickSave } from "./useQuickSave";

interface StopTimerSheetProps {
  individual: Individual;
  timer: Timer;
  stoppedAt: Timestamp;
}

export function StopTimerSheet({
  individual,
  timer,
  stoppedAt,
}: StopTimerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveMutation = useQuickSave(individual, timer);
  const [durationMin, setDurationMin] = useState(getTimerDurationMin(timer, stoppedAt));
  const [isDurationPromptOpen, setIsDurationPromptOpen] = useState(durationMin === null);
  const start: IncidentStart = {
    // timer.startAt exceeds stoppedAt when the device clock was set back.
    startAt: Math.min(timer.startAt, stoppedAt),
    utcOffsetMin: timer.utcOffsetMin,
    isTimeKnown: true,
  };

  if (isDurationPromptOpen) {
    return (
      <TimerOverrunSheet
        start={start}
        footer={<TimerActions timer={timer} />}
        onSubmit={(enteredDurationMin) => {
          setDurationMin(enteredDurationMin);
          setIsDurationPromptOpen(false);
        }}
      />
    );
  }
  return (
    <SeveritySheet
      individual={individual}
      description={
        durationMin === null
          ? t("quickLog.severityHint")
          : t("quickLog.timedSeverityHint", {
              duration: formatter.formatDuration(durationMin),
              time: formatter.formatStartTime(start),
            })
      }
      footer={<TimerActions timer={timer} />}
      onSelect={(severity) => saveMutation.mutateIfIdle({ ...start, durationMin, severity })}
    />
  );
}
