import type { Traversal } from './traversal';

// A symbol mask is summed in three chunks, each through a table of its subset sums.
const CHUNK_BIT_COUNT = 10;
const CHUNK_MASK = (1 << CHUNK_BIT_COUNT) - 1;
const HIGH_CHUNK_SHIFT = 2 * CHUNK_BIT_COUNT;

/** Returns `false` if no suffix of `node` reaches `minSuffixRank` with the unused tiles. */
type RackBound = (
  node: number,
  minSuffixRank: number,
  heldSymbols: number,
  blankCount: number,
) => boolean;

/** The bound assumes that a suffix uses every blank, and every held tile that occurs after `node`. */
export function createRackBound(
  { lexicon, ranking }: Traversal,
  tileCounts: Uint8Array,
): RackBound {
  const { suffixLetters } = lexicon;
  const { symbolRanks, maxSuffixRanks } = ranking;
  const maxBlankRank = Math.max(...ranking.blankRanks);
  const maxWordCodeRank = Math.max(...ranking.wordCodeRanks);
  const tileRanks = symbolRanks.map((rank, symbol) => rank * tileCounts[symbol]);
  const [lowSums, middleSums, highSums] = [0, CHUNK_BIT_COUNT, HIGH_CHUNK_SHIFT].map((start) =>
    listSubsetSums(tileRanks.slice(start, start + CHUNK_BIT_COUNT)),
  );

  return (node, minSuffixRank, heldSymbols, blankCount) => {
    if (maxSuffixRanks[node] < minSuffixRank) {
      return false;
    }
    const usableSymbols = heldSymbols & suffixLetters[node];
    const tileRank =
      lowSums[usableSymbols & CHUNK_MASK] +
      middleSums[(usableSymbols >> CHUNK_BIT_COUNT) & CHUNK_MASK] +
      highSums[usableSymbols >> HIGH_CHUNK_SHIFT];
    return tileRank + blankCount * maxBlankRank + maxWordCodeRank >= minSuffixRank;
  };
}

function listSubsetSums(values: readonly number[]): Uint16Array {
  const sums = new Uint16Array(1 << values.length);
  values.forEach((value, index) => {
    const bit = 1 << index;
    for (let subset = 0; subset < bit; subset++) {
      sums[subset + bit] = sums[subset] + value;
    }
  });
  return sums;
}
