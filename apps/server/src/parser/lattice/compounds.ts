import { getSenseTypes, type SenseType, type Vocabulary } from '../vocabulary/vocabulary';
import type { Token } from './tokenize';

const HEAD_TYPES: SenseType[] = [
  'word',
  'letter',
  'letters',
  'vowel',
  'consonant',
  'position',
  'length',
  'sequence',
  'times',
];
const MIN_PART_LENGTH = 2;
const MIN_COMPOUND_LENGTH = 6;
const MAX_COMPOUND_LENGTH = 32;
const MAX_PART_COUNT = 3;

function findParts(key: string, vocabulary: Vocabulary, maxPartCount: number): string[] | null {
  if (getSenseTypes(vocabulary, key).some((type) => HEAD_TYPES.includes(type))) {
    return [key];
  }
  if (maxPartCount === 1) {
    return null;
  }
  for (let length = key.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length -= 1) {
    const modifier = key.slice(0, length);
    const remainingParts =
      vocabulary.words.has(modifier) && findParts(key.slice(length), vocabulary, maxPartCount - 1);
    if (remainingParts) {
      return [modifier, ...remainingParts];
    }
  }
  return null;
}

/**
 * Splits an unknown compound into vocabulary words: "zesletterwoorden" gives zes, letter, woorden.
 * Each part keeps the `text` of the whole compound.
 */
export function splitCompound(token: Token, vocabulary: Vocabulary): Token[] {
  const { kind, key } = token;
  const isCandidate =
    kind === 'word' &&
    key.length >= MIN_COMPOUND_LENGTH &&
    key.length <= MAX_COMPOUND_LENGTH &&
    !vocabulary.words.has(key);
  const parts = isCandidate ? findParts(key, vocabulary, MAX_PART_COUNT) : null;
  return parts ? parts.map((part) => ({ ...token, key: part })) : [token];
}
