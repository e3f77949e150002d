import { getSenseTypes, type SenseType, type Vocabulary } from '../vocabulary/vocabulary';
import type { Token } from './tokenize';

const LETTER_NOUNS: SenseType[] = ['letter', 'letters'];
const COUNTED_NOUNS: SenseType[] = [...LETTER_NOUNS, 'vowel', 'consonant', 'blank'];
const COUNT_INTRODUCTIONS: SenseType[] = ['with', 'of', 'contain', 'exactly', 'and'];

function hasSense(vocabulary: Vocabulary, token: Token | undefined, types: SenseType[]): boolean {
  return getSenseTypes(vocabulary, token?.key).some((type) => types.includes(type));
}

/** Returns whether only a number fits at `index`: "_ letter words", "with _ vowels". */
function expectsNumber(tokens: Token[], index: number, vocabulary: Vocabulary): boolean {
  const startsLength =
    hasSense(vocabulary, tokens[index + 1], LETTER_NOUNS) &&
    hasSense(vocabulary, tokens[index + 2], ['word', 'length']);
  return (
    startsLength ||
    (hasSense(vocabulary, tokens[index - 1], COUNT_INTRODUCTIONS) &&
      hasSense(vocabulary, tokens[index + 1], COUNTED_NOUNS))
  );
}

/** Restores the numbers that dictation wrote as other words: "for letter words". */
export function replaceNumberHomophones(tokens: Token[], vocabulary: Vocabulary): Token[] {
  return tokens.map((token, index) => {
    const key = vocabulary.numbersByHomophone.get(token.key);
    return key && expectsNumber(tokens, index, vocabulary) ? { ...token, key } : token;
  });
}
