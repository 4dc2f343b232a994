import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFormatter } from "@/contexts/LocaleContext";
import { durationTextSchema } from "@/lib/validation/incident";
import { closeQuickLog } from "@/stores/quickLogStore";
import type { IncidentStart } from "@/types/entities";

import { Button } from "../Button";
import { FormTextField } from "../FormTextField";
import { Sheet } from "../Sheet";

const formSchema = z.object({ durationMin: durationTextSchema });

interface DurationFormProps {
  onSubmit: (durationMin: number | null) => void;
}

interface TimerOverrunSheetProps extends DurationFormProps {
  start: IncidentStart;
  footer: ReactNode;
}

function DurationForm({ onSubmit }: DurationFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { durationMin: "" },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="durationMin"
        label={t("quickLog.timer.durationLabel")}
        inputMode="numeric"
      />
      <Button
        label={t("common.continue")}
        onPress={handleSubmit(({ durationMin }) => onSubmit(durationMin))}
      />
    </>
  );
}

/** Asks for the duration when the timer's elapsed time is not a valid one. */
export function TimerOverrunSheet({
  start,
  footer,
  onSubmit,
}: TimerOverrunSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Sheet
      title={t("quickLog.timer.overrunTitle")}
      description={t("quickLog.timer.overrunMessage", { start: formatter.formatStart(start) })}
      onClose={closeQuickLog}
    >
      <DurationForm onSubmit={onSubmit} />
      {/* Pinned above the keyboard, these actions would cover Continue. */}
      {footer}
    </Sheet>
  );
}
