/** "40.7%". Rounds before dividing by 10, because `toFixed` alone rounds some halves down. */
export function formatPercentage(count: number, totalCount: number): string {
  const perMille = totalCount === 0 ? 0 : Math.round((count * 1000) / totalCount);
  return `${(perMille / 10).toFixed(1)}%`;
}

/** One decimal, or one significant digit for a rate that would otherwise read as zero. */
export function formatRate(rate: number): string {
  return rate > 0 && rate < 0.05 ? rate.toPrecision(1) : (Math.round(rate * 10) / 10).toFixed(1);
}
