import type { RefObject } from "react";
import type { View } from "react-native";
import { create } from "zustand";

/** IDs of the open sheets, topmost last. Screen readers reach only the topmost layer. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns the function that unregisters the sheet. */
export function registerSheet(sheetId: string): () => void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}

type ControlRef = RefObject<View | null>;

/** The last pressed control of each layer. Index 0 is the screen, and 1 the lowest sheet. */
const pressedControls: ControlRef[] = [];

export function recordPress(controlRef: ControlRef): void {
  pressedControls[useSheetStore.getState().sheetIds.length] = controlRef;
}

export function clearPresses(): void {
  pressedControls.length = 0;
}

/** Null when no control of the topmost layer was pressed, or when it has unmounted. */
export function getLastPressedControl(): View | null {
  return pressedControls[useSheetStore.getState().sheetIds.length]?.current ?? null;
}
