import { foldText } from '../rules/folding';
import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { SEPARATORS } from '../rules/rackInput';
import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '../rules/tiles';

/** The reason why a parser omitted part of its input. */
export type InputNotice = 'invalidCharacter' | 'tooManyLetters';

export interface ParsedPattern {
  pattern: string;
  notices: InputNotice[];
}

export interface ParsedLetters {
  letters: string;
  notices: InputNotice[];
}

/** The reason why no lexicon of a language can contain a word. */
export type WordProblem = 'invalidCharacter' | 'tooShort' | 'tooLong';

export interface VerifierWord {
  word: string;
  problem: WordProblem | null;
}

const ONE_LETTER_WILDCARDS = /[._#\-–]/g;
const LONGEST_PATTERN = new RegExp(`^(?:\\*?[^*]){0,${MAX_WORD_LENGTH}}\\*?`);

/**
 * Converts typed `text` to folded letters, `?` and `*`. Each of `. _ - #` means `?`. Smart
 * punctuation is undone: an ellipsis was three dots, and an em dash was two hyphens.
 */
export function parsePattern(text: string, language: LanguageCode): ParsedPattern {
  const normalizedText = text
    .replace(/…/g, '???')
    .replace(/—/g, '??')
    .replace(ONE_LETTER_WILDCARDS, '?');
  const { letters, notices } = keepLetters(normalizedText, language, '?*');
  const fullPattern = letters.replace(/\*+/g, '*');
  const pattern = LONGEST_PATTERN.exec(fullPattern)?.[0] ?? '';
  return { pattern, notices: pattern === fullPattern ? notices : [...notices, 'tooManyLetters'] };
}

/** Converts the typed `text` of a letter filter to at most `maxLength` folded letters. */
export function parseLetters(
  text: string,
  language: LanguageCode,
  maxLength = MAX_WORD_LENGTH,
): ParsedLetters {
  const { letters, notices } = keepLetters(text, language);
  return {
    letters: letters.slice(0, maxLength),
    notices: letters.length > maxLength ? [...notices, 'tooManyLetters'] : notices,
  };
}

function keepLetters(text: string, language: LanguageCode, wildcards = ''): ParsedLetters {
  const characters = [...foldText(text, language).replace(SEPARATORS, '')];
  const validCharacters = characters.filter(
    (character) => LANGUAGES[language].letters.includes(character) || wildcards.includes(character),
  );
  return {
    letters: validCharacters.join(''),
    notices: validCharacters.length < characters.length ? ['invalidCharacter'] : [],
  };
}

/** Splits `text` into distinct uppercase words. They keep their diacritics and any punctuation. */
export function parseVerifierWords(text: string): string[] {
  const words = text.normalize('NFC').toUpperCase().split(SEPARATORS);
  return [...new Set(words)].filter((word) => word !== '');
}

/** Folds `typedWord` for a lookup. It removes no character, so `CAN'T` never becomes `CANT`. */
export function foldVerifierWord(typedWord: string, language: LanguageCode): VerifierWord {
  const word = foldText(typedWord, language);
  return { word, problem: findWordProblem(word, language) };
}

function findWordProblem(word: string, language: LanguageCode): WordProblem | null {
  if ([...word].some((character) => !LANGUAGES[language].letters.includes(character))) {
    return 'invalidCharacter';
  }
  if (word.length < MIN_WORD_LENGTH) {
    return 'tooShort';
  }
  return word.length > MAX_WORD_LENGTH ? 'tooLong' : null;
}
