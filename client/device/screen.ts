import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Platform } from "react-native";

import type { ScreenAdapter } from "@/types/adapters/system";

const MAX_BLUR_INTENSITY = 1;

export const screenAdapter: ScreenAdapter = {
  setKeepAwake: (isEnabled, tag) =>
    isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),

  setColorScheme: (preference) =>
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference),

  setBackgroundColor: (color) => setBackgroundColorAsync(color),

  setContentProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
