import type { LanguageCode } from '../rules/languages';
import { splitIntoTiles, type Tile } from '../rules/tiles';
import type { Criteria } from './criteria';
import { getLengthsFrom } from './lengthMask';
import { requireLetters } from './letterConstraints';
import { getDigraphTiles, type WordQuery } from './wordQuery';

/** Requires all of `boardTiles` and at least one more letter. */
export function getBoardCriteria(query: WordQuery, language: LanguageCode): Partial<Criteria> {
  const letters = query.boardTiles?.join('') ?? '';
  // The constraint counts letters, so it accepts the C of a CH for a C tile.
  const needsTileCheck = letters !== '' && getDigraphTiles(query, language).length > 0;
  return {
    lengths: getLengthsFrom(letters.length + 1),
    constraint: requireLetters(letters, language),
    predicates: needsTileCheck ? [(word) => findBoardMask(word, query, language) !== 0] : [],
  };
}

/**
 * Returns a mask of the letter indexes of the first occurrences of `boardTiles` in `word`, or 0 if
 * `word` lacks one. Blanks take the last occurrences, so the two never overlap.
 */
export function findBoardMask(word: string, query: WordQuery, language: LanguageCode): number {
  const tilesByLetterIndex = indexTiles(word, query, language);
  let mask = 0;
  for (const tile of query.boardTiles ?? []) {
    let index = tilesByLetterIndex.indexOf(tile);
    while (index !== -1 && mask & (1 << index)) {
      index = tilesByLetterIndex.indexOf(tile, index + 1);
    }
    if (index === -1) {
      return 0;
    }
    mask |= ((1 << tile.length) - 1) << index;
  }
  return mask;
}

/** Returns the tile that starts at each letter index. Without a digraph, that is `word` itself. */
function indexTiles(word: string, query: WordQuery, language: LanguageCode): string | Tile[] {
  if (!getDigraphTiles(query, language).some((digraph) => word.includes(digraph))) {
    return word;
  }
  return splitIntoTiles(word, language).flatMap((tile) => (tile.length === 2 ? [tile, ''] : tile));
}
