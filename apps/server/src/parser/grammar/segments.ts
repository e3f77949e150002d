import { oneOf, matchOptional, addPenalty, matchSequence } from '../chart/combinators';
import type { Match } from '../chart/match';
import { MemoizedChart } from '../chart/memoizedChart';
import type { Chart } from '../chart/rule';
import type { Constraint } from '../constraint';
import { COSTS } from '../costs';
import { getFillerCost, introducesAffix } from '../lattice/fillerCost';
import type { Lattice } from '../lattice/lattice';
import { hasReading, type Reading, type Terminal } from '../lattice/reading';
import { patternClause } from './patterns';
import { placementClause } from './placements';
import { presenceClause } from './presence';
import { puzzleClause } from './puzzles';
import { rackClause } from './racks';

/** The tokens from `start` up to the exclusive `end`, and their meaning. */
export interface Segment {
  start: number;
  end: number;
  /** Empty for filler, and `null` for tokens that were not understood. */
  constraints: Constraint[] | null;
}

/** The cost of each terminal, besides filler, that constrains nothing when it is between clauses. */
const SEPARATOR_COSTS: Partial<Record<Terminal, number>> = {
  and: 0,
  but: 0,
  comma: COSTS.punctuation,
  sentenceEnd: COSTS.punctuation,
  letter: COSTS.filler,
  letters: COSTS.filler,
  pattern: COSTS.filler,
  all: COSTS.filler,
  anywhere: COSTS.filler,
  anyOrder: COSTS.filler,
  anyLetter: COSTS.filler,
  required: COSTS.filler,

  with: COSTS.danglingPreposition,
  from: COSTS.danglingPreposition,
  have: COSTS.danglingPreposition,
  contain: COSTS.danglingPreposition,
  use: COSTS.danglingPreposition,
  possess: COSTS.danglingPreposition,
  rack: COSTS.danglingPreposition,
};

/** No clause starts at an index that costs this much more to reach than a later one. */
const MAX_COST_DEFICIT = 2 * COSTS.filler;

const clause = addPenalty(
  oneOf(placementClause, patternClause, rackClause, presenceClause, puzzleClause),
  COSTS.clause,
);

/** Consumes the object of "rhymes with", so that it is not read as required letters. */
const unsupportedClause = matchSequence(
  'unsupported',
  matchOptional('with'),
  matchOptional('joinedLetters'),
);

function getSeparatorCost(lattice: Lattice, start: number, reading: Reading): number | null {
  const canSeparate = reading.cost === 0 && !introducesAffix(lattice, start);
  const separatorCost = canSeparate ? SEPARATOR_COSTS[reading.type] : undefined;
  return separatorCost ?? getFillerCost(lattice, start, reading);
}

/** Filler before a clause is a segment of its own, so the clause is parsed from one start only. */
function canStartClause(lattice: Lattice, start: number): boolean {
  return lattice[start].some(
    ({ type, end }) => end > start && clause.firstTerminals.includes(type),
  );
}

function listMatches(
  lattice: Lattice,
  chart: Chart,
  start: number,
): Match<Segment['constraints']>[] {
  const matches: Match<Segment['constraints']>[] = [];
  if (canStartClause(lattice, start)) {
    matches.push(...chart.matchRule(clause, start));
  }
  for (const reading of lattice[start]) {
    const cost = getSeparatorCost(lattice, start, reading);
    if (cost !== null) {
      matches.push({ end: reading.end, cost, value: [] });
    }
  }
  if (hasReading(lattice[start], ['unsupported'])) {
    for (const { end, cost } of chart.matchRule(unsupportedClause, start)) {
      matches.push({ end, cost: cost + COSTS.unsupportedClause, value: null });
    }
  }
  const isKnownWord = lattice[start].some(({ end, cost }) => end > start && cost === 0);
  const cost = isKnownWord ? COSTS.unrecognizedKeyword : COSTS.unrecognizedWord;
  return [...matches, { end: start + 1, cost, value: null }];
}

/**
 * Divides `lattice` into the sequence of segments with the lowest total cost, by a Viterbi search
 * with beam pruning. Returns `null` for a text too ambiguous to parse within the step limit.
 */
export function findSegments(lattice: Lattice): Segment[] | null {
  const chart = new MemoizedChart(lattice);
  // By end index: the lowest cost of the tokens before it, and the last segment of that parse.
  const costs = [0, ...lattice.map(() => Infinity)];
  const lastSegments: Segment[] = [];

  for (let start = 0; start < lattice.length; start += 1) {
    if (
      costs.slice(start, lastSegments.length).some((cost) => costs[start] > cost + MAX_COST_DEFICIT)
    ) {
      continue;
    }
    for (const { end, cost, value } of listMatches(lattice, chart, start)) {
      if (costs[start] + cost < costs[end]) {
        costs[end] = costs[start] + cost;
        lastSegments[end] = { start, end, constraints: value };
      }
    }
    if (chart.isOverStepLimit()) {
      return null;
    }
  }

  const segments: Segment[] = [];
  for (let end = lattice.length; end > 0; end = lastSegments[end].start) {
    segments.unshift(lastSegments[end]);
  }
  return segments;
}
