import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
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
  const sharing = useShareReport(individual, contents);

  if (sharing.isPending) {
    return (
      <>
        <ProgressBar label={t("report.screen.preparing")} fraction={sharing.fraction} />
        <Button variant="tonal" label={t("common.cancel")} onPress={sharing.abortMutation} />
      </>
    );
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
        onPress={() => period && sharing.mutateIfIdle(period.dateRange)}
      />
    </>
  );
}
