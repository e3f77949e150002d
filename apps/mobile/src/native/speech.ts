import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';

import { NativeSpeechRecognition } from '../../specs/NativeSpeechRecognition';
import type { Speech, SpeechAccess, SpeechRequest } from '../services/speech';
import { getLanguageCode, selectModelLocale } from './speechLocale';

interface SpeechModel {
  locale: string;
  isInstalled: boolean;
}

async function findModel(locale: string): Promise<SpeechModel | null> {
  const { installed, downloadable } = await NativeSpeechRecognition.getModelLocales(
    getLanguageCode(locale),
  );
  const isInstalled = installed.length > 0;
  const deviceLocales = getLocales().map(({ languageTag }) => languageTag);
  const modelLocale = selectModelLocale(
    isInstalled ? installed : downloadable,
    locale,
    deviceLocales,
  );
  return modelLocale === null ? null : { locale: modelLocale, isInstalled };
}

async function getAccess(locale: string): Promise<SpeechAccess> {
  const model = await findModel(locale);
  if (model === null) {
    return 'unavailable';
  }
  return model.isInstalled ? NativeSpeechRecognition.getPermission() : 'undetermined';
}

async function requestAccess(locale: string): Promise<SpeechAccess> {
  const model = await findModel(locale);
  if (model?.isInstalled) {
    return NativeSpeechRecognition.requestPermission();
  }
  if (model !== null) {
    NativeSpeechRecognition.requestModelDownload(model.locale);
  }
  return 'unavailable';
}

async function runRecognition(modelLocale: string, request: SpeechRequest): Promise<string> {
  const transcriptSubscription = NativeSpeechRecognition.onPartialTranscript(
    request.onPartialTranscript,
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      NativeSpeechRecognition.stopListening();
    }
  });
  try {
    return await NativeSpeechRecognition.recognizeSpeech(modelLocale, request.expectsLetters);
  } finally {
    transcriptSubscription.remove();
    appStateSubscription.remove();
  }
}

export function createSpeech(): Speech {
  let isStopRequested = false;

  return {
    getAccess,
    requestAccess,
    async recognizeSpeech(request) {
      isStopRequested = false;
      const model = await findModel(request.locale);
      if (!model?.isInstalled) {
        throw new Error(`No on-device speech model is installed for locale ${request.locale}.`);
      }
      // A `stopListening` call during `findModel` had no native recognition to stop.
      return isStopRequested ? '' : runRecognition(model.locale, request);
    },
    stopListening() {
      isStopRequested = true;
      NativeSpeechRecognition.stopListening();
    },
  };
}
