import { addListener, initial, setItems } from "expo-quick-actions";
import { Platform } from "react-native";

import type { QuickActionsAdapter } from "@/types/adapters/system";

const LOG_ACTION_ID = "logIncident";
// A system icon name on iOS; a resource name on Android.
const LOG_ACTION_ICON = Platform.OS === "ios" ? "add" : "ic_launcher";

// `initial` keeps its value for the lifetime of the process.
let isLaunchActionPending = initial?.id === LOG_ACTION_ID;

export const quickActionsAdapter: QuickActionsAdapter = {
  registerLogAction: (title) => setItems([{ id: LOG_ACTION_ID, title, icon: LOG_ACTION_ICON }]),

  subscribeToLogAction(listener) {
    const subscription = addListener(({ id }) => {
      if (id === LOG_ACTION_ID) {
        listener();
      }
    });
    if (isLaunchActionPending) {
      isLaunchActionPending = false;
      listener();
    }
    return () => subscription.remove();
  },
};
