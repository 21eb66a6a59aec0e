import fc from 'fast-check';

const VALUE_COUNT = 20_000;

/** Returns choices that are the same on every run with `seed`. */
export function createRandom(seed) {
  const values = fc.sample(fc.nat(), { seed, numRuns: VALUE_COUNT, unbiased: true });
  let valueIndex = 0;
  const pickIndex = (length) => values[valueIndex++ % VALUE_COUNT] % length;
  return {
    pickIndex,
    /** Returns undefined for an empty array. */
    pickValue: (candidates) => candidates[pickIndex(candidates.length)],
  };
}
