import {
  foldText,
  LANGUAGES,
  MAX_WORD_LENGTH,
  MIN_WORD_LENGTH,
  type LanguageCode,
} from '@word-finder/engine/rules';
import { filterForms, type Lexeme } from './lexeme';

const LOWERCASE_WORD = /^\p{Ll}+$/u;
const VOWEL = /[AEIOUYÄÖÜÆØÅ]/;

/** Numerals up to LXXXIX, except the Scandinavian word LIV. Larger ones include MIX and DIX. */
const ROMAN_NUMERAL = /^(?!LIV$)(XL|L?X{0,3})(IX|IV|V?I{0,3})$/;

/** Returns a pattern that matches the folded words that a list in `language` can hold. */
function createWordPattern(language: LanguageCode): RegExp {
  const alphabet = LANGUAGES[language].letters.join('');
  return new RegExp(`^[${alphabet}]{${MIN_WORD_LENGTH},${MAX_WORD_LENGTH}}$`);
}

/**
 * Folds `lexemes` and omits the forms that no game accepts: those with a capital, a digit or
 * punctuation, those without a vowel, roman numerals, and those of an unsupported length.
 */
export function foldPlayableForms(lexemes: readonly Lexeme[], language: LanguageCode): Lexeme[] {
  const wordPattern = createWordPattern(language);
  const foldedLexemes = lexemes.map(({ lemma, forms }) => ({
    lemma: foldText(lemma, language),
    forms: forms
      .filter((form) => LOWERCASE_WORD.test(form))
      .map((form) => foldText(form, language)),
  }));

  return filterForms(
    foldedLexemes,
    (form) => wordPattern.test(form) && VOWEL.test(form) && !ROMAN_NUMERAL.test(form),
  );
}
