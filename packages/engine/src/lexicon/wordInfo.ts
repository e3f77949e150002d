/** Commonness tiers run from 0, the most common words, to `RAREST_TIER`. */
export const RAREST_TIER = 7;

export interface WordInfo {
  tier: number;
  isOffensive: boolean;
}

export interface LexiconEntry extends WordInfo {
  word: string;
}

// A word code is a `WordInfo` in one byte, or `NO_WORD` for a node at which no word ends.
export const NO_WORD = 0;
export const TIER_MASK = 0b111;
export const OFFENSIVE_FLAG = 1 << 3;
const WORD_FLAG = 1 << 4;
export const WORD_CODE_COUNT = 2 * WORD_FLAG;

export function encodeWordInfo({ tier, isOffensive }: WordInfo): number {
  if (!Number.isInteger(tier) || tier < 0 || tier > RAREST_TIER) {
    throw new RangeError(`Invalid tier ${tier}: expected an integer from 0 to ${RAREST_TIER}.`);
  }
  return WORD_FLAG | (isOffensive ? OFFENSIVE_FLAG : 0) | tier;
}

export function decodeWordInfo(wordCode: number): WordInfo | null {
  if (wordCode === NO_WORD) {
    return null;
  }
  return { tier: wordCode & TIER_MASK, isOffensive: (wordCode & OFFENSIVE_FLAG) !== 0 };
}
