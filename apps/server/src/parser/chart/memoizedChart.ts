import { COSTS } from '../costs';
import type { Lattice } from '../lattice/lattice';
import { addMatch, type Match } from './match';
import { getRuleCount, getTerminalEntries, type Chart, type Rule } from './rule';
import { canFollowSkip, findSkips, type Skip } from './skipFiller';

/** By rule id: the matches, `null` if not evaluated yet, or `undefined` if the rule cannot start. */
type Column = (readonly Match<unknown>[] | null | undefined)[];

const NO_MATCHES: readonly never[] = [];

/** A rule keeps this many matches for each start, which makes parsing linear. */
const BEAM_WIDTH = 4;
/** Bounds the time of a parse. A typical request takes under a tenth of these steps. */
const MAX_STEP_COUNT = 12_000;

function findLastStarts(lattice: Lattice): Int16Array {
  const terminalEntries = getTerminalEntries();
  const lastStarts = new Int16Array(getRuleCount()).fill(-1);
  for (let start = lattice.length - 1; start >= 0; start -= 1) {
    for (const { type } of lattice[start]) {
      const entry = terminalEntries.get(type);
      if (entry && lastStarts[entry.rule.id] === -1) {
        lastStarts[entry.rule.id] = start;
        for (const ruleId of entry.startedRuleIds) {
          lastStarts[ruleId] = Math.max(lastStarts[ruleId], start);
        }
      }
    }
  }
  return lastStarts;
}

/** Enters the readings after each of `skips` as matches of their terminals. */
function createColumn(lattice: Lattice, skips: Skip[]): Column {
  const terminalEntries = getTerminalEntries();
  const column = new Array<Match<string>[] | null | undefined>(getRuleCount());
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

/** Orders matches by cost, charging the shorter one for the tokens that it leaves. */
function compareMatches(first: Match<unknown>, second: Match<unknown>): number {
  return first.cost - second.cost + (second.end - first.end) * COSTS.filler;
}

export class MemoizedChart implements Chart {
  private readonly lattice: Lattice;
  private readonly skips: Skip[][];
  /** By token index, created on demand. */
  private readonly columns: Column[];
  /** By rule id: the last token index at which a terminal of its FIRST set occurs, or -1. */
  private readonly lastStarts: Int16Array;
  private stepCount = 0;

  constructor(lattice: Lattice) {
    this.lattice = lattice;
    this.skips = findSkips(lattice);
    this.columns = new Array(lattice.length + 1);
    this.lastStarts = findLastStarts(lattice);
  }

  isOverStepLimit(): boolean {
    return this.stepCount > MAX_STEP_COUNT;
  }

  canMatchLater(rule: Rule<unknown>, start: number): boolean {
    return this.lastStarts[rule.id] >= start;
  }

  matchRule<Value>(rule: Rule<Value>, start: number): readonly Match<Value>[] {
    const column = (this.columns[start] ??= createColumn(this.lattice, this.skips[start] ?? []));
    const memoizedMatches = column[rule.id];
    if (memoizedMatches) {
      return memoizedMatches as readonly Match<Value>[];
    }
    if (memoizedMatches === undefined || this.isOverStepLimit()) {
      return NO_MATCHES;
    }

    const matches = rule.findMatches(this, start);
    const bestMatches =
      matches.length > BEAM_WIDTH ? matches.toSorted(compareMatches).slice(0, BEAM_WIDTH) : matches;
    this.stepCount += 1 + matches.length;
    column[rule.id] = bestMatches;
    return bestMatches;
  }
}
