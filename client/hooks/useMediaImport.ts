import { useTranslation } from "react-i18next";

import { describeImport } from "@/lib/media/describeImport";
import type { ImportOutcome } from "@/lib/media/importMedia";
import { useMediaStore } from "@/stores/mediaStore";
import { showToast } from "@/stores/toastStore";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { useServiceMutation } from "./useServiceMutation";

type ImportTask = (services: Services, options: ProgressOptions) => Promise<ImportOutcome[]>;

async function runImportJob(services: Services, task: ImportTask): Promise<ImportOutcome[]> {
  if (useMediaStore.getState().importJob !== null) {
    return [];
  }
  const controller = new AbortController();

  function endJob(): void {
    // A cancelled job must not clear the progress of a later one when it settles.
    if (!controller.signal.aborted) {
      controller.abort();
      useMediaStore.setState({ importJob: null });
    }
  }

  function reportProgress(fraction: number): void {
    if (!controller.signal.aborted) {
      useMediaStore.setState({ importJob: { fraction, cancelJob: endJob } });
    }
  }

  reportProgress(0);
  return task(services, { signal: controller.signal, onProgress: reportProgress }).finally(endJob);
}

/** Returns a function that runs one import at a time behind the progress sheet. */
export function useMediaImport(): (task: ImportTask) => void {
  const { t } = useTranslation();
  return useServiceMutation(runImportJob, {
    onSuccess: (outcomes) => {
      const toast = describeImport(t, outcomes);
      if (toast) {
        showToast(toast);
      }
    },
  }).mutate;
}
