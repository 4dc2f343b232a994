import type { LoggedDay } from "../comparisons";
import type { CategoryKind } from "../entities";
import type {
  CategoryDurationCount,
  CategorySequence,
  CategorySeverityCount,
  SeverityCounts,
  StatisticsFilter,
  TimeCount,
} from "../statistics";

/** Category lists omit unused categories, include archived ones and start at the highest count. */
export interface StatisticsRepository {
  /** Oldest first. A day whose incidents all fail `filter` stays logged, with a count of 0. */
  listLoggedDays(filter: StatisticsFilter): Promise<LoggedDay[]>;
  /** Ignores unknown durations; null when none is known. */
  getMedianDuration(filter: StatisticsFilter): Promise<number | null>;
  countBySeverity(filter: StatisticsFilter): Promise<SeverityCounts>;
  countByTime(filter: StatisticsFilter): Promise<TimeCount[]>;
  listCategorySeverities(
    filter: StatisticsFilter,
    kind: CategoryKind,
  ): Promise<CategorySeverityCount[]>;
  listCategoryDurations(
    filter: StatisticsFilter,
    kind: CategoryKind,
  ): Promise<CategoryDurationCount[]>;
  listSequences(filter: StatisticsFilter, limit: number): Promise<CategorySequence[]>;
}
