import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { IsLockedContext } from "@/contexts/AppLockContext";

/** Speaks `message` through VoiceOver or TalkBack whenever it changes, but never while locked. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = useContext(IsLockedContext);
  useEffect(() => {
    if (message && !isLocked) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isLocked]);
}
