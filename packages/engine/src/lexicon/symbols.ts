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
  const { letters } = LANGUAGES[language];
  let mask = 0;
  for (let index = 0; index < text.length; index++) {
    const symbol = letters.indexOf(text[index]);
    mask |= symbol === -1 ? 0 : 1 << symbol;
  }
  return mask;
}

export function hasOneLetter(letterMask: number): boolean {
  return letterMask !== 0 && (letterMask & (letterMask - 1)) === 0;
}
