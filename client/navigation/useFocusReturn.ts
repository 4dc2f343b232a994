import { NavigationContainerRefContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

import { useAdapters } from "@/contexts/ServicesContext";
import { clearPresses, getLastPressedControl, useSheetStore } from "@/stores/sheetStore";

/** The layer below a sheet stays hidden from screen readers until the next native commit. */
const FOCUS_RETURN_DELAY_MS = 250;

/** Returns the screen reader's focus to the control that opened a sheet, once that sheet closes. */
export function useFocusReturn(): void {
  const { screenReader } = useAdapters();
  const container = useContext(NavigationContainerRefContext);

  useEffect(() => {
    let routeKey = container?.getCurrentRoute()?.key;
    return container?.addListener("state", () => {
      const nextRouteKey = container.getCurrentRoute()?.key;
      if (nextRouteKey !== routeKey) {
        routeKey = nextRouteKey;
        clearPresses();
      }
    });
  }, [container]);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function returnFocus(): void {
      const control = getLastPressedControl();
      if (control) {
        screenReader.moveFocus(control);
      }
    }

    const unsubscribe = useSheetStore.subscribe(({ sheetIds }, previousState) => {
      clearTimeout(timeoutId);
      if (sheetIds.length < previousState.sheetIds.length) {
        timeoutId = setTimeout(returnFocus, FOCUS_RETURN_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [screenReader]);
}
