import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useState } from "react";

import { IsLockedContext } from "@/contexts/AppLockContext";
import { useAdapters } from "@/contexts/ServicesContext";

/**
 * Speaks `message` through VoiceOver or TalkBack whenever it changes, but never while the app is
 * locked or from a hidden screen, which still receives query results.
 */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useAdapters();
  const isLocked = useContext(IsLockedContext);
  // Undefined outside a screen, as in a sheet.
  const navigation = useContext(NavigationContext);
  const isVisible = useEffectEvent(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (message && !isLocked && isVisible()) {
      screenReader.announceMessage(message);
    }
  }, [message, isLocked, screenReader]);
}

/** Skips the first defined `message`. It replaces `aria-live`, which has no effect on iOS. */
export function useChangeAnnouncement(message: string | undefined): void {
  const [latest, setLatest] = useState({ message, isFirst: true });
  if (message !== undefined && message !== latest.message) {
    setLatest({ message, isFirst: latest.message === undefined });
  }
  useAnnouncement(latest.isFirst ? undefined : latest.message);
}
