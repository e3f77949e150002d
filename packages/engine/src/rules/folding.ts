import { LANGUAGES, type Language, type LanguageCode } from './languages';

const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

function foldCharacter(character: string, { extraLetters, substitutions }: Language): string {
  if (extraLetters.includes(character.toUpperCase())) {
    return character;
  }
  return substitutions[character] ?? character.normalize('NFD').replace(COMBINING_MARKS, '');
}

/**
 * Returns `text` in uppercase, with only the diacritics that the alphabet of `language` has:
 * Spanish `ñandú` gives `ÑANDU`. Characters that are not letters are preserved.
 */
export function foldText(text: string, language: LanguageCode): string {
  // Hermes normalizes through the platform's Unicode library, which is slow for a whole word list.
  if (text.search(NON_ASCII_CHARACTERS) === -1) {
    return text.toUpperCase();
  }
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(NON_ASCII_CHARACTERS, (character) => foldCharacter(character, LANGUAGES[language]))
    .toUpperCase();
}
