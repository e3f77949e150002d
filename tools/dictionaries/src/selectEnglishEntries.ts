import type { LexiconEntry } from '@word-finder/engine/lexicon';
import { foldText } from '@word-finder/engine/rules';
import { readScowlLevels } from './languages/english';
import { foldPlayableForms } from './words/filters';
import { collectForms, createUninflectedLexeme } from './words/lexeme';
import { applyReview, joinPatterns, readReview, readReviewFile } from './words/review';

/** A list whose commonness tiers are SCOWL's levels. */
export interface EnglishRecipe {
  spellings: readonly string[];
  maxLevel: number;
  /** Omits the offensive words and those of `review/en/adult.txt`. */
  isFamilySafe?: boolean;
}

const MAX_LEVEL_BY_TIER = [10, 20, 35, 40, 50, 60, 70, 80];

/** Each has a file `review/en/level-N.txt`. The other reviewed words are at `RAREST_LEVEL`. */
const REVIEWED_LEVELS = [35, 50, 70];
const RAREST_LEVEL = 80;

type WordLevel = readonly [word: string, level: number];

function readReviewedLevels(): WordLevel[] {
  return REVIEWED_LEVELS.flatMap((level) =>
    readReviewFile('en', `level-${level}.txt`).map((word): WordLevel => [word, level]),
  );
}

/** Folds the words of `levels`, and keeps the lowest level of each. */
function mergeLevels(levels: readonly WordLevel[]): Map<string, number> {
  const mergedLevels = new Map<string, number>();
  for (const [word, level] of levels) {
    const foldedWord = foldText(word, 'en');
    mergedLevels.set(foldedWord, Math.min(level, mergedLevels.get(foldedWord) ?? Infinity));
  }
  return mergedLevels;
}

function omitAdultEntries(entries: readonly LexiconEntry[]): LexiconEntry[] {
  const adultPattern = joinPatterns(readReviewFile('en', 'adult.txt'));
  return entries.filter(({ word, isOffensive }) => !isOffensive && !adultPattern.test(word));
}

export function selectEnglishEntries(
  { spellings, maxLevel, isFamilySafe = false }: EnglishRecipe,
  debianDirectory: string,
): LexiconEntry[] {
  const review = readReview('en');
  const scowlLevels = readScowlLevels(debianDirectory, spellings);
  const scowlLexemes = [...scowlLevels]
    .filter(([, level]) => level <= RAREST_LEVEL)
    .map(([word]) => createUninflectedLexeme(word));
  const playableWords = collectForms(applyReview(foldPlayableForms(scowlLexemes, 'en'), review));

  const foldedLevels = mergeLevels([...scowlLevels]);
  const playableLevels = [...playableWords].map((word): WordLevel => [
    word,
    Math.min(foldedLevels.get(word) ?? Infinity, RAREST_LEVEL),
  ]);

  const entries = [...mergeLevels([...playableLevels, ...readReviewedLevels()])]
    .filter(([, level]) => level <= maxLevel)
    .map(([word, level]) => ({
      word,
      tier: MAX_LEVEL_BY_TIER.findIndex((tierLevel) => level <= tierLevel),
      isOffensive: review.offensivePattern.test(word),
    }));
  return isFamilySafe ? omitAdultEntries(entries) : entries;
}
