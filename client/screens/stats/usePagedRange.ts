import { useState } from "react";

import { addDays, countDays } from "@/lib/dates/localDate";
import type { DateRange, LocalDate } from "@/types/dates";

export interface PagedRange {
  pageRange: DateRange;
  /** 0 is the latest page. */
  pageIndex: number;
  pageCount: number;
  setPageIndex: (pageIndex: number) => void;
}

/** Splits `dateRange` into pages, counted back from `anchorDate` and clipped to the range. */
export function usePagedRange(
  { startDate, endDate }: DateRange,
  pageDayCount: number,
  anchorDate: LocalDate = endDate,
): PagedRange {
  const rangeKey = `${startDate}/${endDate}`;
  const [selection, setSelection] = useState({ rangeKey, pageIndex: 0 });
  const pageCount = Math.ceil(countDays({ startDate, endDate: anchorDate }) / pageDayCount);
  const pageIndex = selection.rangeKey === rangeKey ? selection.pageIndex : 0;
  const pageEndDate = addDays(anchorDate, -pageIndex * pageDayCount);
  const pageStartDate = addDays(pageEndDate, 1 - pageDayCount);
  return {
    pageRange: {
      startDate: pageStartDate > startDate ? pageStartDate : startDate,
      endDate: pageEndDate < endDate ? pageEndDate : endDate,
    },
    pageIndex,
    pageCount,
    setPageIndex: (nextIndex) => setSelection({ rangeKey, pageIndex: nextIndex }),
  };
}
