import { hasReading, type Reading, type Terminal } from './reading';
import type { Token } from './tokenize';

const CONJUNCTIONS: Terminal[] = ['and', 'or', 'nor', 'but'];
/** These, like an article, need a following object. */
const LINKING_WORDS: Terminal[] = ['at', 'be', 'have', 'filler'];
const CLAUSE_OPENERS: Terminal[] = ['with', 'without', 'of', 'not', 'contain', 'have', 'be', 'at'];
const LIST_INTRODUCTIONS: Terminal[] = ['letters', 'rack', 'gray', 'not', 'without', 'contain'];
/** As an article, "a" would be "an" before these letters. */
const WRONG_ARTICLE_PATTERN = /^a[fhlmnrsx]$/i;
/** In "a Q or Z", the capitals mark the letters. */
const ARTICLE_AND_CAPITAL_PATTERN = /^\p{Ll}\p{Lu}$/u;

function isOneLetter(token: Token | undefined): boolean {
  return /^\p{L}$/u.test(token?.text ?? '');
}

/** Returns whether the article at `index` is the first letter of a list: "with a b and c". */
function startsList(tokens: Token[], keywords: Reading[][], index: number): boolean {
  const precedesLetterPair =
    isOneLetter(tokens[index + 1]) &&
    hasReading(keywords[index + 2], CONJUNCTIONS) &&
    isOneLetter(tokens[index + 3]) &&
    !hasReading(keywords[index + 3], ['article']);
  if (!precedesLetterPair) {
    return false;
  }
  const firstPair = tokens[index].text + tokens[index + 1].text;
  const isList =
    hasReading(keywords[index - 1], LIST_INTRODUCTIONS) ||
    `${firstPair}${tokens[index + 3].text}`.toLowerCase() === 'abc' ||
    (WRONG_ARTICLE_PATTERN.test(firstPair) && hasReading(keywords[index + 2], ['and']));
  return isList && !ARTICLE_AND_CAPITAL_PATTERN.test(firstPair);
}

/** Returns whether the word at `index` is the object of its clause: "with a starting with k". */
function endsClause(keywords: Reading[][], index: number): boolean {
  const precedesVerb =
    hasReading(keywords[index + 1], ['start', 'end']) &&
    hasReading(keywords[index + 2], ['with', 'at']);
  return (
    hasReading(keywords[index - 1], ['with', 'without', 'contain', 'not']) &&
    (precedesVerb || hasReading(keywords[index + 1], ['filler', 'question']))
  );
}

function getImpossibleTypes(tokens: Token[], keywords: Reading[][], index: number): Terminal[] {
  const next = tokens[index + 1];
  const nextWord = isOneLetter(next) ? [] : keywords[index + 1];

  if (!next || /^[,.;!?)]/.test(next.text) || hasReading(nextWord, ['but'])) {
    return ['article', ...LINKING_WORDS, ...CONJUNCTIONS];
  }
  if (hasReading(nextWord, ['or', 'nor', 'with', 'without']) || endsClause(keywords, index)) {
    return ['article', ...LINKING_WORDS];
  }
  if ([1, 2, 3].every((offset) => isOneLetter(tokens[index + offset]))) {
    return LINKING_WORDS.filter((type) => type !== 'be');
  }
  return hasReading(nextWord, ['and', ...CLAUSE_OPENERS]) || startsList(tokens, keywords, index)
    ? ['article']
    : [];
}

/**
 * Removes the readings of one-letter words that their neighbors rule out, so that only the letter
 * remains: the "a" of "sans a ni e" is neither a verb nor a preposition.
 */
export function pruneOneLetterWords(tokens: Token[], keywords: Reading[][]): Reading[][] {
  return keywords.map((readings, index) => {
    if (!isOneLetter(tokens[index])) {
      return readings;
    }
    const impossibleTypes = getImpossibleTypes(tokens, keywords, index);
    return readings.filter(({ type, end }) => end > index + 1 || !impossibleTypes.includes(type));
  });
}
