import type { Speech, SpeechAccess } from '../src/services/speech';

interface FakeSpeechOptions {
  /** Returns the answer to the permission prompt. */
  getPermission(): SpeechAccess;
  getTranscript(): string;
  wordIntervalMs: number;
}

/** Recognizes a given transcript, one word at a time. */
export function createFakeSpeech({
  getPermission,
  getTranscript,
  wordIntervalMs,
}: FakeSpeechOptions): Speech {
  let hasPrompted = false;
  let isListening = false;

  function waitForWord(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, wordIntervalMs));
  }

  return {
    async getAccess() {
      return hasPrompted || getPermission() === 'unavailable' ? getPermission() : 'undetermined';
    },
    async requestAccess() {
      hasPrompted = true;
      return getPermission();
    },
    async recognizeSpeech({ onPartialTranscript }) {
      const recognizedWords: string[] = [];
      isListening = true;
      await waitForWord();
      for (const word of getTranscript().split(' ')) {
        if (isListening) {
          recognizedWords.push(word);
          onPartialTranscript(recognizedWords.join(' '));
          await waitForWord();
        }
      }
      return recognizedWords.join(' ');
    },
    stopListening() {
      isListening = false;
    },
  };
}
