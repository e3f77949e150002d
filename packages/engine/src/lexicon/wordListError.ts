export type WordListErrorCode = 'notUtf8' | 'fileTooLarge' | 'tooManyWords' | 'noWords';

export class WordListError extends Error {
  readonly code: WordListErrorCode;

  constructor(code: WordListErrorCode, message: string) {
    super(message);
    this.name = 'WordListError';
    this.code = code;
  }
}
