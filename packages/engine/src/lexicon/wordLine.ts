import { foldText } from '../rules/folding';
import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '../rules/tiles';
import { MAX_LINE_LENGTH } from './readLines';

/** A line that starts with a valid word. It may still be a title or a phrase. */
export interface WordLine {
  lineNumber: number;
  /** The first word as written. */
  token: string;
  /** The folded `token`. */
  word: string;
  /** A punctuation mark, a tab or a space, or the empty string if there is no `description`. */
  separator: string;
  description: string;
}

export type WordLineParser = (line: string, lineNumber: number) => WordLine | null;

/** The token may have CSV quotes, and the marks by which tournament lists flag a word's origin. */
const TOKEN_AND_GAP = /^"?([^\s",;:=|#$+*]+)[#$+*]*"?(?:$|([\s,;:=|][\s,;:=|\-–—]*))/;
/** Six or more bare words between commas or semicolons are a list, not a word and its definition. */
const WORD_SEQUENCE = /^[^\s\d",;]+(?:[,;] ?[^\s\d",;]+){5,}[,;]?$/;

export function createWordLineParser(language: LanguageCode): WordLineParser {
  const alphabet = LANGUAGES[language].letters.join('');
  const validWord = new RegExp(`^[${alphabet}]{${MIN_WORD_LENGTH},${MAX_WORD_LENGTH}}$`);

  return (line, lineNumber) => {
    // `trim` also removes a byte-order mark.
    const text = line.trim();
    const match = line.length <= MAX_LINE_LENGTH ? TOKEN_AND_GAP.exec(text) : null;
    if (match === null) {
      return null;
    }
    const token = match[1];
    const word = foldText(token, language);
    const description = text.slice(match[0].length);
    const separator = description === '' ? '' : normalizeGap(match[2]);
    if ((separator === ',' || separator === ';') && WORD_SEQUENCE.test(text)) {
      return null;
    }
    return validWord.test(word) ? { lineNumber, token, word, separator, description } : null;
  };
}

function normalizeGap(gap: string): string {
  return gap.includes('\t') ? '\t' : (gap.trim()[0] ?? ' ');
}
