/** The main regions whose code differs from the language code. */
const MAIN_REGION_BY_LANGUAGE: Partial<Record<string, string>> = { en: 'US', pt: 'BR' };

export function getLanguageCode(locale: string): string {
  return locale.split('-')[0];
}

/**
 * Selects among `modelLocales`, which share the language of `locale`. Prefers `locale` itself, then
 * the player's `deviceLocales`, then the language's main region. Returns `null` if there is none.
 */
export function selectModelLocale(
  modelLocales: readonly string[],
  locale: string,
  deviceLocales: readonly string[],
): string | null {
  const languageCode = getLanguageCode(locale);
  const mainRegion = MAIN_REGION_BY_LANGUAGE[languageCode] ?? languageCode.toUpperCase();
  const preferredLocales = [
    locale,
    ...deviceLocales,
    `${languageCode}-${mainRegion}`,
    ...modelLocales,
  ];
  return preferredLocales.find((candidate) => modelLocales.includes(candidate)) ?? null;
}
