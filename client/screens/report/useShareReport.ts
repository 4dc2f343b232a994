import { useTranslation } from "react-i18next";

import { useFormatter, useRegionConventions, useToday } from "@/contexts/LocaleContext";
import { useOtherNameWarning } from "@/hooks/useOtherNameWarning";
import { type ProgressMutation, useProgressMutation } from "@/hooks/useProgressMutation";
import { useSeverityDescriptions } from "@/hooks/useSeverityDescriptions";
import { throwIfAborted } from "@/lib/errors";
import { listUserTexts } from "@/lib/report/listUserTexts";
import { loadReportData } from "@/lib/report/loadReportData";
import { renderReport } from "@/lib/report/renderReport";
import { shareReport } from "@/lib/report/shareReport";
import type { ReportContents } from "@/lib/report/types";
import { scaleProgress } from "@/lib/scaleProgress";
import type { DateRange } from "@/types/dates";
import type { Individual } from "@/types/entities";

export function useShareReport(
  individual: Individual,
  contents: ReportContents,
): ProgressMutation<DateRange> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { firstWeekday, paperSize } = useRegionConventions();
  const severityDescriptions = useSeverityDescriptions(individual);
  const confirmSharing = useOtherNameWarning();

  return useProgressMutation(async ({ adapters, repositories }, dateRange: DateRange, options) => {
    const request = { ...contents, individual, dateRange, today };
    const data = await loadReportData(repositories, request, scaleProgress(options, 0, 0.5));
    throwIfAborted(options.signal);
    if (!(await confirmSharing(individual.id, listUserTexts(data)))) return;
    const markup = await renderReport(
      { ...data, t, formatter, firstWeekday, paperSize, severityDescriptions },
      scaleProgress(options, 0.5, 0.8),
    );
    // The print adapter reports no progress.
    options.onProgress?.(0.8);
    await shareReport(adapters, { individual, dateRange, markup, paperSize }, options.signal);
  });
}
