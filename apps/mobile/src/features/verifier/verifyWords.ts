import { lookupWord } from '@word-finder/engine/lexicon';
import { scoreWord } from '@word-finder/engine/rules';
import { foldVerifierWord } from '@word-finder/engine/search';

import type { SearchContext } from '../../state/useSearch';

export interface WordVerdict extends ReturnType<typeof foldVerifierWord> {
  typedWord: string;
  isValid: boolean;
  score: number;
}

/** A play forms at most eight words. The limit keeps a pasted paragraph from becoming a list. */
export const MAX_VERIFIED_WORD_COUNT = 20;

/** Offensive words are valid here regardless of the setting that hides them from results. */
export function verifyWords(
  { lexicon, ruleSet }: SearchContext,
  typedWords: string[],
): WordVerdict[] {
  return typedWords.map((typedWord) => {
    const { word, problem } = foldVerifierWord(typedWord, lexicon.language);
    const isValid = problem === null && lookupWord(lexicon, word) !== null;
    return { typedWord, word, problem, isValid, score: isValid ? scoreWord(word, ruleSet) : 0 };
  });
}
