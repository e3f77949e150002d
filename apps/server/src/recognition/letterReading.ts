import { getRuleSet, LANGUAGES, type LanguageCode } from '@word-finder/engine/rules';

import { LETTER_CLASSES } from './cellClasses';
import { applySoftmax, findMaxIndex } from './probability';

/** Below 1, because the training set already follows the tile counts in part. */
const TILE_COUNT_PRIOR_WEIGHT = 0.6;
/** Stands in for the count of a letter that the classic set lacks and other sets have. */
const MISSING_TILE_COUNT = 0.3;

export interface Reading {
  value: string;
  confidence: number;
}

/** Returns the most probable letter of a language for the classifier's `letterLogits`. */
export type LetterReader = (letterLogits: readonly number[]) => Reading;

export function createLetterReader(language: LanguageCode): LetterReader {
  const { letters, digraphs } = LANGUAGES[language];
  const { tileCounts } = getRuleSet('classic', language);
  const logPriors = LETTER_CLASSES.map((letter) =>
    letters.includes(letter) || digraphs.includes(letter)
      ? TILE_COUNT_PRIOR_WEIGHT * Math.log(tileCounts[letter] ?? MISSING_TILE_COUNT)
      : -Infinity,
  );
  return (letterLogits) => {
    const probabilities = applySoftmax(
      letterLogits.map((logit, index) => logit + logPriors[index]),
    );
    const index = findMaxIndex(probabilities);
    return { value: LETTER_CLASSES[index], confidence: probabilities[index] };
  };
}
