import type { ParseResponse } from '@word-finder/contract';
import type { LanguageCode } from '@word-finder/engine/rules';

import type { Constraint } from './constraint';
import { findSegments, type Segment } from './grammar/segments';
import { isWordSearch } from './isWordSearch';
import { splitCompound } from './lattice/compounds';
import { buildLattice } from './lattice/lattice';
import { tokenizeText, type Token } from './lattice/tokenize';
import { resolveSearch } from './resolution/resolveSearch';
import { summarizeFilters } from './summarizeFilters';
import { selectVocabulary } from './vocabulary/selectVocabulary';

function listUnrecognizedWords(
  tokens: Token[],
  segments: Segment[],
  unresolvedConstraints: Constraint[],
): string[] {
  const words = segments
    .filter(
      ({ constraints }) =>
        constraints?.some((item) => unresolvedConstraints.includes(item)) ?? true,
    )
    .flatMap(({ start, end }) => tokens.slice(start, end))
    .map(({ text }) => text);
  // The parts of a compound share one text.
  return words.filter((word, index) => word !== ',' && word !== words[index - 1]);
}

/**
 * Converts a natural-language request to search filters, or returns `null` if `text` is not a word
 * search. `text` may be in any supported language; its letters are folded for the dictionary's
 * `language`.
 */
export function parseRequest(text: string, language: LanguageCode): ParseResponse | null {
  const typedTokens = tokenizeText(text);
  const vocabulary = selectVocabulary(
    typedTokens.map(({ key }) => key),
    language,
  );
  const tokens = typedTokens.flatMap((token) => splitCompound(token, vocabulary));
  const lattice = buildLattice({ tokens, vocabulary, language });
  const segments = findSegments(lattice);
  const { filters, rack, unresolvedConstraints } = resolveSearch(
    segments.flatMap(({ constraints }) => constraints ?? []),
  );
  const unrecognizedWords = listUnrecognizedWords(tokens, segments, unresolvedConstraints);

  const clauseCount = segments.filter(({ constraints }) =>
    constraints?.some(({ type }) => type !== 'mode'),
  ).length;

  if (
    (filters.length === 0 && !rack) ||
    !isWordSearch(lattice, clauseCount, unrecognizedWords.length)
  ) {
    return null;
  }
  return { ...summarizeFilters(filters), filters, ...(rack && { rack }), unrecognizedWords };
}
