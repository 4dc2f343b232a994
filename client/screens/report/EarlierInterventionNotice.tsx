import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useFormatter } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { suggestReportRange } from "@/lib/report/suggestReportRange";
import type { DateRange } from "@/types/dates";

interface EarlierInterventionNoticeProps {
  individualId: string;
  dateRange: DateRange;
  onChangeRange: (dateRange: DateRange) => void;
}

/** Offers to extend `dateRange` to a recent intervention that the report would omit. */
export function EarlierInterventionNotice({
  individualId,
  dateRange,
  onChangeRange,
}: EarlierInterventionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const interventionsQuery = useRepositoryQuery(
    ["reportInterventions", individualId],
    ({ interventions }) => interventions.listInterventions(individualId),
  );
  const suggestion = suggestReportRange(interventionsQuery.data ?? [], dateRange);
  if (suggestion === null) {
    return null;
  }
  const { label, date } = suggestion.intervention;
  return (
    <Notice
      icon="flag"
      title={label}
      message={t("report.screen.earlierIntervention", { date: formatter.formatDate(date) })}
    >
      <Button
        isCompact
        variant="tonal"
        label={t("report.screen.includeIntervention")}
        onPress={() => onChangeRange(suggestion.dateRange)}
      />
    </Notice>
  );
}
