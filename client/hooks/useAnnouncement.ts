import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` through VoiceOver or TalkBack whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
