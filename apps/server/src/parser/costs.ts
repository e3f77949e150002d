/**
 * The price of each assumption that a parse can make. The parser returns the parse with the lowest
 * total, so only the relative sizes matter. The most direct reading of a word is free.
 */
export const COSTS = {
  // Skipping a word.
  punctuation: 5,
  filler: 20,
  punctuationInClause: 40,
  /** Exceeds the cost of a list member, so that "a" in "with e and a" is never discarded. */
  singleLetterFiller: 50,
  danglingPreposition: 90,
  /** A whole constraint that no filter expresses: "rhymes with cat". */
  unsupportedClause: 30,
  unrecognizedWord: 100,
  unrecognizedKeyword: 200,

  // Reading a word as a keyword.
  typo: 30,
  shortWordTypo: 70,

  // Reading a word as letters.
  ambiguousLetter: 10,
  sequence: 20,
  unlikelyLetter: 40,
  unlikelySequence: 60,
  conjunctionBeforeVerb: 80,
  keywordSequence: 120,
  /** A word whose context shows it to be part of the sentence: "with high score". */
  sequenceInProse: 300,

  // Choosing between constructions.
  clause: 1,
  tieBreaker: 2,
  hyphenWildcard: 8,
  listComma: 10,
  blankCount: 15,
  uncommonForm: 20,
  rareForm: 30,
  /** Letters without a verb or a preposition. */
  bareLetters: 50,
  lastResort: 100,
} as const;
