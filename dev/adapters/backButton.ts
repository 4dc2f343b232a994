import type { BackButtonAdapter, Unsubscribe } from "@/types/adapters/system";

const listeners = new Set<() => void>();

// The capture phase is needed because react-native-web's TextInput stops key events from bubbling.
window.addEventListener(
  "keydown",
  (event) => {
    // An open <dialog> handles Escape itself.
    if (event.key === "Escape" && !document.querySelector("dialog[open]")) {
      [...listeners].at(-1)?.();
    }
  },
  { capture: true },
);

/** The Escape key acts as Android Back. */
export const backButton: BackButtonAdapter = {
  subscribeToPresses(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
