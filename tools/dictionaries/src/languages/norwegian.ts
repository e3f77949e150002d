import { readFileSync } from 'node:fs';
import path from 'node:path';
import { splitLines } from '../textFiles';
import { readFrequencyList } from '../words/frequency';
import { groupByEndings, type Paradigm } from '../words/groupByEndings';
import type { Lexeme } from '../words/lexeme';

const PARADIGMS: Paradigm[] = [
  { lemmaEnding: '', formEndings: ['a', 'ane', 'ar', 'e', 'en', 'ene', 'er', 'et', 't'] },
  { lemmaEnding: '', formEndings: ['are', 'ast', 'aste', 'ere', 'est', 'este'] },
  { lemmaEnding: 'e', formEndings: ['a', 'ane', 'ar', 'en', 'ene', 'er', 'et'] },
  { lemmaEnding: 'e', formEndings: ['', 'ande', 'd', 'de', 'ende', 'es', 't', 'te'] },
];

const INFINITIVE_ENDING = /[aeiouyæøå]$/;
const PRESENT_PARTICIPLE_ENDINGS = ['nde', 'ende'];
const NOMINAL_ENDINGS = ['e', 'en', 'ene', 'et', 't'];

/**
 * Returns whether `word` is another member of `words` plus -s, and is neither a passive (spises)
 * nor a lemma with its own inflections (dans). This also matches linking forms (arbeids).
 */
export function isGenitive(word: string, words: ReadonlySet<string>): boolean {
  const base = word.slice(0, -1);
  if (!word.endsWith('s') || !words.has(base)) {
    return false;
  }

  const isPassive =
    INFINITIVE_ENDING.test(base) &&
    PRESENT_PARTICIPLE_ENDINGS.some((ending) => words.has(base + ending));
  const isLemma = NOMINAL_ENDINGS.some((ending) => words.has(word + ending));
  return !isPassive && !isLemma;
}

/** The npm packages of the same source lack most words with AE or OE, such as noen and poeng. */
function readNorwegianFile(debianDirectory: string, fileName: string): Lexeme[] {
  const content = readFileSync(path.join(debianDirectory, 'usr/share/dict', fileName), 'latin1');
  const words = new Set(splitLines(content));

  // Frequent words include the pronouns and adverbs in -s, such as hans and ellers.
  const frequentWords = new Set(readFrequencyList('no'));
  const playableWords = [...words].filter(
    (word) => frequentWords.has(word) || !isGenitive(word, words),
  );
  return groupByEndings(new Set(playableWords), PARADIGMS);
}

export function readBokmalLexemes(debianDirectory: string): Lexeme[] {
  return readNorwegianFile(debianDirectory, 'bokmaal');
}

export function readNynorskLexemes(debianDirectory: string): Lexeme[] {
  return readNorwegianFile(debianDirectory, 'nynorsk');
}
