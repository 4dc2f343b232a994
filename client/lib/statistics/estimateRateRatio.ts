import { jStat } from "jstat";

import { sumBy } from "@/lib/sumBy";
import type {
  EffectDirection,
  ExposureCounts,
  Observation,
  RateRatioEstimate,
} from "@/types/comparisons";

import { countByExposure, groupRetainedStrata } from "./observations";

const MAX_LAG_DAYS = 7;
const CONFIDENCE_LEVEL = 0.95;

interface Stratum extends ExposureCounts {
  observations: Observation[];
  exposedFraction: number;
  unexposedFraction: number;
  incidentCount: number;
}

interface Residuals {
  pearsonChiSquare: number;
  /** Each day's term of the Mantel-Haenszel estimating equation. */
  scoresByDayIndex: Map<number, number>;
}

/**
 * Estimates the Mantel-Haenszel rate ratio of exposed to unexposed days; docs/statistics.md gives
 * the formulas. `observations` may be in any order. Returns null when either group has no
 * incidents in the retained strata, or when no degree of freedom remains.
 */
export function estimateRateRatio(observations: readonly Observation[]): RateRatioEstimate | null {
  const retainedStrata = groupRetainedStrata(observations);
  const retainedObservations = retainedStrata.flat();
  const strata = retainedStrata.map(summarizeStratum);
  const degreesOfFreedom = retainedObservations.length - strata.length - 1;
  const numerator = sumBy(
    strata,
    (stratum) => stratum.exposed.incidentCount * stratum.unexposedFraction,
  );
  const denominator = sumBy(
    strata,
    (stratum) => stratum.unexposed.incidentCount * stratum.exposedFraction,
  );
  if (numerator === 0 || denominator === 0 || degreesOfFreedom < 1) return null;

  const rateRatio = numerator / denominator;
  const { pearsonChiSquare, scoresByDayIndex } = computeResiduals(strata, rateRatio);
  const poissonVariance =
    sumBy(
      strata,
      (stratum) => stratum.incidentCount * stratum.exposedFraction * stratum.unexposedFraction,
    ) /
    (numerator * denominator);
  const quasiPoissonVariance = (pearsonChiSquare / degreesOfFreedom) * poissonVariance;
  const smallSampleCorrection = retainedObservations.length / degreesOfFreedom;
  const neweyWestVariance =
    (smallSampleCorrection * sumAutocovariances(scoresByDayIndex)) / numerator ** 2;
  const standardError = Math.sqrt(
    Math.max(poissonVariance, quasiPoissonVariance, neweyWestVariance),
  );

  return {
    rateRatio,
    poissonVariance,
    quasiPoissonVariance,
    neweyWestVariance,
    standardError,
    degreesOfFreedom,
    ...computeWaldTest(rateRatio, standardError, degreesOfFreedom),
    retainedCounts: countByExposure(retainedObservations),
  };
}

export function getEffectDirection({ rateRatio }: RateRatioEstimate): EffectDirection {
  return rateRatio > 1 ? "more" : "fewer";
}

function summarizeStratum(observations: Observation[]): Stratum {
  const { exposed, unexposed } = countByExposure(observations);
  return {
    observations,
    exposed,
    unexposed,
    exposedFraction: exposed.dayCount / observations.length,
    unexposedFraction: unexposed.dayCount / observations.length,
    incidentCount: exposed.incidentCount + unexposed.incidentCount,
  };
}

function computeResiduals(strata: readonly Stratum[], rateRatio: number): Residuals {
  const scoresByDayIndex = new Map<number, number>();
  let pearsonChiSquare = 0;
  // A stratum without incidents has a fitted count of 0, which the Pearson term would divide by.
  for (const stratum of strata.filter(({ incidentCount }) => incidentCount > 0)) {
    const unexposedRate =
      stratum.incidentCount / (stratum.unexposed.dayCount + rateRatio * stratum.exposed.dayCount);
    for (const { dayIndex, incidentCount, isExposed } of stratum.observations) {
      const fittedCount = isExposed ? unexposedRate * rateRatio : unexposedRate;
      const weight = isExposed ? stratum.unexposedFraction : -rateRatio * stratum.exposedFraction;
      const residual = incidentCount - fittedCount;
      pearsonChiSquare += residual ** 2 / fittedCount;
      scoresByDayIndex.set(dayIndex, (scoresByDayIndex.get(dayIndex) ?? 0) + weight * residual);
    }
  }
  return { pearsonChiSquare, scoresByDayIndex };
}

/** Bartlett-weighted sum over lags in calendar days; an omitted day has a score of 0. */
function sumAutocovariances(scoresByDayIndex: ReadonlyMap<number, number>): number {
  let total = 0;
  scoresByDayIndex.forEach((score, dayIndex) => {
    total += score ** 2;
    for (let lag = 1; lag <= MAX_LAG_DAYS; lag += 1) {
      const weight = 1 - lag / (MAX_LAG_DAYS + 1);
      total += 2 * weight * score * (scoresByDayIndex.get(dayIndex - lag) ?? 0);
    }
  });
  return total;
}

function computeWaldTest(
  rateRatio: number,
  standardError: number,
  degreesOfFreedom: number,
): Pick<RateRatioEstimate, "pValue" | "confidenceInterval"> {
  const tStatistic = Math.abs(Math.log(rateRatio)) / standardError;
  const criticalValue = jStat.studentt.inv((1 + CONFIDENCE_LEVEL) / 2, degreesOfFreedom);
  const errorFactor = Math.exp(criticalValue * standardError);
  return {
    // jStat's cdf(0) can exceed 0.5 by about 1e-7.
    pValue: Math.min(1, 2 * jStat.studentt.cdf(-tStatistic, degreesOfFreedom)),
    confidenceInterval: { lower: rateRatio / errorFactor, upper: rateRatio * errorFactor },
  };
}
