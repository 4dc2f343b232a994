export function createEventSource<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    listeners,
    addListener(listener: (event: Event) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(event: Event) {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
