import { getSymbols } from '../../lexicon/symbols';
import { NO_WORD, OFFENSIVE_FLAG } from '../../lexicon/wordInfo';
import { LANGUAGE_CODES, type LanguageCode } from '../../rules/languages';
import type { Tile } from '../../rules/tiles';
import type { Position } from '../position';

export const NO_SYMBOL = -1;

const SYMBOLS_BY_TILE = Object.fromEntries(
  LANGUAGE_CODES.map((language) => [
    language,
    new Map(getSymbols(language).map((tile, symbol) => [tile, symbol])),
  ]),
);

/** Returns `NO_SYMBOL` if `tile` is outside the alphabet of `language`. */
export function findSymbol(tile: Tile, language: LanguageCode): number {
  return SYMBOLS_BY_TILE[language].get(tile) ?? NO_SYMBOL;
}

/** Returns whether a word that a play may form ends at `node`. */
export function isPlayableWord(node: number, position: Position): boolean {
  const wordCode = position.lexicon.wordCodes[node];
  return (
    wordCode !== NO_WORD &&
    ((wordCode & OFFENSIVE_FLAG) === 0 || position.includesOffensive === true)
  );
}
