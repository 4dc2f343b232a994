import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSheetStore } from "@/stores/sheetStore";

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Intercepts touches just after a sheet opens or closes. The second tap of a double tap would
 * otherwise press the control that replaced the first one, such as a severity or Undo.
 */
export function DoubleTapGuard(): ReactNode {
  const sheetIds = useSheetStore((state) => state.sheetIds);
  const [debouncedSheetIds, setDebouncedSheetIds] = useState(sheetIds);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedSheetIds(sheetIds), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [sheetIds]);

  return (
    sheetIds !== debouncedSheetIds && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
