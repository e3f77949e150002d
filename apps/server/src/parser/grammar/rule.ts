import { COSTS } from '../costs';
import type { Terminal } from '../lattice/reading';
import type { Chart, Column, Match } from './chart';

interface RuleDefinition<Value> {
  /** The FIRST set: the terminals with which a match can start. */
  firstTerminals: Terminal[];
  /** Whether the rule can match no token. */
  isNullable: boolean;
  /** Returns the cheapest match from `start` for each possible end. */
  findMatches: (chart: Chart, start: number) => readonly Match<Value>[];
}

export interface Rule<Value> extends RuleDefinition<Value> {
  id: number;
}

export const NO_MATCHES: readonly never[] = [];

/** A rule keeps this many matches for each start, which makes parsing linear. */
const BEAM_WIDTH = 6;

let ruleCount = 0;
const ruleIdsByFirstTerminal = new Map<Terminal, number[]>();

export function createRule<Value>(definition: RuleDefinition<Value>): Rule<Value> {
  const { isNullable, findMatches } = definition;
  const id = ruleCount++;
  const firstTerminals = [...new Set(definition.firstTerminals)];
  for (const terminal of firstTerminals) {
    const ruleIds = ruleIdsByFirstTerminal.get(terminal) ?? [];
    ruleIds.push(id);
    ruleIdsByFirstTerminal.set(terminal, ruleIds);
  }
  return { id, firstTerminals, isNullable, findMatches };
}

function findViableRules({ terminals }: Column): Uint8Array {
  const viableRules = new Uint8Array(ruleCount);
  for (const terminal of terminals.keys()) {
    for (const ruleId of ruleIdsByFirstTerminal.get(terminal) ?? []) {
      viableRules[ruleId] = 1;
    }
  }
  return viableRules;
}

/** Orders matches by cost, charging the shorter one for the tokens that it leaves. */
function compareMatches(first: Match<unknown>, second: Match<unknown>): number {
  return first.cost - second.cost + (second.end - first.end) * COSTS.filler;
}

/** Returns the best matches of `rule` from the token index `start`. */
export function matchRule<Value>(
  rule: Rule<Value>,
  chart: Chart,
  start: number,
): readonly Match<Value>[] {
  const column = chart[start];
  column.viableRules ??= findViableRules(column);
  if (!rule.isNullable && !column.viableRules[rule.id]) {
    return NO_MATCHES;
  }

  let matches = column.matches.get(rule.id) as readonly Match<Value>[] | undefined;
  if (!matches) {
    matches = rule.findMatches(chart, start);
    if (matches.length > BEAM_WIDTH) {
      matches = matches.toSorted(compareMatches).slice(0, BEAM_WIDTH);
    }
    column.matches.set(rule.id, matches);
  }
  return matches;
}
