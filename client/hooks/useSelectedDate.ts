import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";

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

  function selectDate(date: LocalDate): void {
    navigation.setParams(createDateParams(date, today));
  }

  return [params?.date ?? today, selectDate];
}
