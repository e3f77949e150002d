import { BLANK, MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import { HONEYCOMB_LETTER_COUNT, MIN_HONEYCOMB_LENGTH } from '@word-finder/engine/search';
import { hasMode, removeDuplicateLetters, selectConstraints, type Constraint } from '../constraint';
import { mergeLengths } from './mergeFilters';

const HONEYCOMB_WORD_LENGTHS = Array.from(
  { length: MAX_WORD_LENGTH - MIN_HONEYCOMB_LENGTH + 1 },
  (_, offset) => MIN_HONEYCOMB_LENGTH + offset,
);

/**
 * Replaces the letters and the center letter of a honeycomb puzzle with the filters of its rules.
 * Seven distinct letters with a middle letter and no exact length are a honeycomb, even if unnamed.
 */
export function resolveHoneycomb(constraints: Constraint[]): Constraint[] {
  const [outer, ...otherCandidates] = selectConstraints(constraints, 'rackCandidate')
    .filter(({ tiles }) => !tiles.includes(BLANK))
    .sort((first, second) => second.tiles.length - first.tiles.length);
  if (!outer) {
    return constraints;
  }

  const center = selectConstraints(constraints, 'middle').find(
    ({ alternatives, isNegated }) => !isNegated && alternatives.join('').length === 1,
  );
  const letters = removeDuplicateLetters(
    [
      outer.tiles,
      ...(center?.alternatives ?? []),
      ...otherCandidates.map(({ tiles }) => tiles),
      ...selectConstraints(constraints, 'contains').map((filter) => filter.letters),
    ].join(''),
  );
  const isImplied = center !== undefined && mergeLengths(constraints)?.length !== 1;
  const isNamed = hasMode(constraints, 'honeycomb', 'pangram');
  if (!isNamed && !(isImplied && letters.length === HONEYCOMB_LETTER_COUNT)) {
    return constraints;
  }

  const requiredLetters = hasMode(constraints, 'pangram', 'allTiles')
    ? [letters]
    : (center?.alternatives ?? []);
  return [
    { type: 'onlyLetters', letters },
    ...requiredLetters.map((required): Constraint => ({ type: 'contains', letters: required })),
    { type: 'length', lengths: HONEYCOMB_WORD_LENGTHS },
    ...constraints.filter((constraint) => constraint !== outer && constraint !== center),
  ];
}
