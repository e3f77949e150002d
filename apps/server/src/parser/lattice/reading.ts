import { foldText, LANGUAGES, type LanguageCode } from '@word-finder/engine/rules';
import type { SenseType, Vocabulary } from '../vocabulary/vocabulary';
import type { Token } from './tokenize';

/**
 * The terminal symbols of the grammar.
 *
 * - `singleLetter`: one letter, typed or named.
 * - `spelledLetters`: one or more letters with spaces between them.
 * - `joinedLetters`: two or more letters typed as one word.
 * - `typedPattern` and `typedRack`: the two readings of a word such as "ca?".
 * - `trailingBlank`: a question mark that is more likely punctuation than a blank.
 * - `verbFinalOrder`: matches no token, and only in a language with verb-final clauses.
 * - `unknown`: a token that no other reading covers.
 */
export type Terminal =
  | SenseType
  | 'singleLetter'
  | 'spelledLetters'
  | 'joinedLetters'
  | 'pluralLetter'
  | 'prefix'
  | 'suffix'
  | 'typedPattern'
  | 'typedRack'
  | 'wildcard'
  | 'trailingBlank'
  | 'comma'
  | 'sentenceEnd'
  | 'verbFinalOrder'
  | 'unknown';

/** One interpretation of the tokens from a start index up to the exclusive index `end`. */
export interface Reading {
  type: Terminal;
  end: number;
  cost: number;
  value: string;
}

export interface Sentence {
  tokens: Token[];
  hasLowercaseWord: boolean;
  /** The vocabulary of the language in which the request is written. */
  vocabulary: Vocabulary;
  /** The language of the active dictionary, which defines letters and vowels. */
  language: LanguageCode;
}

/** Returns `text` folded, or `null` if it has a character outside the alphabet and `symbols`. */
export function foldLetters(text: string, language: LanguageCode, symbols = ''): string | null {
  const { letters } = LANGUAGES[language];
  const foldedText = foldText(text, language);
  for (const character of foldedText) {
    if (!letters.includes(character) && !symbols.includes(character)) {
      return null;
    }
  }
  return foldedText;
}

export function hasReading(readings: Reading[] | undefined, types: readonly Terminal[]): boolean {
  return readings?.some(({ type, cost }) => cost === 0 && types.includes(type)) ?? false;
}

/** Excludes a word that is more often filler, such as "for" and Norwegian "som". */
export function isPreposition(readings: Reading[] | undefined): boolean {
  return hasReading(readings, ['at']) && !hasReading(readings, ['filler']);
}
