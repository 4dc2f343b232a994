import { StackActions } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { refetchAttachedMedia } from "@/hooks/useAttachedMedia";
import { storeMedia } from "@/lib/media/storeMedia";
import { showToast } from "@/stores/toastStore";
import type { MediaSource } from "@/types/adapters/media";
import type { Media } from "@/types/entities";
import type { StackScreenProps } from "@/types/routes";
import type { Services } from "@/types/services";

import { CaptureFlow } from "./CaptureFlow";

export function CaptureScreen({ navigation, route }: StackScreenProps<"Capture">): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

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
    // With a target, pop removes this route even when a reminder has opened another above it.
    navigation.dispatch((state) => ({
      ...StackActions.pop(),
      source: route.key,
      target: state.key,
    }));
  }

  return <CaptureFlow hasVideoMode storeSource={storeSource} onStore={finishCapture} />;
}
