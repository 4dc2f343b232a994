import { create } from "zustand";

import type { AuthenticationAdapter, LifecycleState } from "@/types/adapters/system";
import type { Timestamp } from "@/types/dates";

/**
 * Android's passcode prompt is a separate activity, so its result can arrive just before the app is
 * active again. After a longer delay the user has left the app, and the result no longer counts.
 */
export const BACKGROUND_RESULT_TIMEOUT_MS = 3_000;

export type AuthenticationResult = Awaited<ReturnType<AuthenticationAdapter["authenticateUser"]>>;

interface AppLockState {
  /** Null at launch and after each move to the background. */
  authenticatedAt: Timestamp | null;
  isInBackground: boolean;
  isPromptOpen: boolean;
  /** True until a prompt has opened for the current launch or return from the background. */
  isPromptDue: boolean;
}

export const useAppLockStore = create<AppLockState>(() => ({
  authenticatedAt: null,
  isInBackground: false,
  isPromptOpen: false,
  isPromptDue: true,
}));

export function selectIsAuthenticated({ authenticatedAt, isInBackground }: AppLockState): boolean {
  return authenticatedAt !== null && !isInBackground;
}

export function selectShouldPrompt({ isPromptDue, isInBackground }: AppLockState): boolean {
  return isPromptDue && !isInBackground;
}

/** Ignores `inactive`, which iOS reports for every system prompt. */
export function applyLifecycleState(lifecycleState: LifecycleState): void {
  const { authenticatedAt, isInBackground, isPromptOpen } = useAppLockStore.getState();
  if (lifecycleState === "background" && !isInBackground) {
    // Prompting again after the prompt's own move to the background would loop.
    useAppLockStore.setState({
      authenticatedAt: null,
      isInBackground: true,
      isPromptDue: !isPromptOpen,
    });
  } else if (lifecycleState === "active" && isInBackground) {
    const isExpired =
      authenticatedAt !== null && Date.now() - authenticatedAt > BACKGROUND_RESULT_TIMEOUT_MS;
    useAppLockStore.setState({
      isInBackground: false,
      ...(isExpired && { authenticatedAt: null, isPromptDue: true }),
    });
  }
}

/** Never rejects. A call made while a prompt is open fails without opening a second one. */
export async function requestAuthentication(
  authentication: AuthenticationAdapter,
  promptMessage: string,
): Promise<AuthenticationResult> {
  if (useAppLockStore.getState().isPromptOpen) {
    return "failure";
  }
  useAppLockStore.setState({ isPromptOpen: true, isPromptDue: false });
  const result = await authentication.authenticateUser(promptMessage).catch((error: unknown) => {
    console.warn("authenticateUser failed", error);
    return "failure" as const;
  });
  useAppLockStore.setState({
    isPromptOpen: false,
    // Removing the device passcode requires that passcode, so `notEnrolled` admits the owner.
    ...(result !== "failure" && { authenticatedAt: Date.now() }),
  });
  return result;
}
