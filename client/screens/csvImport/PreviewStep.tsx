import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FileOperationView } from "@/components/FileOperationView";
import { FormContent } from "@/components/FormContent";
import { MessageView } from "@/components/MessageView";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { FILE_STEP } from "./importSteps";
import { NewLabelsCard } from "./NewLabelsCard";
import { RowErrorsCard } from "./RowErrorsCard";
import { SampleRowsCard } from "./SampleRowsCard";
import { StepHeader } from "./StepHeader";
import { SummaryCard } from "./SummaryCard";
import type { StepProps } from "./useImportFlow";

function EmptyImportView({ fileName }: { fileName: string }): ReactElement {
  const { t } = useTranslation();
  const title = t("csvImport.preview.emptyTitle");
  useAnnouncement(title);
  return <MessageView isInline icon="inbox" title={title} message={fileName} />;
}

export function PreviewStep({
  step: { name, fileName, plan },
  flow,
}: StepProps<"preview">): ReactElement {
  const { t } = useTranslation();
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const count = plan.newRows.length;

  function startImport(): void {
    const newLabels = plan.newLabels.filter(({ key }) => !excludedKeys.includes(key));
    flow.importMutation.mutateIfIdle({ ...plan, newLabels });
  }

  const button =
    count > 0 ? (
      <Button
        icon="download"
        label={t("csvImport.preview.submit", { count })}
        onPress={startImport}
      />
    ) : (
      <Button label={t("csvImport.file.chooseAnother")} onPress={() => flow.setStep(FILE_STEP)} />
    );

  if (flow.importMutation.isPending) {
    return (
      <FileOperationView
        icon="download"
        title={t("csvImport.progress.importing")}
        operation={flow.importMutation}
      />
    );
  }
  return (
    <FormContent footer={button}>
      {count > 0 ? (
        <StepHeader stepName={name} title={t("csvImport.preview.title")} description={fileName} />
      ) : (
        <EmptyImportView fileName={fileName} />
      )}
      <SummaryCard plan={plan} />
      {plan.errors.length > 0 && <RowErrorsCard errors={plan.errors} />}
      {plan.newLabels.length > 0 && (
        <NewLabelsCard
          labels={plan.newLabels}
          excludedKeys={excludedKeys}
          onChange={setExcludedKeys}
        />
      )}
      {count > 0 && <SampleRowsCard plan={plan} />}
    </FormContent>
  );
}
