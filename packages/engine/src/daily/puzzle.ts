import type { Lexicon } from '../lexicon/lexicon';
import { WORD_LENGTH, type Colour } from './feedback';

export const MAX_ROW_COUNT = 6;
export const SUGGESTION_COUNT = 5;

export interface GuessRow {
  /** Folded letters, not necessarily a word. A row of fewer than `WORD_LENGTH` is ignored. */
  letters: string;
  colours: readonly Colour[];
}

export interface DailyPuzzle {
  lexicon: Lexicon;
  rows: readonly GuessRow[];
  /** Defaults to `false`. */
  includesOffensive?: boolean;
}

export interface Suggestion {
  word: string;
  /** Whether `word` can be the answer. */
  isCandidate: boolean;
  /** From 0 to 1, relative to the best suggestion. */
  strength: number;
}

export function isCompleteRow(row: GuessRow): boolean {
  return row.letters.length === WORD_LENGTH;
}

export function isSolved(rows: readonly GuessRow[]): boolean {
  return rows
    .filter(isCompleteRow)
    .some((row) => row.colours.every((colour) => colour === 'green'));
}
