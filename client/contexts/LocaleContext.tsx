import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { REGION_CONVENTIONS, type RegionConventions } from "@/constants/regions";
import { getToday } from "@/lib/dates/localDate";
import { createFormatter, type Formatter } from "@/lib/i18n/createFormatter";
import { createI18n } from "@/lib/i18n/createI18n";
import { useSettingsStore } from "@/stores/settingsStore";
import type { LocalDate } from "@/types/dates";

import { createRequiredContext } from "./createRequiredContext";
import { useAdapters } from "./ServicesContext";

const [TodayContext, useToday] = createRequiredContext<LocalDate>("TodayContext");
const [FormatterContext, useFormatter] = createRequiredContext<Formatter>("FormatterContext");

export { useFormatter, useToday };

export function useRegionConventions(): RegionConventions {
  return REGION_CONVENTIONS[useSettingsStore((settings) => settings.region)];
}

/** Updates at midnight, and on foreground because timers do not run in the background. */
function useDeviceDate(): LocalDate {
  const { lifecycle } = useAdapters();
  const [date, setDate] = useState(getToday);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function refreshDate(): void {
      setDate(getToday());
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
    }
    refreshDate();
    const unsubscribe = lifecycle.subscribeToState(refreshDate);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [lifecycle]);

  return date;
}

/** Provides translations, the current date and the formatter of the selected region. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const region = useSettingsStore((settings) => settings.region);
  const { spelling } = REGION_CONVENTIONS[region];
  const today = useDeviceDate();
  const i18n = useMemo(() => createI18n(spelling), [spelling]);
  const formatter = useMemo(() => createFormatter(i18n.t, region, today), [i18n, region, today]);

  return (
    <I18nextProvider i18n={i18n}>
      <TodayContext value={today}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </TodayContext>
    </I18nextProvider>
  );
}
