import { COSTS } from '../costs';
import type { Lattice } from '../lattice/lattice';
import { addMatch, type Match } from './match';
import { getRules, getTerminalEntries, type Chart, type Rule } from './rule';
import { canFollowSkip, findSkips, type Skip } from './skipFiller';

/** By rule id: the matches, `null` if not evaluated yet, or `undefined` if the rule cannot start. */
type Column = (readonly Match<unknown>[] | null | undefined)[];

const NO_MATCHES: readonly never[] = [];

/** A rule keeps this many matches for each start, which makes parsing linear. */
const BEAM_WIDTH = 4;
/** Bounds the time of a parse. A typical request takes 400 steps, and a full-length one 4,500. */
const MAX_STEP_COUNT = 8000;

/** Returns, by rule id, the token index after which a required terminal of the rule is missing. */
function findLastStarts(lattice: Lattice): Int16Array {
  const terminalEntries = getTerminalEntries();
  const lastStarts = new Int16Array(getRules().length).fill(-1);
  for (const [start, readings] of lattice.entries()) {
    for (const { type } of readings) {
      const entry = terminalEntries.get(type);
      if (entry) {
        lastStarts[entry.rule.id] = start;
      }
    }
  }
  for (const { id, operandIds, requiresAllOperands } of getRules()) {
    let lastStart = requiresAllOperands ? lattice.length : lastStarts[id];
    for (const operandId of operandIds) {
      lastStart = requiresAllOperands
        ? Math.min(lastStart, lastStarts[operandId])
        : Math.max(lastStart, lastStarts[operandId]);
    }
    lastStarts[id] = lastStart;
  }
  return lastStarts;
}

/** Enters the readings after each of `skips` as matches of their terminals. */
function createColumn(lattice: Lattice, skips: Skip[]): Column {
  const terminalEntries = getTerminalEntries();
  const column = new Array<Match<string>[] | null | undefined>(getRules().length);
  for (const skip of skips) {
    for (const reading of lattice[skip.end]) {
      const entry = terminalEntries.get(reading.type);
      if (entry && canFollowSkip(skip, reading)) {
        const matches = (column[entry.rule.id] ??= []);
        if (matches.length === 0) {
          for (const ruleId of entry.startedRuleIds) {
            column[ruleId] = null;
          }
        }
        addMatch(matches, {
          end: reading.end,
          cost: skip.cost + reading.cost,
          value: reading.value,
        });
      }
    }
  }
  return column;
}

/** Ranks `match` by its cost, with a discount for each token that it covers. */
function getBeamCost({ cost, end }: Match<unknown>): number {
  return cost - end * COSTS.filler;
}

/** Returns the best `BEAM_WIDTH` of `matches`, in order. At this size, insertion beats `sort`. */
function selectBeam<Value>(matches: readonly Match<Value>[]): Match<Value>[] {
  const beam: Match<Value>[] = [];
  for (const match of matches) {
    let index = beam.length;
    for (; index > 0 && getBeamCost(match) < getBeamCost(beam[index - 1]); index -= 1) {
      beam[index] = beam[index - 1];
    }
    beam[index] = match;
  }
  return beam.slice(0, BEAM_WIDTH);
}

export class MemoizedChart implements Chart {
  private readonly lattice: Lattice;
  private readonly skips: Skip[][];
  /** By token index, created on demand. */
  private readonly columns: Column[];
  private readonly lastStarts: Int16Array;
  private stepCount = 0;

  constructor(lattice: Lattice) {
    this.lattice = lattice;
    this.skips = findSkips(lattice);
    this.columns = new Array(lattice.length);
    this.lastStarts = findLastStarts(lattice);
  }

  isOverStepLimit(): boolean {
    return this.stepCount > MAX_STEP_COUNT;
  }

  matchRule<Value>(rule: Rule<Value>, start: number): readonly Match<Value>[] {
    if (start > this.lastStarts[rule.id]) {
      return NO_MATCHES;
    }
    const column = (this.columns[start] ??= createColumn(this.lattice, this.skips[start]));
    const memoizedMatches = column[rule.id];
    if (memoizedMatches) {
      return memoizedMatches as readonly Match<Value>[];
    }
    if (memoizedMatches === undefined || this.isOverStepLimit()) {
      return NO_MATCHES;
    }

    const matches = rule.findMatches(this, start);
    const bestMatches = matches.length > BEAM_WIDTH ? selectBeam(matches) : matches;
    this.stepCount += 1 + matches.length;
    column[rule.id] = bestMatches;
    return bestMatches;
  }
}
