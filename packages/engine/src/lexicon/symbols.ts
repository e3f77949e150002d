import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '../rules/languages';
import type { Tile } from '../rules/tiles';

// An edge is `(childNode << SYMBOL_BIT_COUNT) | symbol`.
export const SYMBOL_BIT_COUNT = 5;
export const SYMBOL_MASK = (1 << SYMBOL_BIT_COUNT) - 1;
export const NO_SYMBOL = -1;

const SYMBOLS_BY_LETTER = Object.fromEntries(
  LANGUAGE_CODES.map((language) => [
    language,
    new Map(LANGUAGES[language].letters.map((letter, symbol) => [letter, symbol])),
  ]),
);

/**
 * Returns the edge labels of `language`: its letters, then its digraphs. A symbol is an index into
 * this array. Lexicon files store symbols, so a change of order requires a new format version.
 */
export function getSymbols(language: LanguageCode): Tile[] {
  const { letters, digraphs } = LANGUAGES[language];
  return [...letters, ...digraphs];
}

/** Returns the symbol of `letter`, or `NO_SYMBOL`. */
export function findLetterSymbol(letter: string, language: LanguageCode): number {
  return SYMBOLS_BY_LETTER[language].get(letter) ?? NO_SYMBOL;
}

/** Returns a mask with the bit of each letter in `text`. Other characters are ignored. */
export function getLetterMask(text: string, language: LanguageCode): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) {
    const symbol = findLetterSymbol(text[index], language);
    mask |= symbol === NO_SYMBOL ? 0 : 1 << symbol;
  }
  return mask;
}

export function hasOneLetter(letterMask: number): boolean {
  return letterMask !== 0 && (letterMask & (letterMask - 1)) === 0;
}
