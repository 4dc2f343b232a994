import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { hasErrorCode } from "@/lib/errors";
import type { ProgressOptions } from "@/types/progress";

import { useKeepAwake } from "./useKeepAwake";

type Operation = (options: ProgressOptions) => Promise<void>;

export interface FileOperation {
  /** Ignores the call while an earlier operation is running. */
  startOperation: (operation: Operation) => void;
  abortOperation: () => void;
  isRunning: boolean;
  /** From 0 to 1. */
  fraction: number;
  /** Failure of the last operation. Cancellation is not a failure. */
  error: Error | null;
}

/**
 * Runs a long operation with the screen kept awake. It needs neither the database nor the toast host.
 * Unmounting aborts the operation and calls `releaseResources` once it has settled.
 */
export function useFileOperation(releaseResources?: () => Promise<void>): FileOperation {
  const [fraction, setFraction] = useState(0);
  const runRef = useRef<{ controller: AbortController; completion: Promise<void> }>(null);
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (runOperation: () => Promise<void>) => runOperation(),
  });

  const handleUnmount = useEffectEvent(async () => {
    runRef.current?.controller.abort();
    await runRef.current?.completion;
    await releaseResources?.();
  });
  useEffect(() => () => void handleUnmount(), []);

  useKeepAwake(isPending);

  function finishOperation(): void {
    runRef.current = null;
  }

  function startOperation(operation: Operation): void {
    if (runRef.current) {
      return;
    }
    const controller = new AbortController();
    const options: ProgressOptions = {
      signal: controller.signal,
      // Rounding limits an operation to 100 renders.
      onProgress: (value) => setFraction(Math.round(value * 100) / 100),
    };
    setFraction(0);
    const completion = mutateAsync(() => operation(options)).then(finishOperation, finishOperation);
    runRef.current = { controller, completion };
  }

  return {
    startOperation,
    abortOperation: () => runRef.current?.controller.abort(),
    isRunning: isPending,
    fraction,
    error: hasErrorCode(error, "cancelled") ? null : error,
  };
}
