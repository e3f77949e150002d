import type { Terminal } from '../lattice/reading';
import type { Match } from './match';

/** The state of one parse, as a rule sees it. */
export interface Chart {
  /** Returns the best matches of `rule` from the token index `start`. */
  matchRule<Value>(rule: Rule<Value>, start: number): readonly Match<Value>[];
}

/** The conditions by which the chart rules out a match without calling `findMatches`. */
interface Preconditions {
  /** The FIRST set: the terminals with which a match can start. */
  firstTerminals: Terminal[];
  /** A match contains a match of one of these rules, or of each if `requiresAllOperands`. */
  operandIds: number[];
  requiresAllOperands?: boolean;
}

export interface Rule<Value> extends Preconditions {
  id: number;
  /** Returns the cheapest match from `start` for each possible end. */
  findMatches: (chart: Chart, start: number) => readonly Match<Value>[];
}

interface TerminalEntry {
  rule: Rule<string>;
  /** The ids of the rules whose FIRST set has this terminal. */
  startedRuleIds: number[];
}

const rules: Rule<unknown>[] = [];
const terminalEntries = new Map<Terminal, TerminalEntry>();

export function createRule<Value>(
  { firstTerminals, operandIds, requiresAllOperands = false }: Preconditions,
  findMatches: Rule<Value>['findMatches'],
): Rule<Value> {
  const rule = { id: rules.length, firstTerminals, operandIds, requiresAllOperands, findMatches };
  rules.push(rule);
  for (const terminal of firstTerminals) {
    terminalEntries.get(terminal)?.startedRuleIds.push(rule.id);
  }
  return rule;
}

export function listFirstTerminals(alternatives: Rule<unknown>[]): Terminal[] {
  return [...new Set(alternatives.flatMap((rule) => rule.firstTerminals))];
}

/** Returns the preconditions of a rule whose matches start with one of `alternatives`. */
export function requireOneOf(...alternatives: Rule<unknown>[]): Preconditions {
  return {
    firstTerminals: listFirstTerminals(alternatives),
    operandIds: alternatives.map((rule) => rule.id),
  };
}

/** Returns the rule that matches `terminal`. The chart supplies its matches. */
export function getTerminalRule(terminal: Terminal): Rule<string> {
  const entry = terminalEntries.get(terminal) ?? {
    rule: createRule({ firstTerminals: [terminal], operandIds: [] }, () => []),
    startedRuleIds: [],
  };
  terminalEntries.set(terminal, entry);
  return entry.rule;
}

/** Returns all rules by id. A rule follows its operands. */
export function getRules(): readonly Rule<unknown>[] {
  return rules;
}

export function getTerminalEntries(): ReadonlyMap<Terminal, TerminalEntry> {
  return terminalEntries;
}
