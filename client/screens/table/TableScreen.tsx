import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";

import { ListSpinner } from "@/components/ListSpinner";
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
import { SortSheet } from "./SortSheet";
import { INITIAL_TABLE_FILTER, type TableFilter, toIncidentFilter } from "./tableFilter";
import { TableFilterBar } from "./TableFilterBar";
import { TableHeader } from "./TableHeader";
import { useIsTableStacked } from "./tableLayout";
import { TableRow } from "./TableRow";
import { TableSortBar } from "./TableSortBar";

export function TableScreen(): ReactElement {
  const { id: individualId } = useCurrentIndividual();
  const today = useToday();
  const isStacked = useIsTableStacked();
  const listRef = useRef<FlashListRef<IncidentListItem>>(null);
  const [tableFilter, setTableFilter] = useState(INITIAL_TABLE_FILTER);
  const [sort, setSort] = useState(NEWEST_FIRST);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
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

  // Inside QueryView's render prop, this would be a new function that re-renders every row.
  function renderRow({ item }: ListRenderItemInfo<IncidentListItem>): ReactElement {
    return <TableRow incident={item} categoryLabels={categoryLabels} isStacked={isStacked} />;
  }

  // The sort bar can wrap to several lines, so it scrolls with the rows instead of being pinned.
  const sortBar = (
    <TableSortBar
      sort={sort}
      onPressColumn={() => setIsSortSheetOpen(true)}
      onPressDirection={() => sortByColumn(sort.column)}
    />
  );
  const hasRows = incidentCount !== 0;

  return (
    <QueryView query={incidentsQuery}>
      {(incidents) => (
        <>
          <TableFilterBar filter={tableFilter} matchCount={incidentCount} onChange={changeFilter} />
          {hasRows && !isStacked && <TableHeader sort={sort} onPressColumn={sortByColumn} />}
          <PagedList
            ref={listRef}
            testID="incident-table"
            data={incidents}
            renderItem={renderRow}
            ListHeaderComponent={hasRows && isStacked ? sortBar : null}
            ListEmptyComponent={<EmptyTableView onChangeFilter={changeFilter} />}
            onEndReached={incidentsQuery.loadNextPage}
            hasFloatingButton
          />
          {incidentsQuery.isPlaceholderData && <ListSpinner />}
          {isSortSheetOpen && (
            <SortSheet
              selectedColumn={sort.column}
              onChange={sortByColumn}
              onClose={() => setIsSortSheetOpen(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
