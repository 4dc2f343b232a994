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
