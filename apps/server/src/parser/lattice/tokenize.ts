import { normalizeWord } from '../vocabulary/spelling';

/**
 * - `quoted`: letters marked as such by quotes or a plural ending: "ough", e's.
 * - `dottedNumber`: "2." is an ordinal in some languages, and a number that ends a sentence.
 * - `prefix` and `suffix`: "pre-" and "-tion".
 * - `pattern`: letters and wildcards without spaces.
 * - `trailingSymbol`: question marks or periods attached to the previous word.
 */
type TokenKind =
  | 'word'
  | 'quoted'
  | 'number'
  | 'dottedNumber'
  | 'ordinal'
  | 'prefix'
  | 'suffix'
  | 'pattern'
  | 'symbol'
  | 'trailingSymbol';

export interface Token {
  kind: TokenKind;
  /** As typed, except for quotes. */
  text: string;
  /** `text` as the vocabulary indexes it. */
  key: string;
}

const ORDINAL_SUFFIX = /st|nd|nde|rd|th|[eè]re?|re|i?[eè]me|de|ste|te[nrms]?|[rdtmvn]?[ao]|e|lea/;
const TOKEN_PATTERN = new RegExp(
  [
    /["“”„«»']\s?(?<quoted>\p{L}+)\s?["“”«»'](?!\p{L})/u.source,
    /(?<plural>\p{L})(?:'s|:n|[':-](?:er|ene?|et|uri|ul))(?!\p{L})/u.source,
    `(?<ordinal>\\d+(?:\\.?[ºª°]|[:-]?(?:${ORDINAL_SUFFIX.source})(?![\\p{L}'])))`,
    /(?<dottedNumber>\d+\.)(?!\.)/.source,
    /(?<number>\d+)(?:-(?!\s*\d))?/.source,
    /(?<contraction>\p{L}+'(?:t|s|m|ve|re|d|ll))(?!\p{L})/u.source,
    /(?<abbreviation>\p{L}+'|w\/(?:o(?:ut)?(?!\p{L}))?)/u.source,
    /(?<chunk>[\p{L}?_.*#-]+)/u.source,
    /[<>]=?|\S/.source,
  ].join('|'),
  'giu',
);

function createToken(kind: TokenKind, text: string): Token {
  return { kind, text, key: normalizeWord(text) };
}

/** Splits letters and hyphens: a compound, spelled letters, an affix or a pattern. */
function splitHyphenated(text: string): Token[] {
  if (/^-\p{L}{2,}-$/u.test(text)) {
    return [createToken('quoted', text.slice(1, -1))];
  }
  if (/^(-\p{L}+|\p{L}+-)$/u.test(text)) {
    return [createToken(text.startsWith('-') ? 'suffix' : 'prefix', text.replace('-', ''))];
  }
  if (/^-|--|-$/.test(text)) {
    return [createToken('pattern', text)];
  }
  // The grammar decides whether the hyphens of "s-a-e" are separators or wildcards.
  const parts = /^\p{L}(-\p{L})+$/u.test(text) ? [...text] : text.split('-');
  return parts.map((part) => createToken(part === '-' ? 'symbol' : 'word', part));
}

/** Splits a run of letters and wildcard characters. */
function splitChunk(text: string): Token[] {
  if (/^(\P{L})\1*$/u.test(text)) {
    return [createToken('symbol', text)];
  }
  const [, body, trailingSymbol] =
    /^([^?*]+)(\?+)$/.exec(text) ?? /^([^?]+)(\?)$/.exec(text) ?? /^([^.]+)(\.+)$/.exec(text) ?? [];
  if (body) {
    return [...splitChunk(body), createToken('trailingSymbol', trailingSymbol)];
  }
  const [, firstWord, periods, secondWord] = /^(\p{L}{4,})(\.+)(\p{L}{4,})$/u.exec(text) ?? [];
  if (firstWord) {
    return [...splitChunk(firstWord + periods), createToken('word', secondWord)];
  }
  return /[?_.*#]/.test(text) ? [createToken('pattern', text)] : splitHyphenated(text);
}

function convertMatch({ 0: text, groups = {} }: RegExpExecArray): Token[] {
  if (/^\p{L}+$/u.test(text)) {
    return [createToken('word', text)];
  }
  const { quoted, plural, contraction, abbreviation, chunk } = groups;
  if (chunk) {
    return splitChunk(chunk);
  }
  if (quoted || plural) {
    return [createToken('quoted', quoted ?? plural)];
  }
  if (contraction) {
    return [{ kind: 'word', text, key: normalizeWord(text.replace("'", '')) }];
  }
  const numberKind = (['ordinal', 'dottedNumber', 'number'] as const).find((kind) => groups[kind]);
  if (numberKind) {
    return [createToken(numberKind, groups[numberKind])];
  }
  return [createToken(abbreviation ? 'word' : 'symbol', text)];
}

/** Splits `text` into tokens, by rules that hold in every language. */
export function tokenizeText(text: string): Token[] {
  const normalizedText = text
    .normalize('NFC')
    .replace(/[’‘`´]/g, "'")
    .replace(/…/g, '...')
    .replace(/[‐‑–−]/g, '-')
    .replace(/—/g, '--');
  return [...normalizedText.matchAll(TOKEN_PATTERN)].flatMap(convertMatch);
}
