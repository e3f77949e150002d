import { COSTS } from '../costs';
import { getFillerCost, type Lattice } from '../lattice/lattice';
import type { Reading, Terminal } from '../lattice/reading';

/** A parse of the tokens from a start index up to the exclusive index `end`. */
export interface Match<Value> {
  end: number;
  cost: number;
  value: Value;
}

/** The state of a parse at one token index. */
export interface Column {
  /** The readings that start here or after some filler. */
  terminals: Map<Terminal, Match<string>[]>;
  /** The memoized matches of each rule, by rule id. */
  matches: Map<number, readonly Match<unknown>[]>;
  /** Has a 1 at the id of each rule that can start with one of `terminals`. Computed on demand. */
  viableRules?: Uint8Array;
}

/** One column for each token, and one for the end of the text. */
export type Chart = Column[];

/** A run of skipped filler. The value is whether it includes a preposition. */
type Skip = Match<boolean>;

const MAX_SKIP_COST = 12;
/** A preposition before one of these has an object: "er" is no filler in "ends in er with k". */
const CLAUSE_BOUNDARIES: Terminal[] = ['and', 'or', 'with', 'of', 'be', 'not'];

/** Adds `match` unless `matches` has one with the same end that costs no more. */
export function addMatch<Value>(matches: Match<Value>[], match: Match<Value>): void {
  for (let index = 0; index < matches.length; index += 1) {
    if (matches[index].end === match.end) {
      if (match.cost < matches[index].cost) {
        matches[index] = match;
      }
      return;
    }
  }
  matches.push(match);
}

function getSkipCost(lattice: Lattice, start: number, reading: Reading): number | null {
  return reading.type === 'comma' || reading.type === 'sentenceEnd'
    ? COSTS.punctuationInClause
    : getFillerCost(lattice, start, reading);
}

/** Returns, for each token index, the skips that start there, including the empty one. */
function findSkips(lattice: Lattice): Skip[][] {
  const skips: Skip[][] = lattice.map((_, end) => [{ end, cost: 0, value: false }]);
  for (let start = lattice.length - 1; start >= 0; start -= 1) {
    for (const reading of lattice[start]) {
      const skipCost = getSkipCost(lattice, start, reading);
      if (skipCost === null) {
        continue;
      }
      for (const { end, cost, value } of skips[reading.end] ?? []) {
        if (skipCost + cost <= MAX_SKIP_COST) {
          addMatch(skips[start], {
            end,
            cost: skipCost + cost,
            value: value || reading.type === 'at',
          });
        }
      }
    }
  }
  return skips;
}

function createColumn(lattice: Lattice, skips: Skip[]): Column {
  const terminals: Column['terminals'] = new Map();
  for (const skip of skips) {
    for (const { type, end, cost, value } of lattice[skip.end]) {
      if (!skip.value || !CLAUSE_BOUNDARIES.includes(type)) {
        const matches = terminals.get(type) ?? [];
        addMatch(matches, { end, cost: skip.cost + cost, value });
        terminals.set(type, matches);
      }
    }
  }
  return { terminals, matches: new Map(), viableRules: undefined };
}

export function createChart(lattice: Lattice): Chart {
  return [...findSkips(lattice), []].map((skips) => createColumn(lattice, skips));
}
