import type { ParseResponse } from '@word-finder/contract';
import type { LanguageCode } from '@word-finder/engine/rules';
import { findSegments, type Segment } from './grammar/segments';
import { isWordSearch } from './isWordSearch';
import { splitCompound } from './lattice/compounds';
import { buildLattice, type Lattice } from './lattice/lattice';
import { replaceNumberHomophones } from './lattice/numberHomophones';
import { hasReading } from './lattice/reading';
import { tokenizeText, type Token } from './lattice/tokenize';
import { resolveSearch } from './resolution/resolveSearch';
import { summarizeFilters } from './summarizeFilters';
import { selectVocabulary } from './vocabulary/selectVocabulary';

/** Within the length limit, only a text of single characters has more words and symbols. */
const MAX_TOKEN_COUNT = 120;

function listUnrecognizedWords(
  tokens: Token[],
  lattice: Lattice,
  failedSegments: Segment[],
): string[] {
  const words = tokens
    .filter(
      (_, index) =>
        hasReading(lattice[index], ['unknown']) ||
        failedSegments.some(({ start, end }) => index >= start && index < end),
    )
    .map(({ text }) => text);
  // The parts of a compound share one text.
  return words.filter((word, index) => word !== ',' && word !== words[index - 1]);
}

function buildResponse(
  tokens: Token[],
  lattice: Lattice,
  segments: Segment[],
): ParseResponse | null {
  const { filters, rack, unresolvedConstraints } = resolveSearch(
    segments.flatMap(({ constraints }) => constraints ?? []),
  );
  const failedSegments = segments.filter(
    ({ constraints }) =>
      !constraints || constraints.some((item) => unresolvedConstraints.includes(item)),
  );
  const unrecognizedWords = listUnrecognizedWords(tokens, lattice, failedSegments);
  const clauses = segments.filter(({ constraints }) =>
    constraints?.some(({ type }) => type !== 'mode'),
  );

  const isEmpty = filters.length === 0 && !rack;
  if (isEmpty || !isWordSearch(lattice, clauses.length, unrecognizedWords.length)) {
    return null;
  }
  return { ...summarizeFilters(filters), filters, ...(rack && { rack }), unrecognizedWords };
}

/**
 * Converts a natural-language request to search filters, or returns `null` if `text` is not a word
 * search. `text` may be in any supported language; its letters are folded for the dictionary's
 * `language`.
 */
export function parseRequest(text: string, language: LanguageCode): ParseResponse | null {
  const typedTokens = tokenizeText(text);
  if (typedTokens.length > MAX_TOKEN_COUNT) {
    return null;
  }
  const vocabulary = selectVocabulary(
    typedTokens.map(({ key }) => key),
    language,
  );
  const tokens = replaceNumberHomophones(typedTokens, vocabulary).flatMap((token) =>
    splitCompound(token, vocabulary),
  );
  const hasLowercaseWord = tokens.some((token) => /^\p{Ll}/u.test(token.text));
  const lattice = buildLattice({ tokens, hasLowercaseWord, vocabulary, language });
  const segments = findSegments(lattice);
  return segments && buildResponse(tokens, lattice, segments);
}
