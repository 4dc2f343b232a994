import { useTranslation } from "react-i18next";

import { useAdapters } from "@/contexts/ServicesContext";
import { type MenuAction, showActionMenu } from "@/stores/dialogStore";
import type { PermissionKind } from "@/types/adapters/permissions";

import { useErrorToast } from "./useErrorToast";
import { usePermission } from "./usePermission";

interface PermissionGate {
  /** Requests the permission, then runs `action` or `onDenied`, which defaults to an explanation. */
  runIfGranted: (action: () => void, onDenied?: () => void) => void;
  /** Disables `action` and explains why while the permission is denied. */
  guardMenuAction: (action: MenuAction) => MenuAction;
  settingsAction: MenuAction;
}

export function usePermissionGate(kind: PermissionKind): PermissionGate {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const { isDenied, requestAccess } = usePermission(kind);
  const showErrorToast = useErrorToast();
  const title = t(`permissions.${kind}.title`);
  const settingsAction: MenuAction = {
    icon: "settings",
    label: t("common.openSettings"),
    onPress: () => void permissions.openSettings().catch(showErrorToast),
  };

  function showDenial(): void {
    showActionMenu({ title, message: t(`permissions.${kind}.message`), actions: [settingsAction] });
  }

  return {
    settingsAction,
    runIfGranted: (action, onDenied = showDenial) =>
      void requestAccess().then((isGranted) => (isGranted ? action() : onDenied()), showErrorToast),
    guardMenuAction: (action) =>
      isDenied ? { ...action, isDisabled: true, description: title } : action,
  };
}
