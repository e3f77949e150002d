import { LANGUAGE_CODES, type LanguageCode } from '@word-finder/engine/rules';

const NORWEGIAN_SUBTAGS = ['nb', 'nn'];

/** Returns the supported language of a BCP 47 `tag`, if it has one. */
function getTagLanguage(tag: string): LanguageCode | undefined {
  const [subtag] = tag.split('-');
  return NORWEGIAN_SUBTAGS.includes(subtag) ? 'no' : LANGUAGE_CODES.find((code) => code === subtag);
}

/** Returns the first of `languageTags` that has a supported language, or English. */
export function findSupportedLocale(languageTags: readonly string[]): {
  tag: string;
  language: LanguageCode;
} {
  for (const tag of languageTags) {
    const language = getTagLanguage(tag);
    if (language !== undefined) {
      return { tag, language };
    }
  }
  return { tag: 'en', language: 'en' };
}
