import { useEffect } from "react";

/** Lets the home screen load and paint first. */
const PRELOAD_DELAY_MS = 1000;

const MODULE_LOADERS: (() => unknown)[] = [
  () => require("./IndividualTabs"),
  () => require("@/screens/calendar/CalendarScreen"),
  () => require("@/screens/incidentEditor/IncidentEditorScreen"),
  () => require("@/screens/stats/StatsScreen"),
];

/** Evaluates the modules of the most used screens while idle, instead of when each first opens. */
export function useModulePreloading(): void {
  useEffect(() => {
    const timeoutId = setTimeout(
      () => MODULE_LOADERS.forEach((loadModule) => requestIdleCallback(loadModule)),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
}
