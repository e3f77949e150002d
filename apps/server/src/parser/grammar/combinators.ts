import { COSTS } from '../costs';
import { getFillerCost, type Lattice } from '../lattice/lattice';
import type { Reading, Terminal } from '../lattice/reading';

/** A parse of the tokens from a start index up to the exclusive index `end`. */
export interface Match<Value> {
  end: number;
  cost: number;
  value: Value;
}

/** The state of one parse. */
export interface Chart {
  /** For each token index, the readings that start there or after some filler. */
  terminals: Map<Terminal, Match<string>[]>[];
  /** Memoized matches, by rule id and then by token index. */
  matches: Match<unknown>[][][];
}

/** Returns the cheapest match from `start` for each possible end. */
export type Rule<Value> = (chart: Chart, start: number) => readonly Match<Value>[];

type Operand = Terminal | Rule<unknown>;
type ValueOf<Source> = Source extends Rule<infer Value> ? Value : string;

/** An operand of `sequence`. `{ name: operand }` captures the operand's value as `name`. */
type Part = Operand | Record<string, Operand>;
type Captures<Parts> = Parts extends [infer First, ...infer Rest]
  ? (First extends Operand ? unknown : { [Name in keyof First]: ValueOf<First[Name]> }) &
      Captures<Rest>
  : unknown;

const NO_MATCHES: never[] = [];
const MAX_SKIP_COST = 12;
/** A rule keeps this many matches for each start, which makes parsing linear. */
const BEAM_WIDTH = 6;

let ruleCount = 0;

function addMatch<Value>(matches: Match<Value>[], match: Match<Value>): void {
  const index = matches.findIndex(({ end }) => end === match.end);
  if (index === -1) {
    matches.push(match);
  } else if (match.cost < matches[index].cost) {
    matches[index] = match;
  }
}

/** Orders matches by cost, charging the shorter one for the tokens that it leaves. */
function compareMatches(first: Match<unknown>, second: Match<unknown>): number {
  return first.cost - second.cost + (second.end - first.end) * COSTS.filler;
}

function getSkipCost(lattice: Lattice, start: number, reading: Reading): number | null {
  return reading.type === 'comma' || reading.type === 'sentenceEnd'
    ? COSTS.punctuationInClause
    : getFillerCost(lattice, start, reading);
}

export function createChart(lattice: Lattice): Chart {
  // For each token index, the indexes that skipping filler reaches.
  const skips: Match<null>[][] = [];
  for (let start = lattice.length - 1; start >= 0; start -= 1) {
    skips[start] = [{ end: start, cost: 0, value: null }];
    for (const reading of lattice[start]) {
      const skipCost = getSkipCost(lattice, start, reading) ?? Infinity;
      for (const { end, cost } of skips[reading.end] ?? NO_MATCHES) {
        if (skipCost + cost <= MAX_SKIP_COST) {
          addMatch(skips[start], { end, cost: skipCost + cost, value: null });
        }
      }
    }
  }

  const terminals = skips.map((reachable) => {
    const matchesByType = new Map<Terminal, Match<string>[]>();
    for (const skip of reachable) {
      for (const { type, end, cost, value } of lattice[skip.end]) {
        const matches = matchesByType.get(type) ?? [];
        addMatch(matches, { end, cost: skip.cost + cost, value });
        matchesByType.set(type, matches);
      }
    }
    return matchesByType;
  });
  return { terminals, matches: [] };
}

function toRule<Source extends Operand>(operand: Source): Rule<ValueOf<Source>> {
  const rule: Rule<unknown> =
    typeof operand === 'string'
      ? (chart, start) => chart.terminals[start]?.get(operand) ?? NO_MATCHES
      : operand;
  return rule as Rule<ValueOf<Source>>;
}

