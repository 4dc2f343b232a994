import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ProgressMutation, useProgressMutation } from "@/hooks/useProgressMutation";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { commitImport, undoImport } from "@/lib/csv/import/commitImport";
import type { ImportPlan } from "@/lib/csv/import/planImport";
import { useSettingsStore } from "@/stores/settingsStore";
import { showToast } from "@/stores/toastStore";
import type { PickedFile } from "@/types/adapters/files";
import type { ImportRecords } from "@/types/repositories/csvImport";

import { advanceStep, FILE_STEP, type ImportStep, openFile, type StepOf } from "./importSteps";

export interface ImportFlow {
  step: ImportStep;
  setStep: (step: ImportStep) => void;
  pickFile: () => void;
  reading: ProgressMutation<PickedFile>;
  advancing: ProgressMutation<StepOf<"columns" | "questions">>;
  importing: ProgressMutation<ImportPlan>;
  undoing: ProgressMutation<ImportRecords>;
}

export interface StepProps<Name extends ImportStep["name"]> {
  step: StepOf<Name>;
  flow: ImportFlow;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const region = useSettingsStore((settings) => settings.region);
  const [step, setStep] = useState<ImportStep>(FILE_STEP);

  const reading = useProgressMutation(
    (services, file: PickedFile, options) => openFile(services, file, region, options),
    setStep,
  );
  const picking = useServiceMutation(({ adapters }) => adapters.filePicker.pickFile(), {
    onSuccess: (file) => file && reading.mutateIfIdle(file),
  });
  const advancing = useProgressMutation(advanceStep, setStep);
  const importing = useProgressMutation(commitImport, (records) =>
    setStep({ name: "result", records }),
  );
  const undoing = useProgressMutation(undoImport, () => {
    setStep(FILE_STEP);
    showToast({ message: t("csvImport.result.undone") });
  });

  return {
    step,
    setStep,
    pickFile: () => picking.mutateIfIdle(),
    reading,
    advancing,
    importing,
    undoing,
  };
}
