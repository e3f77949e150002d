import { existsSync } from 'node:fs';
import path from 'node:path';
import { foldText, MIN_WORD_LENGTH, type LanguageCode } from '@word-finder/engine/rules';
import { REVIEW_DIRECTORY } from '../paths';
import { readText } from '../textFiles';
import { createUninflectedLexeme, filterForms, type Lexeme } from './lexeme';

/** The corrections to the sources of one language. Every word is folded. */
export interface Review {
  /** Replaces the two-letter words of the sources. */
  twoLetterWords: readonly string[];
  allowedWords: readonly string[];
  deniedWords: ReadonlySet<string>;
  offensivePattern: RegExp;
}

const COMMENT = /#.*/g;

/** Returns the whitespace-separated tokens of a file in `review/`, folded for `language`. */
export function readReviewFile(language: LanguageCode, fileName: string): string[] {
  const content = readText(REVIEW_DIRECTORY, `${language}/${fileName}`).replace(COMMENT, '');
  return foldText(content, language).match(/\S+/g) ?? [];
}

/** Returns a pattern that matches a word if one of `sources` matches all of it. */
export function joinPatterns(sources: readonly string[]): RegExp {
  return new RegExp(`^(?:${sources.join('|')})$`);
}

/** Reads `review/LANGUAGE/`, and the additions in `review/LANGUAGE/LOCALE/` if there are any. */
export function readReview(language: LanguageCode, locale: string = language): Review {
  const readWords = (fileName: string): string[] => {
    const localeFileName = `${locale}/${fileName}`;
    const hasLocaleFile = existsSync(path.join(REVIEW_DIRECTORY, language, localeFileName));
    const localeWords = hasLocaleFile ? readReviewFile(language, localeFileName) : [];
    return [...readReviewFile(language, fileName), ...localeWords];
  };

  return {
    twoLetterWords: readWords('two-letter.txt'),
    allowedWords: readWords('allow.txt'),
    deniedWords: new Set(readWords('deny.txt')),
    offensivePattern: joinPatterns(readReviewFile(language, 'offensive.txt')),
  };
}

/** Removes and adds the words that `review` names. `lexemes` must be folded. */
export function applyReview(lexemes: readonly Lexeme[], review: Review): Lexeme[] {
  const { twoLetterWords, allowedWords, deniedWords } = review;
  return [
    ...filterForms(lexemes, (form) => form.length > MIN_WORD_LENGTH && !deniedWords.has(form)),
    ...[...twoLetterWords, ...allowedWords].map(createUninflectedLexeme),
  ];
}
