import { useTranslation } from "react-i18next";

import { type MenuAction, showActionMenu } from "@/stores/dialogStore";

import { usePermissionGate } from "./usePermissionGate";

type SourceAction = Pick<MenuAction, "label" | "onPress">;

interface MediaSourceMenu {
  title: string;
  camera: SourceAction;
  library: SourceAction;
  otherActions?: MenuAction[];
}

/** Returns a function that offers the camera and the library, disabling whichever is denied. */
export function useMediaSourceMenu(): (menu: MediaSourceMenu) => void {
  const { t } = useTranslation();
  const cameraGate = usePermissionGate("camera");
  const libraryGate = usePermissionGate("photos");

  return ({ title, camera, library, otherActions = [] }) => {
    const cameraAction = cameraGate.guardMenuAction({ ...camera, icon: "camera" });
    const libraryAction = libraryGate.guardMenuAction({ ...library, icon: "image" });
    const explanations = [
      ...(cameraAction.isDisabled ? [t("permissions.camera.message")] : []),
      ...(libraryAction.isDisabled ? [t("permissions.photos.message")] : []),
    ];
    const settingsActions = explanations.length > 0 ? [libraryGate.settingsAction] : [];
    showActionMenu({
      title,
      message: explanations.join(" ") || undefined,
      actions: [cameraAction, libraryAction, ...settingsActions, ...otherActions],
    });
  };
}
