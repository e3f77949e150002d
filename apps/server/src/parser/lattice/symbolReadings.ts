import { BLANK } from '@word-finder/engine/rules';
import { COSTS } from '../costs';
import { foldLetters, type Reading, type Sentence, type Terminal } from './reading';
import type { Token } from './tokenize';

/** Maps each terminal that a token can be to its value. `null` means that it cannot be that one. */
type TerminalValues = Partial<Record<Terminal, string | null>>;

/** Returns whether the lone `?` at `index` stands among the tiles of a list. */
function isBetweenTiles(tokens: Token[], index: number): boolean {
  return /^[,?+]$/.test(tokens[index - 1]?.text) || /^[\p{L},?]$/u.test(tokens[index + 1]?.text);
}

function readSymbol(tokens: Token[], index: number): TerminalValues {
  const { kind, text } = tokens[index];
  const isSentenceEnd = kind === 'trailingSymbol' && text.length === 1;
  const wildcard = isSentenceEnd ? null : '?'.repeat(text.length);
  const blanks = BLANK.repeat(text.length);

  switch (text[0]) {
    case '?': {
      const isTile = kind === 'symbol' && (text.length > 1 || isBetweenTiles(tokens, index));
      return {
        sentenceEnd: '',
        wildcard,
        trailingBlank: blanks,
        typedRack: isTile ? blanks : null,
      };
    }
    case '.':
      return { sentenceEnd: '', wildcard };
    case '-':
      return { comma: '', wildcard };
    case '_':
    case '#':
      return { wildcard, typedRack: blanks };
    case '*':
      return { wildcard: text, typedRack: blanks };
    case ',':
      return { comma: '' };
    case ';':
    case '!':
      return { sentenceEnd: '' };
    default:
      return /[<>≤≥=≠+&/\p{N}]/u.test(text) ? {} : { filler: '' };
  }
}

function readToken({ tokens, language }: Sentence, index: number): TerminalValues {
  const { kind, text } = tokens[index];
  const digits = String(parseInt(text, 10));
  switch (kind) {
    case 'number':
    case 'ordinal':
      return { [kind]: digits };
    case 'dottedNumber':
      return { number: digits, ordinal: digits };
    case 'prefix':
    case 'suffix':
      return { [kind]: foldLetters(text, language) };
    case 'pattern':
      return {
        typedPattern: foldLetters(text.replace(/[_.-]/g, '?'), language, '?*'),
        typedRack: foldLetters(text.replace(/[_*?]/g, BLANK), language, BLANK),
      };
    case 'symbol':
    case 'trailingSymbol':
      return readSymbol(tokens, index);
    case 'word':
    case 'quoted':
      return {};
  }
}

/** Returns the readings of the digits, punctuation, affix or typed pattern at `index`. */
export function findSymbolReadings(sentence: Sentence, index: number): Reading[] {
  // The hyphens of "r-e-t-a-w" are almost as likely to be separators as wildcards.
  const wildcardCost = sentence.tokens[index].text === '-' ? COSTS.hyphenWildcard : 0;
  return Object.entries(readToken(sentence, index)).flatMap(([type, value]) =>
    value === null
      ? []
      : [
          {
            type: type as Terminal,
            end: index + 1,
            cost: type === 'wildcard' ? wildcardCost : 0,
            value,
          },
        ],
  );
}
