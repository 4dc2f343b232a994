import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import useLatestCallback from "use-latest-callback";

import { useToday } from "@/contexts/LocaleContext";
import type { LocalDate } from "@/types/dates";
import type { IndividualTabParams, TabScreenProps } from "@/types/routes";

type DatedTabName = "Calendar" | "DailyLog";

/** Stores `today` as undefined, so that the selection advances at midnight. */
export function createDateParams(date: LocalDate, today: LocalDate): { date?: LocalDate } {
  return { date: date === today ? undefined : date };
}

/** Keeps a tab's selection in its `date` route parameter, which the "Add incident" button reads. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const navigation = useNavigation<TabScreenProps<DatedTabName>["navigation"]>();
  const { params } = useRoute<RouteProp<IndividualTabParams, DatedTabName>>();
  const today = useToday();
  // `navigation` changes when a preloaded screen opens, which must not re-render every day cell.
  const selectDate = useLatestCallback((date: LocalDate) =>
    navigation.setParams(createDateParams(date, today)),
  );

  return [params?.date ?? today, selectDate];
}
