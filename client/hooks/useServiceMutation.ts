import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Services } from "@/types/services";

import { useErrorToast } from "./useErrorToast";

/** Both callbacks run even when the component has unmounted. */
interface MutationCallbacks<Variables, Result> {
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Replaces the default error toast. */
  onError?: (error: Error, variables: Variables) => void;
}

export interface ServiceMutation<Variables> {
  /** Runs for every call. For autosave. */
  mutate: (variables: Variables) => void;
  /** Ignores the call while an earlier one is pending. For buttons, which get repeated taps. */
  mutateIfIdle: (variables: Variables) => void;
  isPending: boolean;
}

/** Runs a write or device action, reports its failure and refreshes every query afterwards. */
export function useServiceMutation<Variables = void, Result = void>(
  runAction: (services: Services, variables: Variables) => Promise<Result>,
  { onSuccess, onError }: MutationCallbacks<Variables, Result> = {},
): ServiceMutation<Variables> {
  const services = useServices();
  const showErrorToast = useErrorToast();
  const pendingCountRef = useRef(0);
  const { mutate: startMutation, isPending } = useMutation({
    mutationFn: (variables: Variables) => runAction(services, variables),
    onSuccess,
    onError: onError ?? showErrorToast,
    onSettled: () => {
      pendingCountRef.current -= 1;
    },
  });

  function mutate(variables: Variables): void {
    pendingCountRef.current += 1;
    startMutation(variables);
  }

  function mutateIfIdle(variables: Variables): void {
    if (pendingCountRef.current === 0) {
      mutate(variables);
    }
  }

  return { mutate, mutateIfIdle, isPending };
}
