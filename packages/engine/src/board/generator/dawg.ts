import type { Lexicon } from '../../lexicon/lexicon';
import { findLetterSymbol } from '../../lexicon/symbols';
import { NO_WORD, OFFENSIVE_FLAG } from '../../lexicon/wordInfo';
import type { Tile } from '../../rules/tiles';
import type { Position } from '../position';

/** Returns `NO_SYMBOL` if `tile` is outside the alphabet of `lexicon`. */
export function findSymbol(tile: Tile, { language, symbols }: Lexicon): number {
  return tile.length === 1 ? findLetterSymbol(tile, language) : symbols.indexOf(tile);
}

/** Returns whether a word that a play may form ends at `node`. */
export function isPlayableWord(node: number, position: Position): boolean {
  const wordCode = position.lexicon.wordCodes[node];
  return (
    wordCode !== NO_WORD &&
    ((wordCode & OFFENSIVE_FLAG) === 0 || position.includesOffensive === true)
  );
}
