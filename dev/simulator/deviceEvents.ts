import type { ReminderTap } from "@/types/adapters/notifications";
import type { LifecycleState, Unsubscribe } from "@/types/adapters/system";

interface EventChannel<Payload> {
  emitEvent(payload: Payload): void;
  addListener(listener: (payload: Payload) => void): Unsubscribe;
}

/** `shouldQueue` keeps an event for the first listener, like the event that launches an app. */
function createEventChannel<Payload>({ shouldQueue = false } = {}): EventChannel<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  const queuedPayloads: Payload[] = [];
  return {
    emitEvent(payload: Payload): void {
      if (shouldQueue && listeners.size === 0) {
        queuedPayloads.push(payload);
      }
      [...listeners].forEach((listener) => listener(payload));
    },
    addListener(listener: (payload: Payload) => void): Unsubscribe {
      listeners.add(listener);
      queuedPayloads.splice(0).forEach((payload) => listener(payload));
      return () => listeners.delete(listener);
    },
  };
}

export const lifecycleEvents = createEventChannel<LifecycleState>();
export const logActionEvents = createEventChannel<void>({ shouldQueue: true });
export const reminderTapEvents = createEventChannel<ReminderTap>({ shouldQueue: true });
