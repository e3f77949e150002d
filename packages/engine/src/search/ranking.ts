import {
  OFFENSIVE_FLAG,
  RAREST_TIER,
  TIER_MASK,
  NO_WORD,
  WORD_CODE_COUNT,
} from '../lexicon/wordInfo';
import type { SearchIndex } from './searchIndex';

/** The highest score, the longest word or the most common word is first. Ties are alphabetical. */
export type WordOrder = 'score' | 'length' | 'alphabet' | 'commonness';

/** Stays negative when the rank of any prefix is added to it. */
export const NO_MATCH = -1000;

/** A word's rank is the sum of its `symbolRanks` plus its entry in `wordCodeRanks`. */
export interface Ranking {
  symbolRanks: readonly number[];
  /** Replaces `symbolRanks` for a symbol that a blank supplies. */
  blankRanks: readonly number[];
  includesBingoBonus: boolean;
  /** `NO_MATCH` for `NO_WORD` and for a hidden word. */
  wordCodeRanks: readonly number[];
  /** An upper bound, by node, on the rank of its suffixes. */
  maxSuffixRanks: Uint8Array;
}

export function createRanking(
  index: SearchIndex,
  order: WordOrder,
  includesOffensive: boolean,
): Ranking {
  const { symbolValues, symbolLengths } = index;
  const zeroRanks = symbolValues.map(() => 0);
  const defaults = {
    symbolRanks: zeroRanks,
    blankRanks: zeroRanks,
    includesBingoBonus: order === 'score',
    wordCodeRanks: listWordCodeRanks(order, includesOffensive),
  };

  switch (order) {
    case 'score':
      return { ...defaults, symbolRanks: symbolValues, maxSuffixRanks: index.maxScores };
    case 'length':
      return {
        ...defaults,
        symbolRanks: symbolLengths,
        blankRanks: symbolLengths,
        maxSuffixRanks: index.maxLengths,
      };
    case 'commonness':
      return { ...defaults, maxSuffixRanks: index.maxCommonness };
    case 'alphabet':
      return { ...defaults, maxSuffixRanks: new Uint8Array(index.maxScores.length) };
  }
}

function listWordCodeRanks(order: WordOrder, includesOffensive: boolean): number[] {
  return Array.from({ length: WORD_CODE_COUNT }, (_, wordCode) => {
    if (wordCode === NO_WORD || (wordCode & OFFENSIVE_FLAG && !includesOffensive)) {
      return NO_MATCH;
    }
    return order === 'commonness' ? RAREST_TIER - (wordCode & TIER_MASK) : 0;
  });
}
