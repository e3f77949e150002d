import { BLANK, RACK_SIZE } from '@word-finder/engine/rules';
import type { WordFilter } from '@word-finder/engine/search';
import { hasMode, removeDuplicateLetters, type Constraint } from '../constraint';
import { mergeFilters, mergeLengths } from './mergeFilters';
import { excludeUnconfirmed, resolveFeedback, resolveGuess } from './resolveFeedback';
import { resolveHoneycomb } from './resolveHoneycomb';
import { resolveMiddle, resolvePattern } from './resolvePositions';
import { resolveRack, type Rack } from './resolveRack';

export interface Search {
  filters: WordFilter[];
  rack: string | undefined;
  /** The constraints that no filter expresses in the context of this request. */
  unresolvedConstraints: Constraint[];
}

interface Context {
  constraints: Constraint[];
  rack: Rack | undefined;
  /** Defined if the request permits exactly one length. */
  wordLength: number | undefined;
}

const DAILY_PUZZLE_WORD_LENGTH = 5;

function resolveConstraint(constraint: Constraint, context: Context): WordFilter[] | null {
  const { constraints, rack, wordLength } = context;
  const isOnRack = rack?.sources.includes(constraint);
  switch (constraint.type) {
    case 'rackCandidate':
      return isOnRack ? [] : constraint.fallback;
    case 'blanks':
      return isOnRack ? [] : null;
    case 'boardLetters':
      return constraint.letters.length === 1
        ? [{ type: 'contains', letters: constraint.letters }]
        : [{ type: 'substring', alternatives: [constraint.letters] }];
    case 'middle':
      return resolveMiddle(constraint.alternatives, constraint.isNegated, wordLength);
    case 'rawPattern':
      return resolvePattern(constraint.pattern, wordLength);
    case 'excludesUnconfirmed':
      return excludeUnconfirmed(constraint.letters, constraints);
    case 'guess':
      return resolveGuess(constraint.word, constraints);
    case 'feedback':
      return resolveFeedback(constraint.color, constraint.letters, constraints);
    case 'mode':
      return [];
    default:
      return [constraint];
  }
}

/** Returns the length that the kind of request implies when it states none. */
function getImpliedLength(constraints: Constraint[], rack: Rack | undefined): number | undefined {
  if (hasMode(constraints, 'dailyPuzzle')) {
    return DAILY_PUZZLE_WORD_LENGTH;
  }
  if (rack && hasMode(constraints, 'anagram', 'allTiles', 'bingo')) {
    return rack.tiles.length;
  }
  return hasMode(constraints, 'bingo') ? RACK_SIZE : undefined;
}

/** Converts the constraints of all clauses of a request to its filters and its rack. */
export function resolveSearch(clauseConstraints: Constraint[]): Search {
  const constraints = resolveHoneycomb(clauseConstraints);
  const areTilesReusable = hasMode(constraints, 'reusable');
  const statedLengths = mergeLengths(constraints);
  const puzzleLengths = hasMode(constraints, 'dailyPuzzle') ? [DAILY_PUZZLE_WORD_LENGTH] : [];
  const rack = resolveRack(constraints, areTilesReusable ? [] : (statedLengths ?? puzzleLengths));
  const impliedLength = statedLengths ? undefined : getImpliedLength(constraints, rack);
  const wordLength = statedLengths?.length === 1 ? statedLengths[0] : impliedLength;

  const filters: WordFilter[] = impliedLength ? [{ type: 'length', lengths: [impliedLength] }] : [];
  const unresolvedConstraints: Constraint[] = [];
  for (const constraint of constraints) {
    const resolvedFilters = resolveConstraint(constraint, { constraints, rack, wordLength });
    if (resolvedFilters) {
      filters.push(...resolvedFilters);
    } else {
      unresolvedConstraints.push(constraint);
    }
  }

  if (rack && areTilesReusable && !rack.tiles.includes(BLANK)) {
    filters.push({ type: 'onlyLetters', letters: removeDuplicateLetters(rack.tiles) });
    return { filters: mergeFilters(filters), rack: undefined, unresolvedConstraints };
  }
  return { filters: mergeFilters(filters), rack: rack?.tiles, unresolvedConstraints };
}
