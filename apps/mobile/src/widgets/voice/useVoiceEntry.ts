import type { LanguageCode } from '@word-finder/engine/rules';
import { convertTranscript, type LetterField } from '@word-finder/engine/speech';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../state/services';
import { useSpeechAccess } from './useSpeechAccess';

export interface VoiceEntryOptions {
  /** `prose` receives the transcript unchanged. In the others, letter names become letters. */
  field: LetterField | 'prose';
  language: LanguageCode;
  onText(text: string): void;
}

export type VoiceState =
  | { status: 'listening'; text: string }
  | { status: 'nothingHeard' | 'failed' | 'denied' | 'unavailable' };

interface VoiceEntry {
  state: VoiceState | null;
  isDenied: boolean;
  startListening(): Promise<void>;
  /** Ends the recording and delivers its text. */
  finishListening(): void;
  /** Ends the recording, if any, and discards its text. */
  cancelEntry(): void;
}

export function useVoiceEntry({ field, language, onText }: VoiceEntryOptions): VoiceEntry {
  const { speech } = useServices();
  const { locale, access, requestAccess } = useSpeechAccess(language);
  const [state, setState] = useState<VoiceState | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  const cancelEntry = useCallback(() => {
    abortControllerRef.current?.abort();
    setState(null);
  }, []);

  useEffect(() => cancelEntry, [cancelEntry]);

  function convertToText(transcript: string): string {
    return field === 'prose' ? transcript.trim() : convertTranscript(transcript, language, field);
  }

  async function recognizeText(signal: AbortSignal): Promise<string> {
    function showTranscript(transcript: string): void {
      if (!signal.aborted) {
        setState({ status: 'listening', text: convertToText(transcript) });
      }
    }

    showTranscript('');
    signal.addEventListener('abort', speech.stopListening);
    try {
      const request = {
        locale,
        expectsLetters: field !== 'prose',
        onPartialTranscript: showTranscript,
      };
      return convertToText(await speech.recognizeSpeech(request));
    } finally {
      signal.removeEventListener('abort', speech.stopListening);
    }
  }

  /** Resolves to the state that follows the entry, which is `null` after a success. */
  async function runEntry(signal: AbortSignal): Promise<VoiceState | null> {
    const grantedAccess = await requestAccess();
    if (grantedAccess !== 'granted' || signal.aborted) {
      return { status: grantedAccess === 'unavailable' ? 'unavailable' : 'denied' };
    }
    const text = await recognizeText(signal);
    if (text === '' || signal.aborted) {
      return { status: 'nothingHeard' };
    }
    onText(text);
    return null;
  }

  async function startListening(): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const finalState = await runEntry(signal).catch((): VoiceState => ({ status: 'failed' }));
    if (!signal.aborted) {
      setState(finalState);
    }
  }

  return {
    state,
    isDenied: access === 'denied',
    startListening,
    finishListening: speech.stopListening,
    cancelEntry,
  };
}
