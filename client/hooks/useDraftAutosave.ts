import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { discardDraft } from "@/lib/drafts/discardDraft";
import { AppError, hasErrorCode } from "@/lib/errors";
import type { DraftInput } from "@/types/repositories/drafts";

import { useDiscardGuard } from "./useDiscardGuard";
import { useErrorToast } from "./useErrorToast";
import { useServiceMutation } from "./useServiceMutation";

/** A throttle rather than a debounce, so that continuous typing is saved too. */
export const AUTOSAVE_INTERVAL_MS = 400;

interface DraftAutosaveOptions {
  /** Called at write time, so it must read the current form values rather than rendered ones. */
  getDraft: () => DraftInput;
  hasChanges: boolean;
}

export interface DraftAutosave {
  /** Writes the draft within `AUTOSAVE_INTERVAL_MS`. Call it after each change. */
  scheduleSave: () => void;
  /** Writes the draft at once. Rejects on failure, and once the draft is committed or discarded. */
  saveDraft: () => Promise<void>;
  /** Runs a write that deletes the draft row. Autosave resumes only if that write rejects. */
  commitDraft: <Result>(writeRecord: () => Promise<Result>) => Promise<Result>;
  /** Leaves the screen without a confirmation. */
  closeScreen: () => void;
}

/**
 * Persists an editor's unsaved state so that it survives a process kill. Leaving the screen deletes
 * the draft, after a confirmation when `hasChanges` is true.
 */
export function useDraftAutosave({ getDraft, hasChanges }: DraftAutosaveOptions): DraftAutosave {
  const { adapters, repositories } = useServices();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const discardMutation = useServiceMutation(discardDraft);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStoppedRef = useRef(false);
  const hasReportedErrorRef = useRef(false);

  async function saveDraft(): Promise<void> {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = undefined;
    if (isStoppedRef.current) {
      throw new AppError("cancelled", `Draft ${getDraft().id} is committed or discarded`);
    }
    await repositories.drafts.saveDraft(getDraft());
  }

  function flushScheduledSave(): void {
    if (timeoutIdRef.current === undefined) {
      return;
    }
    saveDraft().catch((error: unknown) => {
      if (!hasReportedErrorRef.current && !hasErrorCode(error, "cancelled")) {
        hasReportedErrorRef.current = true;
        showErrorToast(error);
      }
    });
  }

  function scheduleSave(): void {
    if (timeoutIdRef.current === undefined) {
      timeoutIdRef.current = setTimeout(flushScheduledSave, AUTOSAVE_INTERVAL_MS);
    }
  }

  function commitDraft<Result>(writeRecord: () => Promise<Result>): Promise<Result> {
    isStoppedRef.current = true;
    return writeRecord().catch((error: unknown) => {
      isStoppedRef.current = false;
      scheduleSave();
      throw error;
    });
  }

  function deleteDraft(): void {
    if (!isStoppedRef.current) {
      isStoppedRef.current = true;
      discardMutation.mutate(getDraft().id);
    }
  }

  const { closeScreen } = useDiscardGuard(hasChanges, deleteDraft);
  const handleSuspension = useEffectEvent(flushScheduledSave);
  const handleRemoval = useEffectEvent(() => {
    if (!hasChanges) {
      deleteDraft();
    }
  });

  useEffect(() => navigation.addListener("beforeRemove", () => handleRemoval()), [navigation]);
  // Timers do not run in the background, where the process can be killed without notice.
  useEffect(() => adapters.lifecycle.subscribeToState(() => handleSuspension()), [adapters]);

  return { scheduleSave, saveDraft, commitDraft, closeScreen };
}
