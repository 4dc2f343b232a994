import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticEffect, HapticFeedbackAdapter } from "@/types/adapters/system";

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const hapticsAdapter: HapticFeedbackAdapter = {
  playEffect(effect) {
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
