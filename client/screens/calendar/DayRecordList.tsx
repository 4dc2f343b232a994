import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { DayStatusRow, NO_INCIDENTS } from "@/components/DayStatusRow";
import { IncidentRow } from "@/components/IncidentRow";
import { ListRow } from "@/components/ListRow";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useToday } from "@/contexts/LocaleContext";
import { useServiceMutation } from "@/hooks/useServiceMutation";

import { DailyLogRow } from "./DailyLogRow";
import type { DayRecords } from "./useCalendarRecords";

interface DayRecordListProps {
  records: DayRecords;
  categoryLabels: ReadonlyMap<string, string>;
}

export function DayRecordList({ records, categoryLabels }: DayRecordListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { id: individualId, name } = useCurrentIndividual();
  const { date, incidents, hasMoreIncidents, dailyLog, interventions } = records;
  const isLoggable = date <= today || dailyLog !== null;
  const createLogMutation = useServiceMutation(({ repositories }) =>
    repositories.dailyLogs.saveDailyLog(individualId, date, {}),
  );

  function openIncidentList(): void {
    navigation.navigate("IncidentList", {
      title: t("calendar.incidentListTitle", { name }),
      filter: { individualId, dateRange: { startDate: date, endDate: date } },
    });
  }

  return (
    <>
      {incidents.length === 0 && isLoggable && (
        <DayStatusRow
          summary={dailyLog ? NO_INCIDENTS : undefined}
          onLogNoIncidents={() => createLogMutation.mutateIfIdle()}
        />
      )}
      {incidents.map((incident) => (
        <IncidentRow
          key={incident.id}
          incident={incident}
          categoryLabels={categoryLabels}
          isDateHidden
        />
      ))}
      {hasMoreIncidents && (
        <Button
          variant="text"
          isCompact
          label={t("calendar.allIncidents")}
          onPress={openIncidentList}
        />
      )}
      {isLoggable && <DailyLogRow date={date} dailyLog={dailyLog} />}
      {interventions.map(({ id: interventionId, kind, label }) => (
        <ListRow
          key={interventionId}
          icon="flag"
          title={label}
          subtitle={t("calendar.interventionKind", { kind: t(`interventions.kinds.${kind}`) })}
          hasChevron
          onPress={() =>
            navigation.navigate("InterventionEditor", { individualId, interventionId })
          }
        />
      ))}
    </>
  );
}
