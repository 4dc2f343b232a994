import type { HostInstance } from "react-native";

import type { Settings } from "../settings";

export type Unsubscribe = () => void;

export interface KeyValueAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface LocaleAdapter {
  /** ISO 3166-1 alpha-2 code of the device region. */
  getRegionCode(): string | null;
}

export type HapticEffect = "selection" | "impact" | "success" | "error";

export interface HapticFeedbackAdapter {
  /** Never throws. */
  playEffect(effect: HapticEffect): void;
}

export type LifecycleState = "active" | "inactive" | "background";

export interface LifecycleAdapter {
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface BackButtonAdapter {
  /** The most recent listener consumes Android Back until it unsubscribes. */
  subscribeToPresses(listener: () => void): Unsubscribe;
}

export interface ScreenAdapter {
  /** The screen stays on while any `tag` is enabled. */
  setKeepAwake(isEnabled: boolean, tag: string): Promise<void>;
  /** Applies to system dialogs and pickers. */
  setColorScheme(preference: Settings["theme"]): void;
  /** Colours the native window, which is visible behind the keyboard and screen transitions. */
  setBackgroundColor(color: string): Promise<void>;
  /** Hides the content in the app switcher. On Android this also blocks screenshots. */
  setContentProtection(isEnabled: boolean): Promise<void>;
}

export interface ScreenReaderAdapter {
  isEnabled(): Promise<boolean>;
  announceMessage(message: string): void;
  moveFocus(element: HostInstance): void;
}

export interface AuthenticationAdapter {
  /** True when the device has a passcode or biometrics. */
  isEnrolled(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<"success" | "failure" | "notEnrolled">;
}

export interface QuickActionsAdapter {
  registerLogAction(title: string): Promise<void>;
  /** Also delivers, once, the action that launched the app. */
  subscribeToLogAction(listener: () => void): Unsubscribe;
}
