import { useState } from "react";

import { useErrorToast } from "@/hooks/useErrorToast";
import { usePermission } from "@/hooks/usePermission";
import type { CameraProps } from "@/types/adapters/views";
import type { MediaType } from "@/types/entities";

interface CameraSettings {
  cameraProps: Omit<CameraProps, "ref">;
  status: "starting" | "ready" | "failed";
  /** True in video mode while the microphone is denied and muted recording is not accepted. */
  isMicrophoneBlocking: boolean;
  selectMode: (mode: MediaType) => Promise<void>;
  flipCamera: () => void;
  restartCamera: () => void;
  acceptMutedRecording: () => void;
}

export function useCameraSettings(): CameraSettings {
  const microphone = usePermission("microphone");
  const showErrorToast = useErrorToast();
  const [mode, setMode] = useState<MediaType>("photo");
  const [facing, setFacing] = useState<CameraProps["facing"]>("back");
  const [status, setStatus] = useState<CameraSettings["status"]>("starting");
  const [isMutedAccepted, setIsMutedAccepted] = useState(false);

  async function selectMode(selectedMode: MediaType): Promise<void> {
    if (selectedMode === mode) {
      return;
    }
    setStatus("starting");
    if (selectedMode === "video") {
      await microphone.requestAccess().catch(showErrorToast);
    }
    setMode(selectedMode);
  }

  function flipCamera(): void {
    setStatus("starting");
    setFacing(facing === "back" ? "front" : "back");
  }

  return {
    cameraProps: {
      mode,
      facing,
      isMuted: !microphone.isGranted,
      onReady: () => setStatus("ready"),
      onError: () => setStatus("failed"),
    },
    status,
    isMicrophoneBlocking: mode === "video" && microphone.isDenied && !isMutedAccepted,
    selectMode,
    flipCamera,
    restartCamera: () => setStatus("starting"),
    acceptMutedRecording: () => setIsMutedAccepted(true),
  };
}
