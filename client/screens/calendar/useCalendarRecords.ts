import type { UseQueryResult } from "@tanstack/react-query";

import { NEWEST_FIRST } from "@/constants/incidentSort";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { isDateInRange } from "@/lib/dates/localDate";
import type { DateRange, LocalDate } from "@/types/dates";
import type { DailyLog, Intervention } from "@/types/entities";
import type { DaySummary, IncidentListItem } from "@/types/incidentQuery";

/** The day's rows are not virtualized; the incident list screen pages through longer days. */
const MAX_INCIDENT_ROW_COUNT = 10;

export interface MonthRecords {
  month: DateRange;
  daySummaries: DaySummary[];
  interventionDates: LocalDate[];
}

export interface DayRecords {
  date: LocalDate;
  incidents: IncidentListItem[];
  hasMoreIncidents: boolean;
  dailyLog: DailyLog | null;
  interventions: Intervention[];
}

export function useMonthRecords(month: DateRange): UseQueryResult<MonthRecords> {
  const { id: individualId } = useCurrentIndividual();
  return useRepositoryQuery(
    ["calendarMonth", individualId, month],
    async (repositories) => {
      const [daySummaries, interventions] = await Promise.all([
        repositories.incidents.listDaySummaries(individualId, month),
        repositories.interventions.listInterventions(individualId),
      ]);
      const interventionDates = interventions
        .map(({ date }) => date)
        .filter((date) => isDateInRange(date, month));
      return { month, daySummaries, interventionDates };
    },
    { shouldKeepPreviousData: true },
  );
}

export function useDayRecords(date: LocalDate): UseQueryResult<DayRecords> {
  const { id: individualId } = useCurrentIndividual();
  return useRepositoryQuery(
    ["calendarDay", individualId, date],
    async (repositories) => {
      const [incidents, dailyLog, interventions] = await Promise.all([
        repositories.incidents.listIncidents(
          { individualId, dateRange: { startDate: date, endDate: date } },
          NEWEST_FIRST,
          { offset: 0, limit: MAX_INCIDENT_ROW_COUNT + 1 },
        ),
        repositories.dailyLogs.getDailyLog(individualId, date),
        repositories.interventions.listInterventions(individualId),
      ]);
      return {
        date,
        incidents: incidents.slice(0, MAX_INCIDENT_ROW_COUNT),
        hasMoreIncidents: incidents.length > MAX_INCIDENT_ROW_COUNT,
        dailyLog,
        interventions: interventions.filter((intervention) => intervention.date === date),
      };
    },
    { shouldKeepPreviousData: true },
  );
}
