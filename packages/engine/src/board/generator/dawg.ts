import type { Lexicon } from '../../lexicon/lexicon';
import { findLetterSymbol } from '../../lexicon/symbols';
import { NO_WORD, OFFENSIVE_FLAG } from '../../lexicon/wordInfo';
import type { Tile } from '../../rules/tiles';
import type { Position } from '../position';

export const HALF_MASK_BIT_COUNT = 15;
export const LOWER_HALF_MASK = (1 << HALF_MASK_BIT_COUNT) - 1;

/** Maps either half of a mask of symbols to the number of its set bits. */
export const BIT_COUNTS = new Uint8Array(1 << HALF_MASK_BIT_COUNT);
for (let bits = 1; bits <= LOWER_HALF_MASK; bits++) {
  BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1] + (bits & 1);
}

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