/** Creates a memoized rule from `collectMatches`, which adds to `matches` with `addMatch`. */
function createRule<Value>(
  collectMatches: (chart: Chart, start: number, matches: Match<Value>[]) => void,
): Rule<Value> {
  const ruleId = ruleCount++;
  return (chart, start) => {
    const matchesByStart = (chart.matches[ruleId] ??= []) as Match<Value>[][];
    if (!matchesByStart[start]) {
      const matches: Match<Value>[] = [];
      collectMatches(chart, start, matches);
      if (matches.length > BEAM_WIDTH) {
        matches.sort(compareMatches).splice(BEAM_WIDTH);
      }
      matchesByStart[start] = matches;
    }
    return matchesByStart[start];
  };
}

/** Matches any of `operands`. The earlier one wins a tie. */
export function oneOf<Operands extends Operand[]>(
  ...operands: Operands
): Rule<ValueOf<Operands[number]>> {
  const rules = operands.map((operand) => toRule<Operands[number]>(operand));
  return createRule((chart, start, matches) => {
    for (const rule of rules) {
      for (const match of rule(chart, start)) {
        addMatch(matches, match);
      }
    }
  });
}

/** Matches any of `operands`, or nothing with the value `undefined`. */
export function optional<Operands extends Operand[]>(
  ...operands: Operands
): Rule<ValueOf<Operands[number]> | undefined> {
  const matchNothing: Rule<undefined> = (_, end) => [{ end, cost: 0, value: undefined }];
  return oneOf(...operands, matchNothing);
}

/** Matches `parts` in order. The value holds the captured parts by name. */
export function sequence<Parts extends Part[]>(...parts: Parts): Rule<Captures<Parts>> {
  const steps = parts.map((part) => {
    const [name, operand] = typeof part === 'object' ? Object.entries(part)[0] : [null, part];
    return { name, rule: toRule(operand) };
  });
  return createRule((chart, start, matches) => {
    let prefixes: Match<object>[] = [{ end: start, cost: 0, value: {} }];
    for (const { name, rule } of steps) {
      const extendedPrefixes: Match<object>[] = [];
      for (const prefix of prefixes) {
        for (const { end, cost, value } of rule(chart, prefix.end)) {
          const captures = name ? { ...prefix.value, [name]: value } : prefix.value;
          addMatch(extendedPrefixes, { end, cost: prefix.cost + cost, value: captures });
        }
      }
      if (extendedPrefixes.length === 0) {
        return;
      }
      prefixes = extendedPrefixes;
    }
    matches.push(...(prefixes as Match<Captures<Parts>>[]));
  });
}

/** Converts the value of each match of `operand`. A `null` result rejects the match. */
export function map<Source extends Operand, Value>(
  operand: Source,
  convertValue: (value: ValueOf<Source>) => Value | null,
): Rule<Value> {
  const rule = toRule(operand);
  return createRule((chart, start, matches) => {
    for (const { end, cost, value } of rule(chart, start)) {
      const convertedValue = convertValue(value);
      if (convertedValue !== null) {
        matches.push({ end, cost, value: convertedValue });
      }
    }
  });
}

/** Adds `penalty` to the cost of each match of `operand`. */
export function penalize<Source extends Operand>(
  operand: Source,
  penalty: number | ((value: ValueOf<Source>) => number),
): Rule<ValueOf<Source>> {
  const rule = toRule(operand);
  return createRule((chart, start, matches) => {
    for (const { end, cost, value } of rule(chart, start)) {
      const extraCost = typeof penalty === 'number' ? penalty : penalty(value);
      matches.push({ end, cost: cost + extraCost, value });
    }
  });
}

/** Matches `operand`, which must consume a token, one or more times. */
export function repeat<Source extends Operand>(operand: Source): Rule<ValueOf<Source>[]> {
  const rule = toRule(operand);
  const repetition: Rule<ValueOf<Source>[]> = createRule((chart, start, matches) => {
    for (const head of rule(chart, start)) {
      addMatch(matches, { end: head.end, cost: head.cost, value: [head.value] });
      for (const { end, cost, value } of repetition(chart, head.end)) {
        addMatch(matches, { end, cost: head.cost + cost, value: [head.value, ...value] });
      }
    }
  });
  return repetition;
}
