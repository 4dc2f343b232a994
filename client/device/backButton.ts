import { BackHandler } from "react-native";

import type { BackButtonAdapter } from "@/types/adapters/system";

export const backButtonAdapter: BackButtonAdapter = {
  subscribeToPresses(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
