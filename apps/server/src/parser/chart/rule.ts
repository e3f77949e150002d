import { COSTS } from '../costs';
import type { Lattice } from '../lattice/lattice';
import type { Terminal } from '../lattice/reading';
import { addMatch, type Match } from './match';
import { canFollowSkip, findSkips, type Skip } from './skipFiller';

export interface Rule<Value> {
  id: number;
  /** The FIRST set: the terminals with which a match can start. */
  firstTerminals: Terminal[];
  /** Returns the cheapest match from `start` for each possible end. */
  findMatches: (chart: Chart, start: number) => readonly Match<Value>[];
}

/** The state of one parse. */
export interface Chart {
  lattice: Lattice;
  skips: Skip[][];
  /** By token index, created on demand. */
  columns: Column[];
  /** By rule id: the last token index at which a terminal of its FIRST set occurs, or -1. */
  lastStarts: Int16Array;
  /** How many rule evaluations the parse has taken. */
  stepCount: number;
}

/** By rule id: the matches, `null` if not evaluated yet, or `undefined` if the rule cannot start. */
type Column = (readonly Match<unknown>[] | null | undefined)[];

interface TerminalEntry {
  rule: Rule<string>;
  /** The ids of the rules whose FIRST set has this terminal. */
  startedRuleIds: number[];
}

export const NO_MATCHES: readonly never[] = [];

/** A rule keeps this many matches for each start, which makes parsing linear. */
const BEAM_WIDTH = 4;
/** Bounds the time of a parse. A typical request takes under a tenth of these steps. */
const MAX_STEP_COUNT = 16_000;

let ruleCount = 0;
const terminalEntries = new Map<Terminal, TerminalEntry>();

export function createRule<Value>(
  terminals: Terminal[],
  findMatches: Rule<Value>['findMatches'],
): Rule<Value> {
  const id = ruleCount++;
  const firstTerminals = [...new Set(terminals)];
  for (const terminal of firstTerminals) {
    terminalEntries.get(terminal)?.startedRuleIds.push(id);
  }
  return { id, firstTerminals, findMatches };
}

/** Returns the rule that matches `terminal`. `createColumn` supplies its matches. */
export function getTerminalRule(terminal: Terminal): Rule<string> {
  const entry = terminalEntries.get(terminal) ?? {
    rule: createRule([terminal], () => NO_MATCHES),
    startedRuleIds: [],
  };
  terminalEntries.set(terminal, entry);
  return entry.rule;
}

function findLastStarts(lattice: Lattice): Int16Array {
  const lastStarts = new Int16Array(ruleCount).fill(-1);
  for (let start = lattice.length - 1; start >= 0; start -= 1) {
    for (const { type } of lattice[start]) {
      const entry = terminalEntries.get(type);
      if (entry && lastStarts[entry.rule.id] === -1) {
        for (const ruleId of [entry.rule.id, ...entry.startedRuleIds]) {
          lastStarts[ruleId] = Math.max(lastStarts[ruleId], start);
        }
      }
    }
  }
  return lastStarts;
}

export function createChart(lattice: Lattice): Chart {
  return {
    lattice,
    skips: findSkips(lattice),
    columns: new Array(lattice.length + 1),
    lastStarts: findLastStarts(lattice),
    stepCount: 0,
  };
}

/** Enters the readings that start at `start`, or after some filler, as matches of their terminals. */
function createColumn({ lattice, skips }: Chart, start: number): Column {
  const column = new Array<Match<string>[] | null | undefined>(ruleCount);
  for (const skip of skips[start] ?? []) {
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

export function isOverStepLimit({ stepCount }: Chart): boolean {
  return stepCount > MAX_STEP_COUNT;
}

/** Returns the best matches of `rule` from the token index `start`. */
export function matchRule<Value>(
  rule: Rule<Value>,
  chart: Chart,
  start: number,
): readonly Match<Value>[] {
  const column = (chart.columns[start] ??= createColumn(chart, start));
  const memoizedMatches = column[rule.id];
  if (memoizedMatches) {
    return memoizedMatches as readonly Match<Value>[];
  }
  if (memoizedMatches === undefined || isOverStepLimit(chart)) {
    return NO_MATCHES;
  }

  const matches = rule.findMatches(chart, start);
  const bestMatches =
    matches.length > BEAM_WIDTH ? matches.toSorted(compareMatches).slice(0, BEAM_WIDTH) : matches;
  chart.stepCount += 1 + matches.length;
  column[rule.id] = bestMatches;
  return bestMatches;
}
