import type { LanguageCode } from '../rules/languages';

export const DEFINITION_LANGUAGES: readonly LanguageCode[] = ['en', 'de', 'nl', 'sv', 'fr', 'it'];

/** Shards store a part of speech as its index in this array. */
export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'conjunction',
  'determiner',
  'interjection',
  'numeral',
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface Definition {
  partOfSpeech: PartOfSpeech | null;
  /** A short phrase in the word's language, without a final full stop. */
  gloss: string;
  /** The lemma in its natural spelling (`élève`, `Haus`) if the word is an inflection. */
  baseWord: string | null;
}

export interface Definitions {
  /** Resolves to the definition of the folded `word`, or to `null` if it has none. */
  lookupDefinition(word: string, language: LanguageCode): Promise<Definition | null>;
}
