import { LANGUAGE_CODES, type LanguageCode } from '@word-finder/engine/rules';
import { findCorrections, VOCABULARIES, type Vocabulary } from './vocabulary';

const MIN_TYPO_LENGTH = 5;

/**
 * Returns the vocabulary that knows the most characters of the normalized `words`.
 * `preferredLanguage` also gets partial credit for typos, and wins a tie.
 */
export function selectVocabulary(words: string[], preferredLanguage: LanguageCode): Vocabulary {
  const preferredVocabulary = VOCABULARIES[preferredLanguage];

  function scoreWord(word: string, vocabulary: Vocabulary): number {
    if (vocabulary.words.has(word)) {
      return word.length - 1;
    }
    const isTypo =
      vocabulary === preferredVocabulary &&
      word.length >= MIN_TYPO_LENGTH &&
      findCorrections(vocabulary, word).length > 0;
    return isTypo ? word.length - 2 : 0;
  }

  const vocabularies = [preferredVocabulary, ...LANGUAGE_CODES.map((code) => VOCABULARIES[code])];
  const scores = vocabularies.map((vocabulary) =>
    words.reduce((score, word) => score + scoreWord(word, vocabulary), 0),
  );
  return vocabularies[scores.indexOf(Math.max(...scores))];
}
