import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/lib/errors";
import { showToast } from "@/stores/toastStore";

/** Returns a function that reports a failed action to the user. It ignores cancellation. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) => {
    if (hasErrorCode(error, "cancelled")) {
      return;
    }
    const isStorageFull = hasErrorCode(error, "storageFull");
    showToast({
      tone: "error",
      message: t(isStorageFull ? "errors.storageFull" : "errors.actionFailed"),
    });
  };
}
