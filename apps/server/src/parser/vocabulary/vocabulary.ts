import { LANGUAGE_CODES, type LanguageCode } from '@word-finder/engine/rules';
import { getSpokenTerms, type SpokenTerm } from '@word-finder/engine/speech';
import { isWithinOneEdit, normalizeWord } from './spelling';
import { DANISH } from './tables/da';
import { GERMAN } from './tables/de';
import { ENGLISH } from './tables/en';
import { SPANISH } from './tables/es';
import { FRENCH } from './tables/fr';
import { ITALIAN } from './tables/it';
import { DUTCH } from './tables/nl';
import { NORWEGIAN } from './tables/no';
import { PORTUGUESE } from './tables/pt';
import { ROMANIAN } from './tables/ro';
import { SHARED_CONCEPTS } from './tables/shared';
import { SWEDISH } from './tables/sv';
import type { Concept, VocabularyTable } from './vocabularyTable';

export type SenseType = Concept | keyof typeof SHARED_CONCEPTS | SpokenTerm['type'] | 'ordinal';

/** One meaning of a phrase. `value` holds the digits of a number or the letters of a letter name. */
export interface Sense {
  type: SenseType;
  value: string;
}

/** A node of a trie whose edges are normalized words. */
export interface PhraseNode {
  senses: Sense[];
  children: Map<string, PhraseNode>;
}

export interface Vocabulary {
  root: PhraseNode;
  /** Every normalized word of every phrase. */
  words: Set<string>;
  wordsByInitial: Map<string, string[]>;
  ambiguousLetterNames: Set<string>;
  numbersByHomophone: Map<string, string>;
  hasVerbFinalClauses: boolean;
}

const TABLES: Record<LanguageCode, VocabularyTable> = {
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
  de: GERMAN,
  it: ITALIAN,
  pt: PORTUGUESE,
  ro: ROMANIAN,
  nl: DUTCH,
  no: NORWEGIAN,
  sv: SWEDISH,
  da: DANISH,
};

/** How each letter is typed on a keyboard that lacks it. */
const TRANSLITERATIONS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  å: 'aa',
  ø: 'oe',
  æ: 'a',
};

function expandAlternatives(phrase: string): string[] {
  const group = /\(([^()]*)\)/.exec(phrase);
  return group
    ? group[1].split('|').flatMap((option) => expandAlternatives(phrase.replace(group[0], option)))
    : [phrase.trim()];
}

function listPhrases(phrases: string): string[] {
  return phrases.split(',').flatMap(expandAlternatives).filter(Boolean);
}

function addPhrase({ root, words }: Vocabulary, phrase: string, sense: Sense): void {
  let node = root;
  for (const word of phrase.split(/\s+|(?<=')/).map(normalizeWord)) {
    const child = node.children.get(word) ?? { senses: [], children: new Map() };
    node.children.set(word, child);
    words.add(word);
    node = child;
  }
  if (!node.senses.some(({ type }) => type === sense.type)) {
    node.senses.push(sense);
  }
}

function listEntries(language: LanguageCode): (Sense & { phrase: string })[] {
  const { concepts, ordinals } = TABLES[language];
  return [
    ...[...Object.entries(concepts), ...Object.entries(SHARED_CONCEPTS)].flatMap(
      ([type, phrases]) =>
        listPhrases(phrases).map((phrase) => ({ phrase, type: type as SenseType, value: '' })),
    ),
    ...ordinals.flatMap((phrases, index) =>
      listPhrases(phrases).map((phrase) => ({
        phrase,
        type: 'ordinal' as const,
        value: String(index + 1),
      })),
    ),
    ...getSpokenTerms(language),
  ];
}

function compileVocabulary(language: LanguageCode): Vocabulary {
  const {
    ambiguousLetterNames,
    numbersByHomophone = {},
    hasVerbFinalClauses = false,
  } = TABLES[language];
  const vocabulary: Vocabulary = {
    root: { senses: [], children: new Map() },
    words: new Set(),
    wordsByInitial: new Map(),
    ambiguousLetterNames: new Set(listPhrases(ambiguousLetterNames)),
    numbersByHomophone: new Map(Object.entries(numbersByHomophone)),
    hasVerbFinalClauses,
  };
  for (const { phrase, type, value } of listEntries(language)) {
    const transliteration = phrase.replace(/[äöüåøæ]/g, (letter) => TRANSLITERATIONS[letter]);
    for (const spelling of new Set([phrase, transliteration])) {
      addPhrase(vocabulary, spelling, { type, value });
    }
  }
  for (const word of vocabulary.words) {
    const words = vocabulary.wordsByInitial.get(word[0]) ?? [];
    words.push(word);
    vocabulary.wordsByInitial.set(word[0], words);
  }
  return vocabulary;
}

export const VOCABULARIES = Object.fromEntries(
  LANGUAGE_CODES.map((language) => [language, compileVocabulary(language)]),
) as Record<LanguageCode, Vocabulary>;

/** Returns the types of the senses that the normalized `word` has as a phrase of its own. */
export function getSenseTypes(vocabulary: Vocabulary, word: string | undefined): SenseType[] {
  return vocabulary.root.children.get(word ?? '')?.senses.map(({ type }) => type) ?? [];
}

/** Returns the vocabulary words that the normalized `word` may misspell. */
export function findCorrections(vocabulary: Vocabulary, word: string): string[] {
  return (vocabulary.wordsByInitial.get(word[0]) ?? []).filter((candidate) =>
    isWithinOneEdit(word, candidate),
  );
}
