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
import type { CategoryKind, Incident } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Repositories } from "@/types/repositories";
import type { StatisticsFilter } from "@/types/statistics";

import { listRegimens } from "./medicationRegimens";
import type { FollowUp, ReportContents, ReportData, ReportRequest } from "./types";

/** The print WebView lays out the whole document in memory. */
export const MAX_LISTED_INCIDENT_COUNT = 10_000;

const SEVERITY_KINDS = ["behaviour", "precipitator", "location"] as const;
const FOLLOW_UP_KINDS = ["response", "mitigator"] as const;
const DURATION_KINDS = [...FOLLOW_UP_KINDS, "resolution"] as const;
/** The breakdowns and the seven other calls of `trackStep`. */
const TRACKED_STEP_COUNT =
  SEVERITY_KINDS.length + DURATION_KINDS.length + FOLLOW_UP_KINDS.length + 7;

type BreakdownLoader<Breakdown> = (
  repositories: Repositories,
  filter: StatisticsFilter,
  kind: CategoryKind,
) => Promise<Breakdown>;

export function hasRecordPages(contents: ReportContents): boolean {
  return contents.shouldIncludeIncidents || contents.shouldIncludeNotes;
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

/** Runs one step at a time, because queued statements can neither report progress nor be aborted. */
async function loadFigures(
  repositories: Repositories,
  { individual, dateRange, today }: ReportRequest,
  { onProgress, signal }: ProgressOptions,
): Promise<Omit<ReportData, keyof ReportRequest | "notes" | "incidents">> {
  const { dailyLogs, statistics } = repositories;
  const filter = { individualId: individual.id, dateRange };
  let completedCount = 0;

  async function trackStep<Result>(step: Promise<Result>): Promise<Result> {
    const result = await step;
    throwIfAborted(signal);
    completedCount += 1;
    onProgress?.(completedCount / TRACKED_STEP_COUNT);
    return result;
  }

  async function loadBreakdowns<Breakdown>(
    loadBreakdown: BreakdownLoader<Breakdown>,
    kinds: readonly CategoryKind[],
    breakdownFilter: StatisticsFilter = filter,
  ): Promise<Breakdown[]> {
    const breakdowns: Breakdown[] = [];
    for (const kind of kinds) {
      breakdowns.push(await trackStep(loadBreakdown(repositories, breakdownFilter, kind)));
    }
    return breakdowns;
  }

  async function loadFollowUp(precipitator: FollowUp["precipitator"]): Promise<FollowUp> {
    const breakdowns = await loadBreakdowns(loadDurationBreakdown, FOLLOW_UP_KINDS, {
      ...filter,
      requiredCategoryIds: { precipitator: precipitator.category.id },
    });
    return { precipitator, breakdowns };
  }

  const severityBreakdowns = await loadBreakdowns(loadSeverityBreakdown, SEVERITY_KINDS);
  const precipitator = severityBreakdowns.find(({ kind }) => kind === "precipitator")?.rows[0];
  const interventionResults = await trackStep(
    loadInterventionResults(repositories, individual.id, today),
  );
  return {
    severityBreakdowns,
    durationBreakdowns: await loadBreakdowns(loadDurationBreakdown, DURATION_KINDS),
    interventionResults: interventionResults
      .filter(({ comparison }) => isDateInRange(comparison.intervention.date, dateRange))
      .reverse(),
    overview: await trackStep(loadOverview(repositories, filter, today)),
    severityCounts: await trackStep(statistics.countBySeverity(filter)),
    timeCounts: await trackStep(statistics.countByTime(filter)),
    sequences: await trackStep(loadSequences(repositories, filter)),
    followUp: precipitator ? await loadFollowUp(precipitator) : null,
    factorComparisons: await trackStep(loadFactorComparisons(repositories, individual.id, today)),
    regimens: listRegimens(await trackStep(dailyLogs.listDailyLogs(individual.id, dateRange))),
  };
}

export async function loadReportData(
  repositories: Repositories,
  request: ReportRequest,
  options: ProgressOptions = {},
): Promise<ReportData> {
  if (!hasRecordPages(request)) {
    const figures = await loadFigures(repositories, request, options);
    return { ...request, ...figures, notes: [], incidents: [] };
  }
  const { individual, dateRange, shouldIncludeNotes } = request;
  const filter = { individualId: individual.id, dateRange };
  return {
    ...request,
    ...(await loadFigures(repositories, request, scaleProgress(options, 0, 0.5))),
    notes: shouldIncludeNotes
      ? await repositories.notes.listNotesInRange(individual.id, dateRange)
      : [],
    incidents: await loadIncidents(repositories, filter, scaleProgress(options, 0.5, 1)),
  };
}
