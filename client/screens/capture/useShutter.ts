import { useNavigation } from "@react-navigation/native";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { useAdapters } from "@/contexts/ServicesContext";
import { hasErrorCode } from "@/lib/errors";
import { showToast } from "@/stores/toastStore";
import type { MediaSource } from "@/types/adapters/media";
import type { CameraHandle } from "@/types/adapters/views";
import type { Timestamp } from "@/types/dates";
import type { MediaType } from "@/types/entities";

/** A press sooner than this after a recording starts is the second half of a double tap. */
const MIN_RECORDING_MS = 1000;

interface Capture {
  type: MediaType;
  startedAt: Timestamp;
}

export interface Shutter {
  /** Non-null from the press until the camera returns a file or fails. */
  activeCapture: Capture | null;
  /** Takes a photo, starts a recording or stops one. */
  pressShutter: (type: MediaType) => void;
  /** Does nothing unless a recording is running. */
  stopRecording: () => void;
}

/** Calls `onCapture` with every file that the camera returns, interrupted recordings included. */
export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  onCapture: (source: MediaSource) => void,
): Shutter {
  const { t } = useTranslation();
  const { lifecycle } = useAdapters();
  const navigation = useNavigation();
  const [activeCapture, setActiveCapture] = useState<Capture | null>(null);
  // Two presses can arrive before the render that the first one causes.
  const captureRef = useRef<Capture | null>(null);
  const stoppedAtRef = useRef<Timestamp | null>(null);

  async function recordVideo(camera: CameraHandle, startedAt: Timestamp): Promise<MediaSource> {
    stoppedAtRef.current = null;
    const uri = await camera.recordVideo(MAX_VIDEO_DURATION_SEC);
    // A suspended app receives the file only when it resumes.
    const elapsedMs = Math.max(0, (stoppedAtRef.current ?? Date.now()) - startedAt);
    return { uri, type: "video", durationMs: Math.min(elapsedMs, MAX_VIDEO_DURATION_SEC * 1000) };
  }

  async function takePhoto(camera: CameraHandle): Promise<MediaSource> {
    return { uri: await camera.takePhoto(), type: "photo", durationMs: null };
  }

  function setCapture(capture: Capture | null): void {
    captureRef.current = capture;
    setActiveCapture(capture);
  }

  function startCapture(camera: CameraHandle, type: MediaType): void {
    const startedAt = Date.now();
    setCapture({ type, startedAt });
    (type === "video" ? recordVideo(camera, startedAt) : takePhoto(camera))
      .then(onCapture, (error: unknown) => {
        const isStorageFull = hasErrorCode(error, "storageFull");
        const message = t(isStorageFull ? "errors.storageFull" : `media.capture.failed.${type}`);
        showToast({ tone: "error", message });
      })
      .finally(() => setCapture(null));
  }

  function stopRecording(): void {
    if (captureRef.current?.type === "video") {
      stoppedAtRef.current = Date.now();
      cameraRef.current?.stopRecording();
    }
  }

  function pressShutter(type: MediaType): void {
    const capture = captureRef.current;
    if (capture === null && cameraRef.current !== null) {
      startCapture(cameraRef.current, type);
    } else if (capture !== null && Date.now() - capture.startedAt >= MIN_RECORDING_MS) {
      stopRecording();
    }
  }

  const handleInterruption = useEffectEvent(stopRecording);
  useEffect(() => navigation.addListener("blur", () => handleInterruption()), [navigation]);
  useEffect(
    () =>
      lifecycle.subscribeToState((state) => {
        if (state === "background") {
          handleInterruption();
        }
      }),
    [lifecycle],
  );

  return { activeCapture, pressShutter, stopRecording };
}
