import { useEffect, useRef, useState } from "react";

import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { useServiceMutation } from "./useServiceMutation";

export interface ProgressMutation<Variables> {
  mutateIfIdle: (variables: Variables) => void;
  abortMutation: () => void;
  isPending: boolean;
  /** From 0 to 1. */
  fraction: number;
}

/** A `useServiceMutation` that reports progress, and aborts on request or on unmount. */
export function useProgressMutation<Variables = void, Result = void>(
  runAction: (
    services: Services,
    variables: Variables,
    options: ProgressOptions,
  ) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
): ProgressMutation<Variables> {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutateIfIdle, isPending } = useServiceMutation(
    (services, variables: Variables) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setFraction(0);
      return runAction(services, variables, {
        signal: controller.signal,
        // Rounding limits an operation to 100 renders.
        onProgress: (value) => setFraction(Math.round(value * 100) / 100),
      });
    },
    { onSuccess },
  );

  return { mutateIfIdle, isPending, fraction, abortMutation: () => controllerRef.current?.abort() };
}
