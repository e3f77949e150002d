import type { LanguageCode } from '@word-finder/engine/rules';

import { findSupportedLocale } from '../i18n/deviceLocale';
import { useServices } from './services';
import { useSettings } from './settings';

/** Returns the language of the interface. */
export function useAppLanguage(): LanguageCode {
  const { device } = useServices();
  const { appLanguage } = useSettings();
  return appLanguage === 'system'
    ? findSupportedLocale(device.getLanguageTags()).language
    : appLanguage;
}
