import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { countBlanks } from '../rules/rackInput';
import type { Tile } from '../rules/tiles';
import type { WordOrder } from './ranking';
import type { WordFilter } from './wordFilter';

export interface WordQuery {
  /** If it is empty or absent, a word may use any letters. */
  rack?: readonly Tile[];
  /** Tiles to play through. A word uses all of them, at any positions, and at least one more. */
  boardTiles?: readonly Tile[];
  filters?: readonly WordFilter[];
  /** Defaults to `score`. */
  order?: WordOrder;
  /**
   * Defaults to `true`: a digraph is one tile, which two single tiles never replace. With `false`,
   * every letter is a tile, and `rack` and `boardTiles` must hold no digraph.
   */
  joinsDigraphs?: boolean;
}

/** Returns the digraphs that are single tiles in `query`. */
export function getDigraphTiles(
  { joinsDigraphs = true }: WordQuery,
  language: LanguageCode,
): readonly Tile[] {
  return joinsDigraphs ? LANGUAGES[language].digraphs : [];
}

/** Returns the most letters that the tiles of `query` can spell. A blank can be a digraph. */
export function getMaxWordLength(query: WordQuery, language: LanguageCode): number {
  const { rack = [], boardTiles = [] } = query;
  if (rack.length === 0) {
    return Infinity;
  }
  const letterCount = rack.concat(boardTiles).join('').length;
  return getDigraphTiles(query, language).length > 0
    ? letterCount + countBlanks(rack)
    : letterCount;
}
