import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenAdapter } from "@/types/adapters/system";

const KEEP_AWAKE_TAG = "ebbnote";
const MAX_BLUR_INTENSITY = 1;

export const screenAdapter: ScreenAdapter = {
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),

  setContentProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
