import { createFakeSpeech } from '../dev/speech.fake';
import type { SpeechAccess } from '../src/services/speech';

export function createTestSpeech({ permission = 'granted' as SpeechAccess, transcript = '' } = {}) {
  return createFakeSpeech({
    getPermission: () => permission,
    getTranscript: () => transcript,
    wordIntervalMs: 0,
  });
}
