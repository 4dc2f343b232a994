import { lifecycleAdapter } from "@/device/lifecycle";
import type {
  HapticFeedbackAdapter,
  LifecycleAdapter,
  LifecycleState,
  QuickActionsAdapter,
  ScreenAdapter,
  ScreenReaderAdapter,
  Unsubscribe,
} from "@/types/adapters/system";

import { lifecycleEvents, logActionEvents } from "../simulator/deviceEvents";

/** A desktop browser has no vibration motor. */
export const haptics: HapticFeedbackAdapter = { playEffect: () => {} };

/** Reports both the tab's visibility and the simulated state. */
export const lifecycle: LifecycleAdapter = {
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe {
    const subscriptions = [
      lifecycleAdapter.subscribeToState(listener),
      lifecycleEvents.addListener(listener),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};

export const quickActions: QuickActionsAdapter = {
  // The panel always offers the shortcut.
  registerLogAction: async () => {},
  subscribeToLogAction: logActionEvents.addListener,
};

export const screen: ScreenAdapter = {
  // The preview has no screen lock or app switcher.
  setKeepAwake: async () => {},
  setContentProtection: async () => {},
  setColorScheme(preference) {
    document.body.style.colorScheme = preference === "system" ? "light dark" : preference;
  },
  async setBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
};

/** A page cannot detect a screen reader, which follows the alert and dialog roles by itself. */
export const screenReader: ScreenReaderAdapter = {
  isEnabled: async () => false,
  announceMessage: () => {},
  moveFocus: () => {},
};
