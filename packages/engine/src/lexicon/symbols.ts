import { LANGUAGES, type LanguageCode } from '../rules/languages';
import type { Tile } from '../rules/tiles';

// An edge is `(childNode << SYMBOL_BIT_COUNT) | symbol`.
export const SYMBOL_BIT_COUNT = 5;
export const SYMBOL_MASK = (1 << SYMBOL_BIT_COUNT) - 1;

/**
 * Returns the edge labels of `language`: its letters, then its digraphs. A symbol is an index into
 * this array. Lexicon files store symbols, so a change of order requires a new format version.
 */
export function getSymbols(language: LanguageCode): Tile[] {
  const { letters, digraphs } = LANGUAGES[language];
  return [...letters, ...digraphs];
}

/** Returns a mask with the bit of each letter in `text`. Other characters are ignored. */
export function getLetterMask(text: string, language: LanguageCode): number {
  return LANGUAGES[language].letters.reduce(
    (mask, letter, symbol) => (text.includes(letter) ? mask | (1 << symbol) : mask),
    0,
  );
}
