import { AccessibilityInfo } from "react-native";

import type { ScreenReaderAdapter } from "@/types/adapters/system";

export const screenReaderAdapter: ScreenReaderAdapter = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),

  // At the default priority, the focus change after a closing screen interrupts VoiceOver.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: "high" }),

  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
};
