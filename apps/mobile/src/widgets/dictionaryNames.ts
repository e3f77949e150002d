import type { TFunction } from 'i18next';

import { LANGUAGE_NAMES } from '../i18n/languageNames';
import type { Dictionary } from '../services/dictionaries';

/** Returns the name that identifies `dictionary` within its language, such as "Casual (British)". */
export function getDictionaryTitle(dictionary: Dictionary, t: TFunction): string {
  if (dictionary.variant === 'imported') {
    return dictionary.name;
  }
  const variant = t(`dictionary.variants.${dictionary.variant}`);
  return dictionary.edition === null
    ? variant
    : `${variant} (${t(`dictionary.editions.${dictionary.edition}`)})`;
}

export function getDictionaryName(dictionary: Dictionary, t: TFunction): string {
  return `${LANGUAGE_NAMES[dictionary.language]} · ${getDictionaryTitle(dictionary, t)}`;
}
