export { findCandidates } from './candidates';
export { findColourFix, type ColourFix } from './colourFix';
export { rankGuessesByCoverage } from './coverage';
export { getFeedback, WORD_LENGTH, type Colour } from './feedback';
export { rankGuessesByEntropy } from './fewestGuesses';
export { searchGuesses, type RatedGuess, type SearchLimits } from './guessSearch';
export { createHint, maskAnswer, type DailyHint } from './hint';
export type { DailyModel } from './model';
export { weighWords, type AnswerPrior, type WeightedWord } from './prior';
export {
  isSolved,
  MAX_ROW_COUNT,
  type DailyPuzzle,
  type GuessRow,
  type Suggestion,
} from './puzzle';
