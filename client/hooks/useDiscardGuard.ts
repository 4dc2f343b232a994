import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/stores/dialogStore";

import { useRemoveRoute } from "./useRemoveRoute";

interface DiscardGuard {
  /** Leaves the screen without a confirmation. Calls after the first do nothing. */
  closeScreen: () => void;
}

export function confirmDiscard(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  });
}

/** Asks for confirmation before any navigation removes a screen that has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removeRoute = useRemoveRoute();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (!isClosingRef.current) {
      const isConfirmed = await confirmDiscard(t);
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(action);
  });

  function closeScreen(): void {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      removeRoute();
    }
  }

  return { closeScreen };
}
