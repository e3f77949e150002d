import { listEntries, type Lexicon } from '../lexicon/lexicon';
import { WORD_LENGTH } from './feedback';

/** A weight is the relative probability, above 0, that a word is a puzzle's answer. */
export interface AnswerPrior {
  /** The default weight, by commonness tier. */
  tierWeights: number[];
  /** Words that have another weight than their tier's, separated by spaces. */
  overrides: { weight: number; words: string }[];
}

export interface WeightedWord {
  word: string;
  weight: number;
  isOffensive: boolean;
}

export function sumWeights(words: readonly WeightedWord[]): number {
  return words.reduce((sum, { weight }) => sum + weight, 0);
}

/** Returns the five-letter words of `lexicon` by descending weight, then alphabetically. */
export function weighWords(
  lexicon: Lexicon,
  { tierWeights, overrides }: AnswerPrior,
): WeightedWord[] {
  const weightsByWord = new Map<string, number>();
  for (const { weight, words } of overrides) {
    words.split(' ').forEach((word) => weightsByWord.set(word, weight));
  }

  // Weights take few distinct values, and a bucket sort is much faster than Array.sort on Hermes.
  const weights = [...tierWeights, ...overrides.map(({ weight }) => weight)].sort((a, b) => b - a);
  const buckets = new Map<number, WeightedWord[]>(weights.map((weight) => [weight, []]));
  listEntries(lexicon, WORD_LENGTH).forEach(({ word, tier, isOffensive }) => {
    const weight = weightsByWord.get(word) ?? tierWeights[tier];
    buckets.get(weight)?.push({ word, weight, isOffensive });
  });
  return [...buckets.values()].flat();
}
