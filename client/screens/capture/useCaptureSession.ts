import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type RefObject, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/contexts/ServicesContext";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { deleteCacheFile } from "@/lib/media/mediaFiles";
import { requestConfirmation } from "@/stores/dialogStore";
import type { MediaSource } from "@/types/adapters/media";
import type { CameraHandle } from "@/types/adapters/views";
import type { Services } from "@/types/services";

import { type Shutter, useShutter } from "./useShutter";

export interface CaptureDestination<Result> {
  /** Must keep the file of `source` when it rejects. */
  storeSource: (services: Services, source: MediaSource) => Promise<Result>;
  /** Must leave the screen. */
  onStore: (result: Result) => void;
}

/** A file that exists only in the cache. `error` is null until an attempt to store it fails. */
export interface UnsavedCapture {
  source: MediaSource;
  error: Error | null;
}

interface CaptureSession {
  shutter: Shutter;
  unsavedCapture: UnsavedCapture | null;
  isStoring: boolean;
  retryStore: (source: MediaSource) => void;
  /** Asks for confirmation, and resolves with true when the file was deleted. */
  discardSource: (source: MediaSource) => Promise<boolean>;
}

/** Keeps the screen open from the shutter press until the file is stored or explicitly discarded. */
export function useCaptureSession<Result>(
  cameraRef: RefObject<CameraHandle | null>,
  { storeSource, onStore }: CaptureDestination<Result>,
): CaptureSession {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const navigation = useNavigation();
  const [unsavedCapture, setUnsavedCapture] = useState<UnsavedCapture | null>(null);
  const isStoredRef = useRef(false);
  const storeMutation = useServiceMutation(storeSource, {
    onSuccess: (result) => {
      isStoredRef.current = true;
      onStore(result);
    },
    onError: (error, source) => setUnsavedCapture({ source, error }),
  });
  const shutter = useShutter(cameraRef, (source) => {
    setUnsavedCapture({ source, error: null });
    storeMutation.mutate(source);
  });
  useKeepAwake(shutter.activeCapture?.type === "video");

  async function discardSource(source: MediaSource): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t(`media.unsaved.discardTitle.${source.type}`),
      message: t("media.unsaved.discardMessage"),
      confirmLabel: t("media.unsaved.discard"),
      cancelLabel: t("media.unsaved.keep"),
      isDestructive: true,
    });
    if (isConfirmed) {
      setUnsavedCapture(null);
      await deleteCacheFile(adapters, source.uri);
    }
    return isConfirmed;
  }

  // Unmounting the camera destroys a running recording.
  usePreventRemove(shutter.activeCapture !== null || unsavedCapture !== null, async ({ data }) => {
    if (isStoredRef.current) {
      navigation.dispatch(data.action);
    } else if (unsavedCapture === null) {
      shutter.stopRecording();
    } else if (!storeMutation.isPending && (await discardSource(unsavedCapture.source))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    shutter,
    unsavedCapture,
    isStoring: storeMutation.isPending,
    retryStore: storeMutation.mutateIfIdle,
    discardSource,
  };
}
