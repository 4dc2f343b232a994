import { StackActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { storeMedia } from "@/lib/media/storeMedia";
import { showToast } from "@/stores/toastStore";
import type { Media } from "@/types/entities";
import type { StackScreenProps } from "@/types/routes";

import { CaptureFlow } from "./CaptureFlow";

export function CaptureScreen({ navigation, route }: StackScreenProps<"Capture">): ReactElement {
  const { t } = useTranslation();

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

  return (
    <CaptureFlow
      hasVideoMode
      storeSource={(services, source) => storeMedia(services, source, route.params.owner)}
      onStore={finishCapture}
    />
  );
}
