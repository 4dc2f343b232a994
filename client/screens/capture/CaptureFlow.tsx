import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { DarkThemeScope } from "@/components/media/DarkThemeScope";
import { Screen } from "@/components/Screen";
import type { CameraHandle } from "@/types/adapters/views";

import { CameraPanel } from "./CameraPanel";
import { CameraPermissionGate } from "./CameraPermissionGate";
import { UnsavedCaptureView } from "./UnsavedCaptureView";
import { type CaptureDestination, useCaptureSession } from "./useCaptureSession";

interface CaptureFlowProps<Result> extends CaptureDestination<Result> {
  hasVideoMode: boolean;
}

export function CaptureFlow<Result>({
  hasVideoMode,
  ...destination
}: CaptureFlowProps<Result>): ReactElement {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraHandle>(null);
  const { shutter, unsavedCapture, isStoring, retryStore, discardSource } = useCaptureSession(
    cameraRef,
    destination,
  );
  return (
    <DarkThemeScope>
      <Screen title={t("media.capture.title")} isEditor>
        {unsavedCapture?.error ? (
          <UnsavedCaptureView
            capture={unsavedCapture}
            isRetrying={isStoring}
            onRetry={() => retryStore(unsavedCapture.source)}
            onDiscard={() => discardSource(unsavedCapture.source)}
          />
        ) : (
          <CameraPermissionGate>
            <CameraPanel
              cameraRef={cameraRef}
              shutter={shutter}
              hasVideoMode={hasVideoMode}
              isSaving={unsavedCapture !== null}
            />
          </CameraPermissionGate>
        )}
      </Screen>
    </DarkThemeScope>
  );
}
