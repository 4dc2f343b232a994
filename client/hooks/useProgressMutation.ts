import { useServices } from "@/contexts/ServicesContext";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { useErrorToast } from "./useErrorToast";
import { useFileOperation } from "./useFileOperation";

export interface ProgressMutation<Variables> {
  mutateIfIdle: (variables: Variables) => void;
  abortOperation: () => void;
  isPending: boolean;
  /** From 0 to 1. */
  fraction: number;
}

/** A `useFileOperation` that receives the services and reports its failure in a toast. */
export function useProgressMutation<Variables = void, Result = void>(
  runAction: (
    services: Services,
    variables: Variables,
    options: ProgressOptions,
  ) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): ProgressMutation<Variables> {
  const services = useServices();
  const showErrorToast = useErrorToast();
  const { startOperation, abortOperation, isRunning, fraction } = useFileOperation();

  function mutateIfIdle(variables: Variables): void {
    startOperation((options) =>
      runAction(services, variables, options).then(onSuccess, showErrorToast),
    );
  }

  return { mutateIfIdle, abortOperation, isPending: isRunning, fraction };
}
