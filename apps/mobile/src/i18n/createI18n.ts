import 'intl-pluralrules';

import type { LanguageCode } from '@word-finder/engine/rules';
import { createInstance, type i18n } from 'i18next';

import type { en } from './locales/en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: LanguageCode): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders text literally, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
