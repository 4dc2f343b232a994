import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FileOperationView } from "@/components/FileOperationView";
import { NO_DECISIONS } from "@/lib/backup/merge/decisions";

import { FileStep } from "./FileStep";
import { MatchStep } from "./MatchStep";
import { PasswordStep } from "./PasswordStep";
import { PreviewStep } from "./PreviewStep";
import { ResultStep } from "./ResultStep";
import { type RestoreTarget, useRestoreFlow } from "./useRestoreFlow";

interface RestoreFlowProps {
  target: RestoreTarget;
  /** Shown at the top of the preview. */
  previewNotice?: ReactNode;
  onDone: () => void;
}

/** Also runs when the database cannot open, so no step uses a query, a sheet or a toast. */
export function RestoreFlow({ target, previewNotice, onDone }: RestoreFlowProps): ReactElement {
  const { t } = useTranslation();
  const { step, setStep, operation, pickFile, submitPassword, submitMatches, submitMerge } =
    useRestoreFlow(target);
  const [password, setPassword] = useState("");

  function handlePickFile(): void {
    setPassword("");
    pickFile();
  }

  if (step.name === "result") {
    return (
      <ResultStep summary={step.summary} skippedSettings={step.skippedSettings} onDone={onDone} />
    );
  }
  if (operation.isRunning) {
    const title = t(step.name === "preview" ? "restore.merging" : "restore.reading");
    return <FileOperationView icon="download" title={title} operation={operation} />;
  }
  switch (step.name) {
    case "file":
      return <FileStep error={operation.error} onPickFile={handlePickFile} />;
    case "password":
      return (
        <PasswordStep
          password={password}
          isRejected={operation.error !== null}
          onChange={setPassword}
          onSubmit={() => submitPassword(step.file, password)}
          onPickFile={handlePickFile}
        />
      );
    case "match":
      return (
        <MatchStep
          request={step.request}
          error={operation.error}
          onChange={(decisions) => setStep({ ...step, request: { ...step.request, decisions } })}
          onSubmit={() => submitMatches(step.request)}
        />
      );
    case "preview":
      return (
        <PreviewStep
          request={step.request}
          error={operation.error}
          notice={previewNotice}
          onChange={(decisions) => setStep({ ...step, request: { ...step.request, decisions } })}
          onChangeMatches={() =>
            setStep({ name: "match", request: { ...step.request, decisions: NO_DECISIONS } })
          }
          onSubmit={() => submitMerge(step.request)}
        />
      );
  }
}
