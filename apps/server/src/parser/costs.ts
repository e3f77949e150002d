/**
 * The price of each assumption that a parse can make. The parser returns the parse with the lowest
 * total, so only the relative sizes matter. The most direct reading of a word is free.
 */
export const COSTS = {
  // Skipping a word.
  punctuation: 0.5,
  filler: 2,
  punctuationInClause: 4,
  /** Exceeds the cost of a list member, so that "a" in "with e and a" is never discarded. */
  singleLetterFiller: 5,
  danglingPreposition: 9,
  /** A whole constraint that no filter expresses: "rhymes with cat". */
  unsupportedClause: 3,
  unrecognizedWord: 20,

  // Reading a word as a keyword.
  typo: 3,
  shortWordTypo: 7,

  // Reading a word as letters.
  ambiguousLetter: 1,
  sequence: 2,
  unlikelyLetter: 4,
  unlikelySequence: 6,
  conjunctionBeforeVerb: 8,
  keywordSequence: 12,
  /** The first of two adjacent unknown words, as in "with high score". */
  sequenceInProse: 32,

  // Choosing between constructions.
  clause: 0.125,
  tieBreaker: 0.25,
  listComma: 1,
  blankCount: 1.5,
  uncommonForm: 2,
  rareForm: 3,
  /** Letters without a verb or a preposition. */
  bareLetters: 5,
  lastResort: 10,
} as const;
