import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/lib/errors";
import { showToast, type ToastAction } from "@/stores/toastStore";
import type { Services } from "@/types/services";

import { useServiceMutation } from "./useServiceMutation";

type RestoreTask = (services: Services) => Promise<void>;

interface UndoRequest {
  restoreRecord: RestoreTask;
  retryUndo: () => void;
}

/**
 * Returns a function that creates the Undo action of a deletion. A failure offers Retry, because
 * the `restoreRecord` closure holds the only copy of the record.
 */
export function useUndoAction(successMessage: string): (restoreRecord: RestoreTask) => ToastAction {
  const { t } = useTranslation();
  const { mutate } = useServiceMutation(
    (services, { restoreRecord }: UndoRequest) => restoreRecord(services),
    {
      onSuccess: () => showToast({ message: successMessage }),
      onError: (error, { retryUndo }) =>
        showToast({
          tone: "error",
          message: t(
            hasErrorCode(error, "storageFull") ? "errors.undoStorageFull" : "errors.undoFailed",
          ),
          actions: [{ label: t("common.retry"), onPress: retryUndo }],
          isPersistent: true,
        }),
    },
  );

  return (restoreRecord) => {
    function startUndo(): void {
      mutate({ restoreRecord, retryUndo: startUndo });
    }
    return { label: t("common.undo"), onPress: startUndo };
  };
}
