import { forEachBatch } from "@/lib/batches";
import { isDateInRange } from "@/lib/dates/localDate";
import { throwIfAborted } from "@/lib/errors";
import { scaleProgress } from "@/lib/scaleProgress";
import { loadFactorComparisons, loadInterventionResults } from "@/lib/statistics/loadComparisons";
import {
  loadDurationBreakdown,
  loadOverview,
  loadSequences,
  loadSeverityBreakdown,
} from "@/lib/statistics/loadFigures";
import type { Incident } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Repositories } from "@/types/repositories";
import type { CategoryBreakdown, StatisticsFilter } from "@/types/statistics";

import { listRegimens } from "./medicationRegimens";
import type { FollowUp, ReportContents, ReportData, ReportRequest } from "./types";

/** The print WebView lays out the whole document in memory. */
export const MAX_LISTED_INCIDENT_COUNT = 10_000;

const SEVERITY_KINDS = ["behaviour", "precipitator", "location"] as const;
const FOLLOW_UP_KINDS = ["response", "mitigator"] as const;
const DURATION_KINDS = [...FOLLOW_UP_KINDS, "resolution"] as const;
/** The breakdowns, plus the overview, sequences and follow-up. */
const TRACKED_STEP_COUNT = SEVERITY_KINDS.length + DURATION_KINDS.length + 3;

export function hasRecordPages(contents: ReportContents): boolean {
  return contents.shouldIncludeIncidents || contents.shouldIncludeNotes;
}

async function loadFollowUp(
  repositories: Repositories,
  filter: StatisticsFilter,
  severityBreakdowns: CategoryBreakdown[],
): Promise<FollowUp | null> {
  const precipitator = severityBreakdowns.find(({ kind }) => kind === "precipitator")?.rows[0];
  if (!precipitator) return null;
  const requiredCategoryIds = { precipitator: precipitator.category.id };
  const breakdowns = await Promise.all(
    FOLLOW_UP_KINDS.map((kind) =>
      loadDurationBreakdown(repositories, { ...filter, requiredCategoryIds }, kind),
    ),
  );
  return { precipitator, breakdowns };
}

async function loadIncidents(
  { csvExport }: Repositories,
  filter: StatisticsFilter,
  options: ProgressOptions,
): Promise<Incident[]> {
  const incidents: Incident[] = [];
  await forEachBatch(await csvExport.listIncidentIds(filter), options, async (ids) => {
    incidents.push(...(await csvExport.listIncidentsById(ids)));
  });
  return incidents;
}

export async function loadReportData(
  repositories: Repositories,
  request: ReportRequest,
  options: ProgressOptions = {},
): Promise<ReportData> {
  const { individual, dateRange, today } = request;
  const filter = { individualId: individual.id, dateRange };
  const { onProgress, signal } = scaleProgress(options, 0, 0.5);
  let completedCount = 0;

  async function trackStep<Result>(step: Promise<Result>): Promise<Result> {
    const result = await step;
    throwIfAborted(signal);
    completedCount += 1;
    onProgress?.(completedCount / TRACKED_STEP_COUNT);
    return result;
  }

  const severityBreakdowns = await Promise.all(
    SEVERITY_KINDS.map((kind) => trackStep(loadSeverityBreakdown(repositories, filter, kind))),
  );
  const durationBreakdowns = await Promise.all(
    DURATION_KINDS.map((kind) => trackStep(loadDurationBreakdown(repositories, filter, kind))),
  );
  const interventionResults = await loadInterventionResults(repositories, individual.id, today);
  return {
    ...request,
    severityBreakdowns,
    durationBreakdowns,
    interventionResults: interventionResults
      .filter(({ comparison }) => isDateInRange(comparison.intervention.date, dateRange))
      .reverse(),
    overview: await trackStep(loadOverview(repositories, filter, today)),
    severityCounts: await repositories.statistics.countBySeverity(filter),
    timeCounts: await repositories.statistics.countByTime(filter),
    sequences: await trackStep(loadSequences(repositories, filter)),
    followUp: await trackStep(loadFollowUp(repositories, filter, severityBreakdowns)),
    factorComparisons: await loadFactorComparisons(repositories, individual.id, today),
    regimens: listRegimens(await repositories.dailyLogs.listDailyLogs(individual.id, dateRange)),
    notes: request.shouldIncludeNotes
      ? await repositories.notes.listNotesInRange(individual.id, dateRange)
      : [],
    incidents: hasRecordPages(request)
      ? await loadIncidents(repositories, filter, scaleProgress(options, 0.5, 1))
      : [],
  };
}
