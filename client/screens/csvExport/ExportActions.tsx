import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CancellableProgress } from "@/components/CancellableProgress";
import { Notice } from "@/components/Notice";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { countExportRecords } from "@/lib/csv/export/countExportRecords";
import type { ExportLayout } from "@/lib/csv/export/types";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import { truncateText } from "@/lib/text";
import type { DateRangeSelection } from "@/types/dates";

import { useShareCsv } from "./useShareCsv";

// A long name would make the pinned bar cover the form.
const MAX_SHOWN_NAME_LENGTH = 20;

interface ExportActionsProps {
  /** Undefined for every individual. */
  individualId: string | undefined;
  subjectName: string;
  rangeSelection: DateRangeSelection;
  layout: ExportLayout;
}

/** The number of records that the file will hold, and the button that shares it. */
export function ExportActions({
  individualId,
  subjectName,
  rangeSelection,
  layout,
}: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const shareMutation = useShareCsv(layout, subjectName);
  const { data, isError, refetch } = useRepositoryQuery(
    ["exportCounts", individualId, rangeSelection, today],
    async (repositories) => {
      const loggedRange = await repositories.individuals.getLoggedRange(individualId);
      const scope = {
        individualId,
        dateRange: resolveDateRange(rangeSelection, today, loggedRange),
      };
      return { scope, ...(await countExportRecords(repositories, scope)) };
    },
  );

  if (shareMutation.isPending) {
    return <CancellableProgress label={t("csvExport.preparing")} mutation={shareMutation} />;
  }
  if (isError) {
    return (
      <>
        <Notice
          tone="error"
          title={t("errors.readFailedTitle")}
          message={t("errors.readFailedMessage")}
        />
        <Button icon="refresh-cw" label={t("common.retry")} onPress={() => refetch()} />
      </>
    );
  }

  const shortName =
    subjectName.length > MAX_SHOWN_NAME_LENGTH
      ? `${truncateText(subjectName, MAX_SHOWN_NAME_LENGTH)}…`
      : subjectName;
  const isByDay = layout === "days";
  const count = isByDay ? data?.loggedDayCount : data?.incidentCount;
  const countKey = isByDay ? "csvExport.loggedDayCount" : "common.incidentCount";
  return (
    <>
      {count === 0 ? (
        <Notice
          title={t(isByDay ? "csvExport.noLoggedDays" : "csvExport.noIncidents")}
          message={t("csvExport.emptyRangeHint")}
        />
      ) : (
        <Notice
          icon="file-text"
          title={count === undefined ? t("common.loading") : t(countKey, { count })}
          message={`${shortName} · ${formatter.formatRangeSelection(data?.scope.dateRange ?? rangeSelection)}`}
        />
      )}
      <Button
        icon="share"
        label={t("csvExport.submit")}
        disabled={!count}
        onPress={() => data && shareMutation.mutateIfIdle(data.scope)}
      />
    </>
  );
}
