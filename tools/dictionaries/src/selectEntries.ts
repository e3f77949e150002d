import type { LexiconEntry } from '@word-finder/engine/lexicon';
import { foldText, type LanguageCode } from '@word-finder/engine/rules';
import { getTier, rankWords } from './words/commonness';
import { foldPlayableForms } from './words/filters';
import { readFrequencyList } from './words/frequency';
import type { Lexeme } from './words/lexeme';
import { applyReview, readReview } from './words/review';

/** A list whose commonness tiers come from a frequency list. */
export interface FrequencyRecipe {
  readLexemes: (debianDirectory: string) => Lexeme[];
}

export function selectEntries(
  { readLexemes }: FrequencyRecipe,
  { language, locale }: { language: LanguageCode; locale: string },
  debianDirectory: string,
): LexiconEntry[] {
  const review = readReview(language, locale);
  const lexemes = applyReview(foldPlayableForms(readLexemes(debianDirectory), language), review);
  const frequencyList = readFrequencyList(language).map((word) => foldText(word, language));

  return rankWords(lexemes, frequencyList).map((rankedWord) => ({
    word: rankedWord.word,
    tier: getTier(rankedWord),
    isOffensive: review.offensivePattern.test(rankedWord.word),
  }));
}
