import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";

import { PagedList } from "@/components/PagedList";
import { QueryView } from "@/components/QueryView";
import { NEWEST_FIRST } from "@/constants/incidentSort";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useToday } from "@/contexts/LocaleContext";
import { useCategoryLabels } from "@/hooks/useCategories";
import { useIncidentCount, useIncidentPages } from "@/hooks/useIncidentPages";
import { getNextSort } from "@/lib/incidents/getNextSort";
import type { IncidentListItem, IncidentSortColumn } from "@/types/incidentQuery";

import { EmptyTableView } from "./EmptyTableView";
import { INITIAL_TABLE_FILTER, type TableFilter, toIncidentFilter } from "./tableFilter";
import { TableFilterBar } from "./TableFilterBar";
import { TableHeader } from "./TableHeader";
import { useIsTableStacked } from "./tableLayout";
import { TableRow } from "./TableRow";
import { TableSpinner } from "./TableSpinner";

export function TableScreen(): ReactElement {
  const { id: individualId } = useCurrentIndividual();
  const today = useToday();
  const isStacked = useIsTableStacked();
  const listRef = useRef<FlashListRef<IncidentListItem>>(null);
  const [tableFilter, setTableFilter] = useState(INITIAL_TABLE_FILTER);
  const [sort, setSort] = useState(NEWEST_FIRST);
  const incidentFilter = toIncidentFilter(tableFilter, individualId, today);
  const categoryLabels = useCategoryLabels();
  const incidentCount = useIncidentCount(incidentFilter);
  const incidentsQuery = useIncidentPages(incidentFilter, sort);

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function changeFilter(changes: Partial<TableFilter>): void {
    setTableFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    scrollToTop();
  }

  function sortByColumn(column: IncidentSortColumn): void {
    setSort((currentSort) => getNextSort(currentSort, column));
    scrollToTop();
  }

  // A stacked header can wrap to several lines, so it scrolls with the rows instead of being pinned.
  const header =
    incidentCount === 0 ? null : (
      <TableHeader sort={sort} isStacked={isStacked} onPressColumn={sortByColumn} />
    );

  return (
    <QueryView query={incidentsQuery}>
      {(incidents) => (
        <>
          <TableFilterBar filter={tableFilter} matchCount={incidentCount} onChange={changeFilter} />
          {!isStacked && header}
          <PagedList
            ref={listRef}
            testID="incident-table"
            data={incidents}
            renderItem={({ item }) => (
              <TableRow incident={item} categoryLabels={categoryLabels} isStacked={isStacked} />
            )}
            ListHeaderComponent={isStacked ? header : null}
            ListEmptyComponent={<EmptyTableView onChangeFilter={changeFilter} />}
            onEndReached={incidentsQuery.loadNextPage}
            hasFloatingButton
          />
          {incidentsQuery.isPlaceholderData && <TableSpinner />}
        </>
      )}
    </QueryView>
  );
}
