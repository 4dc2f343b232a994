import type { TFunction } from "i18next";

import type { Formatter } from "@/lib/i18n/createFormatter";
import type {
  Factor,
  FactorComparison,
  FactorRequirement,
  GroupCounts,
  InterventionComparison,
  RateRatioEstimate,
} from "@/types/comparisons";

import { formatRate } from "./formatNumbers";

/** `title` has no final full stop; `message` is made of whole sentences. */
interface OutcomeText {
  title: string;
  message: string;
}

export function getGroupNames(
  t: TFunction,
  factor: Factor,
): { exposed: string; unexposed: string } {
  return {
    exposed: t(`comparisons.factors.${factor}.exposed`),
    unexposed: t(`comparisons.factors.${factor}.unexposed`),
  };
}

/** "6 of 10 days without gluten logged" */
export function describeFactorRequirement(
  t: TFunction,
  factor: Factor,
  { kind, ...counts }: FactorRequirement,
): string {
  return t(`comparisons.requirements.${kind}`, { ...counts, ...getGroupNames(t, factor) });
}

export function describeFactorOutcome(
  t: TFunction,
  comparison: FactorComparison,
  maxRequirementCount = Infinity,
): OutcomeText {
  const { factor, state } = comparison;
  switch (state) {
    case "insufficientData":
      return {
        title: t("comparisons.insufficientData"),
        message: comparison.unmetRequirements
          .slice(0, maxRequirementCount)
          .map((requirement) => `${describeFactorRequirement(t, factor, requirement)}.`)
          .join(" "),
      };
    case "pattern":
      return {
        title: t(`comparisons.pattern.${comparison.direction}`, getGroupNames(t, factor)),
        message: t("comparisons.pattern.message"),
      };
    default:
      return { title: t(`comparisons.${state}.title`), message: t(`comparisons.${state}.message`) };
  }
}

/** "31 incidents on 20 days" */
export function describeGroupCounts(t: TFunction, counts: GroupCounts): string {
  return t("comparisons.groupCounts", {
    incidents: t("common.incidentCount", { count: counts.incidentCount }),
    count: counts.dayCount,
  });
}

/** Null when no other factor usually accompanies this one. */
export function describeCoOccurrence(
  t: TFunction,
  formatter: Formatter,
  { factor, coOccurringFactors }: FactorComparison,
): string | null {
  if (coOccurringFactors.length === 0) return null;
  const names = coOccurringFactors.map((other) => t(`comparisons.factors.${other}.name`));
  return t("comparisons.coOccurrence", {
    ...getGroupNames(t, factor),
    others: formatter.formatList(names),
  });
}

/** The ratio with its interval, and a caveat if that excludes 1 for a result that is not significant. */
export function describeEstimate(
  t: TFunction,
  comparison: Extract<FactorComparison | InterventionComparison, { estimate: RateRatioEstimate }>,
): string[] {
  const { rateRatio, confidenceInterval } = comparison.estimate;
  const { lower, upper } = confidenceInterval;
  const isSignificant = comparison.state === "pattern" || comparison.state === "significant";
  const sentence = t("comparisons.estimate", {
    ratio: rateRatio.toFixed(2),
    lower: lower.toFixed(2),
    upper: upper.toFixed(2),
  });
  return !isSignificant && (lower > 1 || upper < 1)
    ? [sentence, t("comparisons.intervalExcludesOne")]
    : [sentence];
}

/** "Before: 2.1 a day (46 of 56 days logged)." Counts replace the rate below its coverage minimum. */
export function describeInterventionPeriod(
  t: TFunction,
  comparison: InterventionComparison,
  side: "before" | "after",
): string {
  const { dayCount, loggedDayCount, incidentCount, incidentDayCount, incidentsPerLoggedDay } =
    comparison[side];
  const period = t(`comparisons.periods.${side}`);
  if (loggedDayCount === 0) return t("comparisons.periods.notLogged", { period });

  const coverage = t("stats.coverage", { loggedDayCount, count: dayCount });
  if (incidentsPerLoggedDay !== null) {
    const rate = formatRate(incidentsPerLoggedDay);
    return t("comparisons.periods.rate", { period, coverage, rate });
  }
  const counts =
    incidentCount === 0
      ? t("common.incidentCount", { count: 0 })
      : describeGroupCounts(t, { incidentCount, dayCount: incidentDayCount });
  return t("comparisons.periods.counts", { period, coverage, counts });
}

export function describeInterventionOutcome(
  t: TFunction,
  formatter: Formatter,
  comparison: InterventionComparison,
): OutcomeText {
  const otherLabels = comparison.overlappingInterventions.map(
    ({ label, date }) => `${label} (${formatter.formatShortDate(date)})`,
  );
  const sentences = [explainInterventionState(t, comparison)];
  if (otherLabels.length > 0) {
    sentences.push(t("comparisons.overlap", { labels: formatter.formatList(otherLabels) }));
  }
  sentences.push(t("comparisons.regressionToMean"));
  return {
    title: t(`comparisons.interventionStates.${comparison.state}`),
    message: sentences.filter(Boolean).join(" "),
  };
}

function explainInterventionState(t: TFunction, comparison: InterventionComparison): string | null {
  switch (comparison.state) {
    case "waiting":
      return t("comparisons.waiting", { count: comparison.remainingDayCount });
    case "countsOnly":
      return comparison.unmetRequirements.length === 0
        ? t("comparisons.periodWithoutIncidents")
        : comparison.unmetRequirements
            .map(({ kind, ...counts }) => t(`comparisons.periodRequirements.${kind}`, counts))
            .join(" ");
    case "significant":
      return t(`comparisons.interventionDirections.${comparison.direction}`);
    case "ordinary":
      return null;
  }
}
