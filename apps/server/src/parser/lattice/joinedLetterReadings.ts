import { COSTS } from '../costs';
import { getSenseTypes } from '../vocabulary/vocabulary';
import { foldLetters, hasReading, type Reading, type Sentence, type Terminal } from './reading';

export const MAX_AFFIX_LENGTH = 4;
const MAX_KEYWORD_AFFIX_LENGTH = 3;
const STRONG_INTRODUCTIONS: Terminal[] = [
  'with',
  'at',
  'of',
  'from',
  'contain',
  'anagram',
  'guess',
  'start',
  'end',
  'rack',
];
const INTRODUCTIONS: Terminal[] = [
  ...STRONG_INTRODUCTIONS,
  'or',
  'be',
  'have',
  'possess',
  'use',
  'without',
  'not',
  'only',
  'gray',
  'excluded',
  'word',
  'letters',
  'sequence',
  'honeycomb',
  'pangram',
];
const NOUN_PHRASE_OPENERS: Terminal[] = [
  'same',
  'different',
  'letter',
  'letters',
  'vowel',
  'consonant',
  'position',
  'blank',
];
const AFFIX_VERBS: Terminal[] = ['start', 'end'];
const PREPOSITIONS: Terminal[] = ['with', 'at'];
const PLURAL_SUFFIXES = ['s', 'es', 'er'];

/** Returns whether the token at `index` is in uppercase within a text that is not. */
export function isEmphasized({ tokens, hasLowercaseWord }: Sentence, index: number): boolean {
  return hasLowercaseWord && /^\p{Lu}+$/u.test(tokens[index].text);
}

function isKeyword({ vocabulary }: Sentence, word: string): boolean {
  return getSenseTypes(vocabulary, word).some((type) => type !== 'letterName');
}

/** Returns whether the word at `index` belongs to a verb: "starts or", "ends in", "auf er enden". */
function isLinkedToVerb({ vocabulary }: Sentence, keywords: Reading[][], index: number): boolean {
  if (hasReading(keywords[index - 1], AFFIX_VERBS)) {
    return hasReading(keywords[index], ['and', 'or', ...PREPOSITIONS]);
  }
  return (
    vocabulary.hasVerbFinalClauses &&
    hasReading(keywords[index], PREPOSITIONS) &&
    !hasReading(keywords[index - 1], PREPOSITIONS) &&
    hasReading(keywords[index + 2], AFFIX_VERBS)
  );
}

function canKeywordBeLetters(sentence: Sentence, keywords: Reading[][], index: number): boolean {
  const [previous, current, next] = [keywords[index - 1], keywords[index], keywords[index + 1]];
  const isDeterminer =
    hasReading(current, ['article', 'number']) && hasReading(next, NOUN_PHRASE_OPENERS);
  if (isDeterminer || isLinkedToVerb(sentence, keywords, index)) {
    return false;
  }
  const isPartitive = hasReading(current, ['number']) && hasReading(next, ['of']);
  return sentence.tokens[index].key.length <= MAX_KEYWORD_AFFIX_LENGTH
    ? hasReading(previous, INTRODUCTIONS)
    : hasReading(previous, STRONG_INTRODUCTIONS) && !isPartitive;
}

/** A keyword or a long word stands for its letters only where a clause expects letters. */
function canBeLetters(sentence: Sentence, keywords: Reading[][], index: number): boolean {
  const { tokens } = sentence;
  const { kind, key } = tokens[index];
  const [previous, next] = [keywords[index - 1], keywords[index + 1]];
  if (kind !== 'word' || tokens[index - 1]?.text === ':' || isEmphasized(sentence, index)) {
    return true;
  }
  if (isKeyword(sentence, key)) {
    return canKeywordBeLetters(sentence, keywords, index);
  }
  if (key.length <= MAX_AFFIX_LENGTH) {
    return true;
  }
  const isAdverb = hasReading(previous, AFFIX_VERBS) && hasReading(next, PREPOSITIONS);
  const startsClause = tokens[index - 1]?.kind !== 'word';
  return (
    !isAdverb &&
    (startsClause || hasReading(previous, INTRODUCTIONS) || hasReading(next, ['anagram']))
  );
}

/** Returns whether the word at `index` reads as prose, like "high" in "with high score". */
function modifiesUnknownWord({ tokens }: Sentence, keywords: Reading[][], index: number): boolean {
  const next = tokens[index + 1];
  return (
    next?.kind === 'word' &&
    next.key.length >= MAX_AFFIX_LENGTH &&
    keywords[index + 1].length === 0 &&
    (tokens[index].key.length >= MAX_AFFIX_LENGTH ||
      hasReading(keywords[index], ['article', 'not']))
  );
}

function getJoinedLettersCost(sentence: Sentence, keywords: Reading[][], index: number): number {
  const { kind, key } = sentence.tokens[index];
  if (kind !== 'word' || isEmphasized(sentence, index)) {
    return 0;
  }
  if (modifiesUnknownWord(sentence, keywords, index)) {
    return COSTS.sequenceInProse;
  }
  if (!isKeyword(sentence, key)) {
    return key.length > MAX_AFFIX_LENGTH ? COSTS.unlikelySequence : COSTS.sequence;
  }
  if (key.length > MAX_KEYWORD_AFFIX_LENGTH) {
    return COSTS.keywordSequence;
  }
  return hasReading(keywords[index], ['with']) ? COSTS.danglingPreposition : COSTS.unlikelySequence;
}

/** Returns the letter of which `word` is a plural: "Es" gives E, and Spanish "erres" gives R. */
function findPluralLetter({ vocabulary, language }: Sentence, word: string): string | null {
  for (const suffix of PLURAL_SUFFIXES.filter((ending) => word.endsWith(ending))) {
    const stem = word.slice(0, -suffix.length);
    const senses = vocabulary.root.children.get(stem)?.senses;
    const letter =
      stem.length === 1 ? stem : senses?.find(({ type }) => type === 'letterName')?.value;
    if (letter) {
      return foldLetters(letter, language);
    }
  }
  return null;
}

/** Returns the readings of the token at `index` as the letters that spell it, or as a plural. */
export function findJoinedLetterReadings(
  sentence: Sentence,
  keywords: Reading[][],
  index: number,
): Reading[] {
  const { text } = sentence.tokens[index];
  const letters = foldLetters(text, sentence.language);
  if (!letters || letters.length === 1) {
    return [];
  }

  const end = index + 1;
  const readings: Reading[] = [];
  if (canBeLetters(sentence, keywords, index)) {
    const cost = getJoinedLettersCost(sentence, keywords, index);
    readings.push({ type: 'joinedLetters', end, cost, value: letters });
  }
  const pluralLetter = findPluralLetter(sentence, text.toLowerCase());
  if (pluralLetter) {
    readings.push({ type: 'pluralLetter', end, cost: COSTS.ambiguousLetter, value: pluralLetter });
  }
  return readings;
}
