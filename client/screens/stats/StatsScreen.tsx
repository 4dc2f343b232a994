import { useFocusEffect, useScrollToTop } from "@react-navigation/native";
import {
  type ReactElement,
  startTransition,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { Button } from "@/components/Button";
import type { CategoryFilter } from "@/components/CategoryFilterSheet";
import { QueryView } from "@/components/QueryView";
import { ScrollContent } from "@/components/ScrollContent";
import type { TabScreenProps } from "@/types/routes";

import { EmptyPeriodView } from "./EmptyPeriodView";
import { FilterBar } from "./FilterBar";
import { HeadlineFigures } from "./HeadlineFigures";
import { listCards, type StatsSection } from "./listCards";
import { RangeControl } from "./RangeControl";
import { SectionChips } from "./SectionChips";
import { TrendCard } from "./TrendCard";
import { useIncrementalMount } from "./useIncrementalMount";
import { useOverview } from "./useOverview";

const INITIAL_CARD_COUNT = 2;

export function StatsScreen({ route }: TabScreenProps<"Stats">): ReactElement {
  const { t } = useTranslation();
  const [rangeSelection, setRangeSelection] = useState(route.params?.rangeSelection ?? "8weeks");
  const [categoryFilter, setCategoryFilter] = useState<CategoryFilter>({});
  const [firstSection, setFirstSection] = useState<StatsSection>("overview");
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const overviewQuery = useOverview(rangeSelection, categoryFilter);
  // Deferred, so that the lower cards never delay the paint of the headline figures and the trend.
  const deferredOverview = useDeferredValue(overviewQuery.data);
  // Preloading stops at the trend, so that it cannot delay a tap on the calendar for long.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setHasBeenFocused(true)), []));
  const cards =
    hasBeenFocused && deferredOverview?.period.incidentCount
      ? listCards(t, deferredOverview, firstSection)
      : [];
  const hasTrend = firstSection === "overview";
  const { mountedCount, scrollProps, mountAll } = useIncrementalMount(
    cards.length,
    hasTrend ? INITIAL_CARD_COUNT - 1 : INITIAL_CARD_COUNT,
    JSON.stringify([deferredOverview?.filter, firstSection]),
  );

  return (
    <ScrollContent ref={scrollRef} hasFloatingButton testID="stats-scroll" {...scrollProps}>
      <RangeControl selection={rangeSelection} onChange={setRangeSelection} />
      <FilterBar
        filter={categoryFilter}
        overview={overviewQuery.data}
        isLoading={overviewQuery.isPlaceholderData}
        onChange={setCategoryFilter}
      />
      <QueryView query={overviewQuery} isInline>
        {(overview) =>
          overview.period.incidentCount === 0 ? (
            <EmptyPeriodView
              overview={overview}
              isAllTime={rangeSelection === "all"}
              onClearFilter={() => setCategoryFilter({})}
              onSelectAllTime={() => setRangeSelection("all")}
            />
          ) : (
            <>
              <HeadlineFigures overview={overview} />
              <SectionChips selectedSection={firstSection} onSelect={setFirstSection} />
              {hasTrend && <TrendCard overview={overview} />}
              {cards.slice(0, mountedCount)}
            </>
          )
        }
      </QueryView>
      {/* A screen reader can reach the last mounted card without causing a scroll. */}
      {mountedCount < cards.length && (
        <Button
          variant="text"
          feedback="dim"
          label={t("stats.showMoreCharts")}
          onPress={mountAll}
        />
      )}
    </ScrollContent>
  );
}
