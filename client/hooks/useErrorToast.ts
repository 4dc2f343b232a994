import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/lib/errors";
import { showToast } from "@/stores/toastStore";

export function describeError(t: TFunction, error: unknown): string {
  return t(hasErrorCode(error, "storageFull") ? "errors.storageFull" : "errors.actionFailed");
}

/** Returns a function that reports a failed action to the user. It ignores cancellation. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) => {
    if (!hasErrorCode(error, "cancelled")) {
      showToast({ tone: "error", message: describeError(t, error) });
    }
  };
}
