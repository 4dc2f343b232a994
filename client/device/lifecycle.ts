import { AppState } from "react-native";

import type { LifecycleAdapter } from "@/types/adapters/system";

export const lifecycleAdapter: LifecycleAdapter = {
  subscribeToState(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" || state === "inactive" || state === "background") {
        listener(state);
      }
    });
    return () => subscription.remove();
  },
};
