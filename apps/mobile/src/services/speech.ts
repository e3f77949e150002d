/** `unavailable` means that the device cannot recognize the locale without a network. */
export type SpeechAccess = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface SpeechRequest {
  /** A BCP 47 tag. */
  locale: string;
  /** Selects the recognizer's model for short utterances instead of sentences. */
  expectsLetters: boolean;
  onPartialTranscript(transcript: string): void;
}

/** Speech recognition that runs only on the device. */
export interface Speech {
  getAccess(locale: string): Promise<SpeechAccess>;
  requestAccess(locale: string): Promise<SpeechAccess>;
  /** Listens until a pause or `stopListening`. Resolves to the transcript, which may be empty. */
  recognizeSpeech(request: SpeechRequest): Promise<string>;
  stopListening(): void;
}
