/** Returns a uniform value in the open interval (0, 1). */
export type RandomSource = () => number;

/** Mulberry32, a public-domain generator by Tommy Ettinger. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (((bits ^ (bits >>> 14)) >>> 0) + 0.5) / 2 ** 32;
  };
}

/** Box-Muller transform, with mean 0. */
export function sampleNormal(random: RandomSource, standardDeviation: number): number {
  return standardDeviation * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

/** jStat's Poisson sampler cannot be seeded: it calls `Math.random` when `mean` is 10 or more. */
export function samplePoisson(random: RandomSource, mean: number): number {
  let arrivalCount = 0;
  for (let time = -Math.log(random()); time < mean; time -= Math.log(random())) arrivalCount += 1;
  return arrivalCount;
}
