import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { MessageView } from "@/components/MessageView";
import { OpenSettingsButton } from "@/components/PermissionNotice";
import { useErrorToast } from "@/hooks/useErrorToast";
import { usePermission } from "@/hooks/usePermission";

/** Requests the camera permission on first use, and renders `children` only while it is granted. */
export function CameraPermissionGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { status, isGranted, isDenied, requestAccess } = usePermission("camera");
  const showErrorToast = useErrorToast();
  const showPrompt = useEffectEvent(() => void requestAccess().catch(showErrorToast));

  useEffect(() => {
    if (status === "undetermined") {
      showPrompt();
    }
  }, [status]);

  if (isDenied) {
    return (
      <MessageView
        icon="camera-off"
        title={t("permissions.camera.title")}
        message={t("permissions.camera.message")}
      >
        <OpenSettingsButton variant="primary" />
      </MessageView>
    );
  }
  return isGranted ? children : null;
}
