import { BLANK, MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '@word-finder/engine/rules';
import {
  hasMode,
  MAX_BLANK_COUNT,
  selectConstraints,
  type Constraint,
  type RackCandidate,
} from '../constraint';

export interface Rack {
  tiles: string;
  /** The constraints that contributed tiles. */
  sources: Constraint[];
}

/** With a verb such as "make", this many letters are a rack after any introduction. */
const MIN_IMPLIED_RACK_SIZE = 3;

function getTiles(constraint: Constraint): string {
  switch (constraint.type) {
    case 'rackCandidate':
      return constraint.tiles;
    case 'blanks':
      return BLANK.repeat(Math.min(constraint.count, MAX_WORD_LENGTH));
    case 'boardLetters':
      return constraint.letters;
    default:
      return '';
  }
}

function isWithinLimits(tiles: string): boolean {
  return tiles.length <= MAX_WORD_LENGTH && tiles.split(BLANK).length - 1 <= MAX_BLANK_COUNT;
}

/** Adds to `candidate` each of `additions` that keeps the rack within its limits. */
function buildRack(candidate: RackCandidate, additions: Constraint[]): Rack {
  const rack: Rack = { tiles: candidate.tiles, sources: [candidate] };
  for (const addition of additions) {
    if (isWithinLimits(rack.tiles + getTiles(addition))) {
      rack.tiles += getTiles(addition);
      rack.sources.push(addition);
    }
  }
  return rack;
}

/**
 * Returns the rack of a request, if any. A list of letters is a rack if it is long enough for its
 * introduction and for one of the ascending `lengths`: "a 7-letter word using q, u, i and z" has none.
 */
export function resolveRack(constraints: Constraint[], lengths: number[]): Rack | undefined {
  const additions = constraints.filter(({ type }) => type === 'blanks' || type === 'boardLetters');
  const isRackImplied =
    additions.length > 0 || hasMode(constraints, 'make', 'anagram', 'allTiles', 'reusable');

  function isRack({ tiles, minRackSize }: RackCandidate): boolean {
    const exceedsWord = tiles.length > (lengths.at(-1) ?? MAX_WORD_LENGTH);
    if (
      tiles.includes(BLANK) ||
      exceedsWord ||
      (isRackImplied && tiles.length >= MIN_IMPLIED_RACK_SIZE)
    ) {
      return true;
    }
    return tiles.length >= minRackSize && !/^AEIOUY?$/.test(tiles);
  }

  return selectConstraints(constraints, 'rackCandidate')
    .filter((candidate) => isRack(candidate) && isWithinLimits(candidate.tiles))
    .sort((first, second) => second.tiles.length - first.tiles.length)
    .map((candidate) => buildRack(candidate, additions))
    .find(({ tiles }) => tiles.length >= (lengths[0] ?? MIN_WORD_LENGTH) || tiles.includes(BLANK));
}
