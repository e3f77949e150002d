export const HALF_BIT_COUNT = 15;
export const HALF_MASK = (1 << HALF_BIT_COUNT) - 1;

/** The sum for a symbol mask is `lowSums[mask & HALF_MASK] + highSums[mask >> HALF_BIT_COUNT]`. */
interface SubsetSums {
  lowSums: Uint8Array;
  highSums: Uint8Array;
}

/** Sums `values`, which are by symbol, for every subset of `symbolMask`. */
export function createSubsetSums(values: readonly number[], symbolMask: number): SubsetSums {
  return {
    lowSums: createSumTable(values.slice(0, HALF_BIT_COUNT), symbolMask & HALF_MASK),
    highSums: createSumTable(values.slice(HALF_BIT_COUNT), symbolMask >> HALF_BIT_COUNT),
  };
}

function createSumTable(values: readonly number[], mask: number): Uint8Array {
  const sums = new Uint8Array(mask + 1);
  values.forEach((value, index) => {
    const bit = 1 << index;
    if (mask & bit) {
      const lowerBits = mask & (bit - 1);
      sums[bit] = value;
      for (let subset = lowerBits; subset > 0; subset = (subset - 1) & lowerBits) {
        sums[subset | bit] = sums[subset] + value;
      }
    }
  });
  return sums;
}
