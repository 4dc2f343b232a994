import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CancellableProgress } from "@/components/CancellableProgress";
import { FieldError } from "@/components/FieldError";

import type { ImportFlow } from "./useImportFlow";

interface ContinueButtonProps {
  flow: ImportFlow;
  /** Blocks `onContinue`, and is shown after the first attempt. */
  error: string | undefined;
  onContinue: () => void;
}

export function ContinueButton({ flow, error, onContinue }: ContinueButtonProps): ReactElement {
  const { t } = useTranslation();
  const [hasAttempted, setHasAttempted] = useState(false);
  if (flow.advanceMutation.isPending) {
    return (
      <CancellableProgress
        label={t("csvImport.progress.checking")}
        mutation={flow.advanceMutation}
      />
    );
  }
  return (
    <>
      <FieldError message={hasAttempted ? error : undefined} />
      <Button
        label={t("common.continue")}
        onPress={error === undefined ? onContinue : () => setHasAttempted(true)}
      />
    </>
  );
}
