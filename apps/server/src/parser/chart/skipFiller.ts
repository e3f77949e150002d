import { COSTS } from '../costs';
import { getFillerCost } from '../lattice/fillerCost';
import type { Lattice } from '../lattice/lattice';
import { isPreposition, type Reading, type Terminal } from '../lattice/reading';
import { addMatch, type Match } from './match';

/** A run of skipped filler. The value is whether it includes a preposition. */
export type Skip = Match<boolean>;

const MAX_SKIP_COST = 6 * COSTS.filler;
/** A preposition before one of these has an object: "er" is no filler in "ends in er with k". */
const CLAUSE_BOUNDARIES: Terminal[] = ['and', 'or', 'with', 'of', 'be', 'not'];

/** Returns the skips of one word or phrase. */
function listSteps(lattice: Lattice, start: number): Skip[] {
  const steps: Skip[] = [];
  for (const reading of lattice[start]) {
    const { type, end } = reading;
    const isPunctuation = type === 'comma' || type === 'sentenceEnd';
    const cost = isPunctuation ? COSTS.punctuationInClause : getFillerCost(lattice, start, reading);
    if (cost !== null) {
      addMatch(steps, { end, cost, value: isPreposition(lattice[start]) });
    }
  }
  return steps;
}

/** Returns, for each token index, the skips that start there, including the empty one. */
export function findSkips(lattice: Lattice): Skip[][] {
  const skips: Skip[][] = lattice.map((_, end) => [{ end, cost: 0, value: false }]);
  for (let start = lattice.length - 1; start >= 0; start -= 1) {
    for (const step of listSteps(lattice, start)) {
      for (const { end, cost, value } of skips[step.end] ?? []) {
        if (step.cost + cost <= MAX_SKIP_COST) {
          addMatch(skips[start], { end, cost: step.cost + cost, value: step.value || value });
        }
      }
    }
  }
  return skips;
}

export function canFollowSkip({ value: hasPreposition }: Skip, { type }: Reading): boolean {
  return !hasPreposition || !CLAUSE_BOUNDARIES.includes(type);
}
