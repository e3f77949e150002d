import type { CappedList } from './findMatches';
import type { Match } from './topMatches';

/** Positions are letter indexes in `word`, so a digraph tile has two. */
export interface WordResult {
  word: string;
  /** Includes the bingo bonus if `isBingo`. */
  score: number;
  blankPositions: readonly number[];
  boardPositions: readonly number[];
  isBingo: boolean;
}

export type SearchResult = CappedList<WordResult>;

const NO_POSITIONS: readonly number[] = [];

export function createSearchResult(
  { words, isCapped }: CappedList<Match>,
  getBoardMask: (word: string) => number = () => 0,
): SearchResult {
  const positionsByMask = new Map<number, readonly number[]>();

  function getPositions(mask: number): readonly number[] {
    if (mask === 0) {
      return NO_POSITIONS;
    }
    let positions = positionsByMask.get(mask);
    if (positions === undefined) {
      positions = listSetBits(mask);
      positionsByMask.set(mask, positions);
    }
    return positions;
  }

  return {
    words: words.map(({ word, score, blankMask, isBingo }) => ({
      word,
      score,
      blankPositions: getPositions(blankMask),
      boardPositions: getPositions(getBoardMask(word)),
      isBingo,
    })),
    isCapped,
  };
}

function listSetBits(mask: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; mask >> index !== 0; index++) {
    if (mask & (1 << index)) {
      indexes.push(index);
    }
  }
  return indexes;
}
