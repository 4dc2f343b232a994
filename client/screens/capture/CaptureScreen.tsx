import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { refetchAttachedMedia } from "@/hooks/useAttachedMedia";
import { useRemoveRoute } from "@/hooks/useRemoveRoute";
import { storeMedia } from "@/lib/media/storeMedia";
import { showToast } from "@/stores/toastStore";
import type { MediaSource } from "@/types/adapters/media";
import type { Media } from "@/types/entities";
import type { StackScreenProps } from "@/types/routes";
import type { Services } from "@/types/services";

import { CaptureFlow } from "./CaptureFlow";

export function CaptureScreen({ route }: StackScreenProps<"Capture">): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const removeRoute = useRemoveRoute();

  async function storeSource(services: Services, source: MediaSource): Promise<Media> {
    const media = await storeMedia(services, source, route.params.owner);
    // An editor that regains focus without this row would let a second Back discard it unasked.
    await refetchAttachedMedia(queryClient);
    return media;
  }

  function finishCapture({ type, durationSec }: Media): void {
    const isAtLimit = durationSec === MAX_VIDEO_DURATION_SEC;
    showToast({
      message: t(isAtLimit ? "media.capture.limitReached" : `media.capture.added.${type}`),
    });
    removeRoute();
  }

  return <CaptureFlow hasVideoMode storeSource={storeSource} onStore={finishCapture} />;
}
