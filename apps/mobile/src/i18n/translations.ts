import type { LanguageCode } from '@word-finder/engine/rules';

import { da } from './locales/da';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { nl } from './locales/nl';
import { no } from './locales/no';
import { pt } from './locales/pt';
import { ro } from './locales/ro';
import { sv } from './locales/sv';
import type { Translation } from './translationType';

export const TRANSLATIONS: Record<LanguageCode, Translation> = {
  en,
  es,
  fr,
  de,
  it,
  pt,
  ro,
  nl,
  no,
  sv,
  da,
};
