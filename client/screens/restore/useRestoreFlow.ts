import { useRef, useState } from "react";

import { useAdapters } from "@/contexts/ServicesContext";
import { type FileOperation, useFileOperation } from "@/hooks/useFileOperation";
import { deleteRestoreFiles, type RestoreFiles } from "@/lib/backup/deleteRestoreFiles";
import { inspectBackup, type InspectedBackup } from "@/lib/backup/inspectBackup";
import { hasUndecidedIndividuals, NO_DECISIONS } from "@/lib/backup/merge/decisions";
import { mergeBackup, type MergeRequest } from "@/lib/backup/mergeBackup";
import { openBackup } from "@/lib/backup/openBackup";
import { previewMerge } from "@/lib/backup/previewMerge";
import { type ConsentSetting, restoreSettings } from "@/lib/backup/restoreSettings";
import { hasErrorCode } from "@/lib/errors";
import { scaleProgress } from "@/lib/scaleProgress";
import { useSettingsStore } from "@/stores/settingsStore";
import type { BackupManifest, OpenedBackup, Snapshot } from "@/types/backup";
import type { MergeDecisions, MergeSummary } from "@/types/merge";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

/** The database that receives the records. */
export interface RestoreTarget {
  readSnapshot(options: ProgressOptions): Promise<Snapshot>;
  /** Called only after the user has confirmed the preview. */
  openServices(): Promise<Services>;
  /** Called once the flow has unmounted and its last operation has settled. */
  onClose?: () => void;
}

type RestoreStep =
  | { name: "file" }
  | { name: "password"; file: InspectedBackup }
  | { name: "match" | "preview"; request: MergeRequest }
  | { name: "result"; summary: MergeSummary; skippedSettings: ConsentSetting[] };

interface RestoreFlowState {
  step: RestoreStep;
  operation: FileOperation;
  pickFile: () => void;
  submitPassword: (file: InspectedBackup, password: string) => void;
  submitMatches: (request: MergeRequest) => void;
  submitMerge: (request: MergeRequest) => void;
  setStep: (step: RestoreStep) => void;
}

export function useRestoreFlow(target: RestoreTarget): RestoreFlowState {
  const adapters = useAdapters();
  const [step, setStep] = useState<RestoreStep>({ name: "file" });
  const filesRef = useRef<RestoreFiles>({});
  const deleteFiles = (): Promise<void> => deleteRestoreFiles(adapters, filesRef.current);
  const operation = useFileOperation(() => deleteFiles().then(target.onClose));

  async function showPreview(
    backup: OpenedBackup,
    decisions: MergeDecisions,
    options: ProgressOptions,
  ): Promise<void> {
    const local = await target.readSnapshot(scaleProgress(options, 0, 0.4));
    const preview = await previewMerge(
      adapters.fileSystem,
      { backup, local, decisions },
      scaleProgress(options, 0.4, 1),
    );
    const name = hasUndecidedIndividuals(preview, decisions) ? "match" : "preview";
    setStep({ name, request: { backup, preview, decisions } });
  }

  async function openFile(
    file: InspectedBackup,
    password: string | undefined,
    options: ProgressOptions,
  ): Promise<void> {
    const backup = await openBackup(adapters, file, {
      ...scaleProgress(options, 0, 0.8),
      password,
    });
    filesRef.current = { ...filesRef.current, directoryUri: backup.directoryUri };
    await deleteRestoreFiles(adapters, { archiveUri: file.archiveUri });
    await showPreview(backup, NO_DECISIONS, scaleProgress(options, 0.8, 1));
  }

  async function discardFile(): Promise<void> {
    setStep({ name: "file" });
    await deleteFiles();
  }

  async function handleOpenError(error: unknown): Promise<never> {
    if (!hasErrorCode(error, "wrongPassword")) {
      await discardFile();
    }
    throw error;
  }

  async function pickFile(options: ProgressOptions): Promise<void> {
    await discardFile();
    const pickedFile = await adapters.filePicker.pickFile();
    if (!pickedFile) {
      return;
    }
    filesRef.current = { archiveUri: pickedFile.uri };
    const file = await inspectBackup(adapters, pickedFile.uri);
    if (file.isEncrypted) {
      setStep({ name: "password", file });
    } else {
      await openFile(file, undefined, options);
    }
  }

  // The records are already committed, so a failure here must not be reported as a failed restore.
  function applySettings(manifest: BackupManifest): Promise<ConsentSetting[]> {
    return restoreSettings(adapters, manifest).then(
      ({ settings, skippedSettings }) => {
        useSettingsStore.setState(settings);
        return skippedSettings;
      },
      (error: unknown) => {
        console.warn("restoreSettings failed", error);
        return [];
      },
    );
  }

  async function mergeFile(request: MergeRequest, options: ProgressOptions): Promise<void> {
    const { backup, decisions } = request;
    const services = await target.openServices();
    const summary = await mergeBackup(services, request, options).catch(async (error: unknown) => {
      if (hasErrorCode(error, "previewOutdated")) {
        await showPreview(backup, decisions, options);
      }
      throw error;
    });
    const skippedSettings = summary.isFreshRestore ? await applySettings(backup.manifest) : [];
    await deleteFiles();
    setStep({ name: "result", summary, skippedSettings });
  }

  const { startOperation } = operation;
  return {
    step,
    operation,
    setStep,
    pickFile: () => startOperation((options) => pickFile(options).catch(handleOpenError)),
    submitPassword: (file, password) =>
      startOperation((options) => openFile(file, password, options).catch(handleOpenError)),
    submitMatches: ({ backup, decisions }) =>
      startOperation((options) => showPreview(backup, decisions, options)),
    submitMerge: (request) => startOperation((options) => mergeFile(request, options)),
  };
}
