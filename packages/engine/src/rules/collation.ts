import { LANGUAGES, type LanguageCode } from './languages';

/** Compares two folded words in the alphabetical order of `language`, as a sort comparator. */
export function compareWords(left: string, right: string, language: LanguageCode): number {
  const { letters } = LANGUAGES[language];
  const sharedLength = Math.min(left.length, right.length);
  for (let index = 0; index < sharedLength; index++) {
    if (left[index] !== right[index]) {
      return letters.indexOf(left[index]) - letters.indexOf(right[index]);
    }
  }
  return left.length - right.length;
}
