import type { DateRange, LocalDate } from "./dates";
import type { IntakeLevel, Intervention, SleepQuality } from "./entities";

/** A date with an incident or a daily log. Without a daily log, every factor is `unknown`. */
export interface LoggedDay {
  date: LocalDate;
  incidentCount: number;
  gluten: IntakeLevel;
  casein: IntakeLevel;
  sleep: SleepQuality;
}

export interface Observation {
  /** Calendar days from any fixed origin, so that an omitted day leaves a gap. */
  dayIndex: number;
  incidentCount: number;
  isExposed: boolean;
  stratum: string | number;
}

export interface GroupCounts {
  dayCount: number;
  incidentCount: number;
}

export interface ExposureCounts {
  exposed: GroupCounts;
  unexposed: GroupCounts;
}

/** Every variance, and `standardError`, refers to the natural logarithm of `rateRatio`. */
export interface RateRatioEstimate {
  /** Exposed rate divided by unexposed rate, adjusted for strata. */
  rateRatio: number;
  poissonVariance: number;
  quasiPoissonVariance: number;
  neweyWestVariance: number;
  /** Square root of the largest variance. */
  standardError: number;
  degreesOfFreedom: number;
  /** Two-sided, not adjusted for multiple comparisons. */
  pValue: number;
  /** 95% interval of `rateRatio`. It can exclude 1 while the comparison is not significant. */
  confidenceInterval: { lower: number; upper: number };
  /** Counts in the strata that have both exposed and unexposed days. */
  retainedCounts: ExposureCounts;
}

/** Incidents on exposed days, or after an intervention, relative to the other group. */
export type EffectDirection = "more" | "fewer";

export interface Requirement<Kind extends string> {
  kind: Kind;
  actualCount: number;
  requiredCount: number;
}

export type Factor = "gluten" | "casein" | "sleep";

/** `elapsedDays` counts calendar days from the first logged day through yesterday. */
export type FactorRequirement = Requirement<
  "elapsedDays" | "exposedDays" | "unexposedDays" | "incidents" | "switches"
>;

export type FactorOutcome =
  | { state: "insufficientData"; unmetRequirements: FactorRequirement[] }
  /** One group has no incidents, so the rate ratio is undefined. */
  | { state: "countsOnly" }
  | { state: "noPattern"; estimate: RateRatioEstimate; adjustedPValue: number }
  | {
      state: "pattern";
      estimate: RateRatioEstimate;
      adjustedPValue: number;
      direction: EffectDirection;
    };

export interface FactorSummary {
  factor: Factor;
  /** The completed blocks, or all days so far until two are complete. Null without logged days. */
  dateRange: DateRange | null;
  /** Every logged day through today on which the factor is known. */
  totalCounts: ExposureCounts;
  /** The retained strata of `dateRange`: the basis of the requirements and of the estimate. */
  retainedCounts: ExposureCounts;
  /** Other factors that are usually present when this one is, and less often when it is not. */
  coOccurringFactors: Factor[];
}

export type FactorComparison = FactorSummary & FactorOutcome;

export interface PeriodSummary {
  /** Calendar days of the range that lie between the first logged day and today. */
  dayCount: number;
  loggedDayCount: number;
  incidentCount: number;
  /** Null when fewer than three quarters of `dayCount` are logged. */
  incidentsPerLoggedDay: number | null;
  /** The whole period, which may start before the first logged day or end after today. */
  dateRange: DateRange;
  /** Days with at least one incident. */
  incidentDayCount: number;
}

export type InterventionRequirement = Requirement<
  "loggedDaysBefore" | "loggedDaysAfter" | "incidents"
>;

export type InterventionOutcome =
  /** `remainingDayCount` is 1 when the comparison becomes available tomorrow. */
  | { state: "waiting"; remainingDayCount: number }
  /** `unmetRequirements` is empty when the only obstacle is a period without incidents. */
  | { state: "countsOnly"; unmetRequirements: InterventionRequirement[] }
  | { state: "ordinary"; estimate: RateRatioEstimate }
  | { state: "significant"; estimate: RateRatioEstimate; direction: EffectDirection };

export interface InterventionSummary {
  intervention: Intervention;
  before: PeriodSummary;
  /** Starts on the intervention's date. */
  after: PeriodSummary;
  /** Other interventions dated within either period. */
  overlappingInterventions: Intervention[];
}

export type InterventionComparison = InterventionSummary & InterventionOutcome;
