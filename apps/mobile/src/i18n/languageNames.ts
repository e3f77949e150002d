import { LANGUAGE_CODES, type LanguageCode } from '@word-finder/engine/rules';

/** Each language's own name, which its speakers recognize in any interface language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  ro: 'Română',
  nl: 'Nederlands',
  no: 'Norsk',
  sv: 'Svenska',
  da: 'Dansk',
};

export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({
  value,
  title: LANGUAGE_NAMES[value],
}));
