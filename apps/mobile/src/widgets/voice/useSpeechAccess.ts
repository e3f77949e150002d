import { useQuery } from '@tanstack/react-query';
import type { LanguageCode } from '@word-finder/engine/rules';

import type { SpeechAccess } from '../../services/speech';
import { useServices } from '../../state/services';
import { getSpeechLocale } from './speechLocale';

interface SpeechAccessState {
  locale: string;
  /** `undefined` until it is read. It is read again when the app returns to the foreground. */
  access: SpeechAccess | undefined;
  requestAccess(): Promise<SpeechAccess>;
}

export function useSpeechAccess(language: LanguageCode): SpeechAccessState {
  const { speech, device } = useServices();
  const locale = getSpeechLocale(language, device.getLanguageTags());
  const { data: access, refetch } = useQuery({
    queryKey: ['speechAccess', locale],
    queryFn: () => speech.getAccess(locale),
    networkMode: 'always',
  });

  async function requestAccess(): Promise<SpeechAccess> {
    const requestedAccess = await speech.requestAccess(locale);
    await refetch();
    return requestedAccess;
  }

  return { locale, access, requestAccess };
}
