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
  readMutation: ProgressMutation<PickedFile>;
  advanceMutation: ProgressMutation<StepOf<"columns" | "questions">>;
  importMutation: ProgressMutation<ImportPlan>;
  undoMutation: ProgressMutation<ImportRecords>;
}

export interface StepProps<Name extends ImportStep["name"]> {
  step: StepOf<Name>;
  flow: ImportFlow;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const region = useSettingsStore((settings) => settings.region);
  const [step, setStep] = useState<ImportStep>(FILE_STEP);

  const readMutation = useProgressMutation(
    (services, file: PickedFile, options) => openFile(services, file, region, options),
    setStep,
  );
  const pickMutation = useServiceMutation(({ adapters }) => adapters.filePicker.pickFile(), {
    onSuccess: (file) => file && readMutation.mutateIfIdle(file),
  });
  const advanceMutation = useProgressMutation(advanceStep, setStep);
  const importMutation = useProgressMutation(commitImport, (records) =>
    setStep({ name: "result", records }),
  );
  const undoMutation = useProgressMutation(undoImport, () => {
    setStep(FILE_STEP);
    showToast({ message: t("csvImport.result.undone") });
  });

  return {
    step,
    setStep,
    pickFile: () => pickMutation.mutateIfIdle(),
    readMutation,
    advanceMutation,
    importMutation,
    undoMutation,
  };
}
