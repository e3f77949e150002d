import { foldText, getConsonants, getVowels } from '@word-finder/engine/rules';
import { COSTS } from '../costs';
import {
  findCorrections,
  type PhraseNode,
  type Sense,
  type Vocabulary,
} from '../vocabulary/vocabulary';
import type { Reading, Sentence } from './reading';
import type { Token } from './tokenize';

interface Spelling {
  word: string;
  cost: number;
}

const MIN_TYPO_LENGTH = 3;
const MIN_LONG_WORD_LENGTH = 5;

/** Returns the vocabulary words that `token` spells or misspells. A typo keeps its first letter. */
function findSpellings({ kind, key }: Token, vocabulary: Vocabulary): Spelling[] {
  if (vocabulary.words.has(key)) {
    return kind === 'quoted' || kind === 'suffix' ? [] : [{ word: key, cost: 0 }];
  }
  if (kind !== 'word' || key.length < MIN_TYPO_LENGTH) {
    return [];
  }
  const cost = key.length < MIN_LONG_WORD_LENGTH ? COSTS.shortWordTypo : COSTS.typo;
  return findCorrections(vocabulary, key)
    .filter((word) => word.length >= MIN_TYPO_LENGTH)
    .map((word) => ({ word, cost }));
}

function getSenseValue({ type, value }: Sense, { language }: Sentence): string {
  switch (type) {
    case 'vowel':
      return getVowels(language);
    case 'consonant':
      return getConsonants(language);
    case 'letterName':
      return foldText(value, language);
    default:
      return value;
  }
}

/** Returns, for each token index, the readings of the vocabulary phrases that start there. */
export function findKeywordReadings(sentence: Sentence): Reading[][] {
  const { tokens, vocabulary } = sentence;
  const spellings = tokens.map((token) => findSpellings(token, vocabulary));

  function traversePhrases(node: PhraseNode, end: number, cost: number): Reading[] {
    const readings: Reading[] = node.senses.map((sense) => ({
      type: sense.type,
      end,
      cost,
      value: getSenseValue(sense, sentence),
    }));
    for (const spelling of spellings[end] ?? []) {
      const child = node.children.get(spelling.word);
      if (child) {
        readings.push(...traversePhrases(child, end + 1, cost + spelling.cost));
      }
    }
    return readings;
  }

  return tokens.map((_, start) => traversePhrases(vocabulary.root, start, 0));
}
