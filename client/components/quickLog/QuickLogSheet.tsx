import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTimer } from "@/hooks/useTimer";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import type { Timestamp } from "@/types/dates";
import type { Individual } from "@/types/entities";

import { SeveritySheet } from "./SeveritySheet";
import { StopTimerSheet } from "./StopTimerSheet";
import { useQuickSave } from "./useQuickSave";

interface QuickLogSheetProps {
  individual: Individual;
  requestedAt: Timestamp;
}

/** Saves the running timer when there is one, and otherwise an incident at `requestedAt`. */
export function QuickLogSheet({ individual, requestedAt }: QuickLogSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: timer, isPending } = useTimer(individual.id);
  const saveMutation = useQuickSave(individual);

  if (isPending) {
    return null;
  }
  if (timer) {
    return <StopTimerSheet individual={individual} timer={timer} stoppedAt={requestedAt} />;
  }
  return (
    <SeveritySheet
      individual={individual}
      description={t("quickLog.severityHint")}
      onSelect={(severity) =>
        saveMutation.mutateIfIdle({
          ...createStartFromInstant(requestedAt),
          durationMin: null,
          severity,
        })
      }
    />
  );
}
