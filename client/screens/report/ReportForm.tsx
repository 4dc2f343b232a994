import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { DateRangeField } from "@/components/DateRangeField";
import { FormContent } from "@/components/FormContent";
import { SwitchRow } from "@/components/SwitchRow";
import type { DateRangeSelection } from "@/types/dates";
import type { Individual } from "@/types/entities";

import { EarlierInterventionNotice } from "./EarlierInterventionNotice";
import { PeriodCard } from "./PeriodCard";
import { ReportActions } from "./ReportActions";
import { useReportPeriod } from "./useReportPeriod";

interface ReportFormProps {
  individual: Individual;
  initialSelection: DateRangeSelection;
}

export function ReportForm({ individual, initialSelection }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const [rangeSelection, setRangeSelection] = useState(initialSelection);
  const [shouldIncludeIncidents, setShouldIncludeIncidents] = useState(true);
  const [shouldIncludeNotes, setShouldIncludeNotes] = useState(false);
  const periodQuery = useReportPeriod(individual.id, rangeSelection);
  const contents = { shouldIncludeIncidents, shouldIncludeNotes };

  return (
    <FormContent
      footer={
        <ReportActions
          // Remounting aborts a report that was started with other options.
          key={JSON.stringify([rangeSelection, contents])}
          individual={individual}
          contents={contents}
          period={periodQuery.data}
        />
      }
    >
      <PeriodCard individualName={individual.name} periodQuery={periodQuery} />
      <DateRangeField selection={rangeSelection} onChange={setRangeSelection} />
      {periodQuery.data && (
        <EarlierInterventionNotice
          individualId={individual.id}
          dateRange={periodQuery.data.dateRange}
          onChangeRange={setRangeSelection}
        />
      )}
      <Card icon="file-plus" title={t("report.screen.extras")}>
        <SwitchRow
          label={t("report.screen.incidents")}
          description={t("report.screen.incidentsDescription")}
          isOn={shouldIncludeIncidents}
          onChange={setShouldIncludeIncidents}
        />
        <SwitchRow
          label={t("report.screen.notes")}
          description={t("report.screen.notesDescription")}
          isOn={shouldIncludeNotes}
          onChange={setShouldIncludeNotes}
        />
      </Card>
    </FormContent>
  );
}
