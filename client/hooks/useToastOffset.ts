import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useToastStore } from "@/stores/toastStore";

/** Keeps toasts `bottomOffset` points above the safe area while the screen is focused. */
export function useToastOffset(bottomOffset: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    useToastStore.setState({ bottomOffset });
    return () => useToastStore.setState({ bottomOffset: 0 });
  }, [isFocused, bottomOffset]);
}
