import type { Constraint } from '../constraint';
import { COSTS } from '../costs';
import { getFillerCost, type Lattice } from '../lattice/lattice';
import type { Reading, Terminal } from '../lattice/reading';
import { createChart, type Chart, type Match } from './chart';
import { oneOf, optional, penalize, sequence } from './combinators';
import { patternClause } from './patterns';
import { placementClause } from './placements';
import { presenceClause } from './presence';
import { puzzleClause } from './puzzles';
import { rackClause } from './racks';
import { matchRule } from './rule';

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
  only: COSTS.danglingPreposition,
  with: COSTS.danglingPreposition,
  from: COSTS.danglingPreposition,
  have: COSTS.danglingPreposition,
  contain: COSTS.danglingPreposition,
  use: COSTS.danglingPreposition,
  possess: COSTS.danglingPreposition,
  rack: COSTS.danglingPreposition,
};

const clause = penalize(
  oneOf(placementClause, patternClause, rackClause, presenceClause, puzzleClause),
  COSTS.clause,
);

/** Consumes the object of "rhymes with", so that it is not read as required letters. */
const unsupportedClause = sequence('unsupported', optional('with'), optional('joinedLetters'));

function getSeparatorCost(lattice: Lattice, start: number, reading: Reading): number | null {
  const separatorCost = reading.cost === 0 ? SEPARATOR_COSTS[reading.type] : undefined;
  return separatorCost ?? getFillerCost(lattice, start, reading);
}

function listMatches(
  lattice: Lattice,
  chart: Chart,
  start: number,
): Match<Segment['constraints']>[] {
  return [
    ...matchRule(clause, chart, start),
    ...lattice[start].flatMap((reading) => {
      const cost = getSeparatorCost(lattice, start, reading);
      return cost === null ? [] : [{ end: reading.end, cost, value: [] }];
    }),
    ...matchRule(unsupportedClause, chart, start).map(({ end, cost }) => ({
      end,
      cost: cost + COSTS.unsupportedClause,
      value: null,
    })),
    { end: start + 1, cost: COSTS.unrecognizedWord, value: null },
  ];
}

/** Divides `lattice` into the sequence of segments with the lowest total cost (Viterbi). */
export function findSegments(lattice: Lattice): Segment[] {
  const chart = createChart(lattice);
  const firstSegments: Segment[] = [];
  const remainingCosts = [...lattice.map(() => Infinity), 0];

  for (let start = lattice.length - 1; start >= 0; start -= 1) {
    for (const { end, cost, value } of listMatches(lattice, chart, start)) {
      if (cost + remainingCosts[end] < remainingCosts[start]) {
        remainingCosts[start] = cost + remainingCosts[end];
        firstSegments[start] = { start, end, constraints: value };
      }
    }
  }

  const segments: Segment[] = [];
  for (let start = 0; start < lattice.length; start = firstSegments[start].end) {
    segments.push(firstSegments[start]);
  }
  return segments;
}
