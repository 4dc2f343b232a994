import { AppState, type AppStateStatus } from "react-native";

/** Returns a function that emits a state to the current AppState listeners. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: AppStateStatus) => listeners.forEach((listener) => listener(state));
}
