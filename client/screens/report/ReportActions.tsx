import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CancellableProgress } from "@/components/CancellableProgress";
import { Notice } from "@/components/Notice";
import { hasRecordPages, MAX_LISTED_INCIDENT_COUNT } from "@/lib/report/loadReportData";
import type { ReportContents } from "@/lib/report/types";
import type { PeriodSummary } from "@/types/comparisons";
import type { Individual } from "@/types/entities";

import { useShareReport } from "./useShareReport";

interface ReportActionsProps {
  individual: Individual;
  contents: ReportContents;
  /** Undefined until it has loaded. */
  period: PeriodSummary | undefined;
}

export function ReportActions({ individual, contents, period }: ReportActionsProps): ReactElement {
  const { t } = useTranslation();
  const shareMutation = useShareReport(individual, contents);

  if (shareMutation.isPending) {
    return <CancellableProgress label={t("report.screen.preparing")} mutation={shareMutation} />;
  }

  const isTooLong =
    hasRecordPages(contents) && (period?.incidentCount ?? 0) > MAX_LISTED_INCIDENT_COUNT;
  return (
    <>
      {isTooLong && (
        <Notice
          title={t("report.screen.tooLongTitle")}
          message={t("report.screen.tooLongMessage", { maxCount: MAX_LISTED_INCIDENT_COUNT })}
        />
      )}
      <Button
        icon="share"
        label={t("report.screen.submit")}
        disabled={!period || isTooLong}
        onPress={() => period && shareMutation.mutateIfIdle(period.dateRange)}
      />
    </>
  );
}
