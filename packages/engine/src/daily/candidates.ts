import type { Lexicon } from '../lexicon/lexicon';
import { createAnswerClues, satisfiesClues } from './clues';
import { DAILY_MODELS } from './model';
import { weighWords, type WeightedWord } from './prior';
import type { DailyPuzzle } from './puzzle';

const wordsByLexicon = new WeakMap<Lexicon, readonly WeightedWord[]>();

/** Returns every five-letter word that may be shown, likeliest first. */
export function listPuzzleWords({
  lexicon,
  includesOffensive,
}: DailyPuzzle): readonly WeightedWord[] {
  const words =
    wordsByLexicon.get(lexicon) ?? weighWords(lexicon, DAILY_MODELS[lexicon.language].prior);
  wordsByLexicon.set(lexicon, words);
  return includesOffensive ? words : words.filter(({ isOffensive }) => !isOffensive);
}

export function findWeightedCandidates(puzzle: DailyPuzzle): WeightedWord[] {
  const clues = createAnswerClues(puzzle.rows);
  return listPuzzleWords(puzzle).filter(({ word }) => satisfiesClues(word, clues));
}

/** Returns the words that reproduce the feedback of every complete row, likeliest first. */
export function findCandidates(puzzle: DailyPuzzle): string[] {
  return findWeightedCandidates(puzzle).map(({ word }) => word);
}
