/**
 * One constraint on a word. A word must satisfy every filter of a search.
 *
 * Strings hold folded letters. Lengths, indexes and counts refer to letters, not tiles. Ranges are
 * inclusive. `alternatives` is satisfied by any one member, and with `isNegated` by none.
 */
export type WordFilter =
  | { type: 'length'; lengths: number[] }
  | { type: 'startsWith'; alternatives: string[]; isNegated?: boolean }
  | { type: 'endsWith'; alternatives: string[]; isNegated?: boolean }
  /** The letters of an alternative are adjacent and in order. */
  | { type: 'substring'; alternatives: string[]; isNegated?: boolean }
  /** `letters` is a multiset: `EE` requires two Es. */
  | { type: 'contains'; letters: string }
  | { type: 'excludes'; letters: string }
  /** The word uses no letter outside `letters`, each any number of times. */
  | { type: 'onlyLetters'; letters: string }
  /** `?` matches one letter and `*` matches zero or more. */
  | { type: 'pattern'; pattern: string }
  /**
   * The letter at `index` is one of `letters`. A negative `index` counts from the end, -1 being the
   * last letter. A word that is too short satisfies only the negated form.
   */
  | { type: 'letterAt'; index: number; letters: string; isNegated?: boolean }
  /** Bounds the total occurrences of `letters`. A vowel count passes the language's vowels. */
  | { type: 'letterCount'; letters: string; minCount: number; maxCount: number }
  | { type: 'shape'; shape: WordShape; isNegated?: boolean };

/** `doubleLetter` is two equal adjacent letters; `repeatedLetter` is any letter occurring twice. */
export type WordShape =
  | 'doubleLetter'
  | 'startsWithDoubleLetter'
  | 'endsWithDoubleLetter'
  | 'repeatedLetter'
  | 'sameFirstAndLastLetter'
  | 'palindrome';
