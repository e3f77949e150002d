import type { Terminal } from '../lattice/reading';
import type { Match } from './match';

/** The state of one parse, as a rule sees it. */
export interface Chart {
  /** Returns the best matches of `rule` from the token index `start`. */
  matchRule<Value>(rule: Rule<Value>, start: number): readonly Match<Value>[];
  /** Returns whether a terminal of the FIRST set of `rule` occurs at or after `start`. */
  canMatchLater(rule: Rule<unknown>, start: number): boolean;
}

export interface Rule<Value> {
  id: number;
  /** The FIRST set: the terminals with which a match can start. */
  firstTerminals: Terminal[];
  /** Returns the cheapest match from `start` for each possible end. */
  findMatches: (chart: Chart, start: number) => readonly Match<Value>[];
}

interface TerminalEntry {
  rule: Rule<string>;
  /** The ids of the rules whose FIRST set has this terminal. */
  startedRuleIds: number[];
}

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

/** Returns the rule that matches `terminal`. The chart supplies its matches. */
export function getTerminalRule(terminal: Terminal): Rule<string> {
  const entry = terminalEntries.get(terminal) ?? {
    rule: createRule([terminal], () => []),
    startedRuleIds: [],
  };
  terminalEntries.set(terminal, entry);
  return entry.rule;
}

export function getRuleCount(): number {
  return ruleCount;
}

export function getTerminalEntries(): ReadonlyMap<Terminal, TerminalEntry> {
  return terminalEntries;
}
