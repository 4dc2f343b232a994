import { usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";
import { BACK_ACTION_TYPES } from "@/constants/backActionTypes";
import type { StackScreenProps } from "@/types/routes";

import { ColumnsStep } from "./ColumnsStep";
import { FileStep } from "./FileStep";
import { getPreviousStep } from "./importSteps";
import { IndividualsStep } from "./IndividualsStep";
import { PreviewStep } from "./PreviewStep";
import { QuestionsStep } from "./QuestionsStep";
import { ResultStep } from "./ResultStep";
import { type ImportFlow, useImportFlow } from "./useImportFlow";

function CurrentStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { step } = flow;
  switch (step.name) {
    case "file":
      return <FileStep step={step} flow={flow} />;
    case "individuals":
      return <IndividualsStep step={step} flow={flow} />;
    case "columns":
      return <ColumnsStep step={step} flow={flow} />;
    case "questions":
      return <QuestionsStep step={step} flow={flow} />;
    case "preview":
      return <PreviewStep step={step} flow={flow} />;
    case "result":
      return <ResultStep step={step} flow={flow} />;
  }
}

export function CsvImportScreen({ navigation }: StackScreenProps<"CsvImport">): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const previousStep = getPreviousStep(flow.step);
  // FileOperationView handles Back during the import.
  const shouldStepBack = previousStep !== null && !flow.importMutation.isPending;

  usePreventRemove(shouldStepBack, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (flow.advanceMutation.isPending) {
      flow.advanceMutation.abortOperation();
    } else if (previousStep) {
      flow.setStep(previousStep);
    }
  });

  return (
    <Screen title={t("csvImport.title")}>
      <CurrentStep flow={flow} />
    </Screen>
  );
}
