export { findAnagrams, findScrambleWords, MIN_SCRAMBLE_LENGTH } from './anagrams';
export { findConflict, type Conflict, type ConflictCode } from './conflicts';
export { findCrosswordWords, type CrosswordQuery } from './crossword';
export { findFilterToDrop, type FilterToDrop } from './findFilterToDrop';
export { MAX_RESULT_COUNT, type SearchOptions } from './findMatches';
export { findWords } from './findWords';
export {
  findHoneycombWords,
  findPangramWords,
  HONEYCOMB_LETTER_COUNT,
  MIN_HONEYCOMB_LENGTH,
  type HoneycombQuery,
  type HoneycombResult,
  type HoneycombWord,
} from './honeycomb';
export type { WordOrder } from './ranking';
export { prepareSearch } from './searchIndex';
export {
  foldVerifierWord,
  parseLetters,
  parsePattern,
  parseVerifierWords,
  type InputNotice,
  type WordProblem,
} from './searchInput';
export type { WordFilter, WordShape } from './wordFilter';
export type { WordQuery } from './wordQuery';
export { getWordRelations, type WordRelations } from './wordRelations';
export type { SearchResult, WordResult } from './wordResult';
