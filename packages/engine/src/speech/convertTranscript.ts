import { foldText } from '../rules/folding';
import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { BLANK } from '../rules/tiles';
import { getSpokenTerms, type SpokenTerm } from './spokenTerms';

/** `letters` and `word` have no blanks. In a `word` field, a lone "tea" is TEA instead of T. */
export type LetterField = 'rack' | 'pattern' | 'letters' | 'word';

/** A phrase of the transcript, with the value of each term that it can be. */
type Token = { text: string } & Partial<Record<SpokenTerm['type'], string>>;

const WILDCARDS: Record<LetterField, { blank?: string; star?: string }> = {
  rack: { blank: BLANK },
  pattern: { blank: '?', star: '*' },
  letters: {},
  word: {},
};
const MAX_PHRASE_WORD_COUNT = 3;

/** Indexes the terms by folded phrase. Dictation writes some of them as symbols or digits. */
function indexTokens(language: LanguageCode): Map<string, Token> {
  const tokens = new Map<string, Token>([['*', { text: '', star: '' }]]);
  for (const symbol of '?#_') {
    tokens.set(symbol, { text: '', blank: '' });
  }
  for (const { phrase, type, value } of getSpokenTerms(language)) {
    const text = foldText(phrase, language);
    tokens.set(text, { ...tokens.get(text), text, [type]: value });
    if (type === 'number') {
      tokens.set(value, { text: '', number: value });
    }
  }
  for (const letter of LANGUAGES[language].letters) {
    tokens.set(letter, { ...tokens.get(letter), text: letter, letterName: letter });
  }
  return tokens;
}

/** Groups `words` into the longest known phrases. */
function tokenizeWords(words: string[], language: LanguageCode): Token[] {
  const tokensByPhrase = indexTokens(language);
  const tokens: Token[] = [];
  let start = 0;
  while (start < words.length) {
    const phraseWords = words.slice(start, start + MAX_PHRASE_WORD_COUNT);
    while (phraseWords.length > 1 && !tokensByPhrase.has(phraseWords.join(' '))) {
      phraseWords.pop();
    }
    const text = phraseWords.join(' ');
    tokens.push(tokensByPhrase.get(text) ?? { text });
    start += phraseWords.length;
  }
  return tokens;
}

/** Removes "as in boy" from "B as in boy". */
function removeExamples(tokens: Token[]): Token[] {
  const isMarkerAt = (index: number): boolean => {
    const letter = tokens[index - 1]?.letterName;
    const example = tokens[index + 1];
    return (
      tokens[index]?.exampleMarker !== undefined &&
      letter !== undefined &&
      example?.text.startsWith(letter) &&
      example.letterName === undefined
    );
  };
  return tokens.filter((_, index) => !isMarkerAt(index) && !isMarkerAt(index - 1));
}

function getWildcard(token: Token | undefined, field: LetterField): string | undefined {
  if (token?.blank !== undefined) {
    return WILDCARDS[field].blank;
  }
  return token?.star === undefined ? undefined : WILDCARDS[field].star;
}

/** Returns the text for `token`. A multiplier gives the additional copies of `next`. */
function convertToken([token, next, afterNext]: Token[], field: LetterField): string {
  const nextWildcard = getWildcard(next, field);
  const nextSymbol = nextWildcard ?? next?.letterName;
  const isLetter = token.letterName !== undefined;

  if (token.double !== undefined && nextSymbol) {
    return nextSymbol;
  }
  // Scandinavian "en" is both the number 1 and the name of N.
  if (token.number && nextSymbol && (nextWildcard || !isLetter)) {
    return nextSymbol.repeat(Number(token.number) - 1);
  }
  // Spanish "y" is a letter, except in "y un comodín".
  const precedesBlankCount = next?.number && getWildcard(afterNext, field);
  if (token.conjunction !== undefined && next && (precedesBlankCount || !isLetter)) {
    return '';
  }
  return getWildcard(token, field) ?? token.letterName ?? token.text.replace(/[ ']/g, '');
}

/**
 * Converts a dictation `transcript` to the text of a letter field. Letter names give their letters
 * and other words their folded spelling: "queue you blank tee ee" gives `QU#TE` in a rack.
 */
export function convertTranscript(
  transcript: string,
  language: LanguageCode,
  field: LetterField,
): string {
  const alphabet = LANGUAGES[language].letters.join('');
  const wordPattern = new RegExp(`[${alphabet}][${alphabet}']*|[?#_*]|\\b(1[0-5]|[1-9])\\b`, 'g');
  const words: string[] =
    foldText(transcript, language).replace(/’/g, "'").match(wordPattern) ?? [];

  if (field === 'word' && words.length === 1) {
    return [...words[0]].filter((character) => alphabet.includes(character)).join('');
  }
  const tokens = removeExamples(tokenizeWords(words, language));
  return tokens.map((_, index) => convertToken(tokens.slice(index, index + 3), field)).join('');
}
