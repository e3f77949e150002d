import type { LanguageCode } from '@word-finder/engine/rules';

/** The regional variants that recognizers offer. The first of each language is its default. */
const SPEECH_LOCALES: Record<LanguageCode, string[]> = {
  en: ['en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IE', 'en-IN'],
  es: ['es-ES', 'es-MX', 'es-US'],
  fr: ['fr-FR', 'fr-CA'],
  de: ['de-DE'],
  it: ['it-IT'],
  pt: ['pt-BR', 'pt-PT'],
  ro: ['ro-RO'],
  nl: ['nl-NL'],
  no: ['nb-NO'],
  sv: ['sv-SE'],
  da: ['da-DK'],
};

/** Returns the locale in which to recognize `language`, preferring the device's own variant. */
export function getSpeechLocale(language: LanguageCode, deviceTags: readonly string[]): string {
  const locales = SPEECH_LOCALES[language];
  return deviceTags.find((tag) => locales.includes(tag)) ?? locales[0];
}
