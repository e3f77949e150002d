import type { Terminal } from '../lattice/reading';
import { addMatch, type Match } from './match';
import { createRule, getTerminalRule, requireOneOf, type Rule } from './rule';
import { createSequenceRule, type Step } from './sequenceRule';

type Operand = Terminal | Rule<unknown>;

/** A part of a `matchSequence` that may be absent. Its value is then `defaultValue`. */
export interface Optional<Value> {
  rule: Rule<Value>;
  defaultValue: Value;
}

type Element = Operand | Optional<unknown>;
type ValueOf<Source> = Source extends Rule<infer Value> | Optional<infer Value> ? Value : string;

/** An argument of `matchSequence`. `{ name: element }` captures the element's value as `name`. */
type Part = Element | Record<string, Element>;
type Captures<Parts> = Parts extends [infer First, ...infer Rest]
  ? (First extends Element ? unknown : { [Name in keyof First]: ValueOf<First[Name]> }) &
      Captures<Rest>
  : unknown;

function toRule<Source extends Operand>(operand: Source): Rule<ValueOf<Source>> {
  const rule = typeof operand === 'string' ? getTerminalRule(operand) : operand;
  return rule as Rule<ValueOf<Source>>;
}

function isElement(part: Part): part is Element {
  return typeof part === 'string' || 'findMatches' in part || 'defaultValue' in part;
}

function toStep(part: Part): Step {
  const [name, element] = isElement(part) ? [null, part] : Object.entries(part)[0];
  return typeof element === 'object' && 'defaultValue' in element
    ? { name, rule: element.rule, isOptional: true, defaultValue: element.defaultValue }
    : { name, rule: toRule(element), isOptional: false, defaultValue: undefined };
}

/** Matches `parts` in order, of which one must not be optional. The value holds the captures. */
export function matchSequence<Parts extends Part[]>(...parts: Parts): Rule<Captures<Parts>> {
  return createSequenceRule(parts.map(toStep)) as Rule<Captures<Parts>>;
}

/** Matches any of `operands`. The earlier one wins a tie. */
export function oneOf<Operands extends Operand[]>(
  ...operands: Operands
): Rule<ValueOf<Operands[number]>> {
  const rules = operands.map((operand) => toRule<Operands[number]>(operand));
  if (rules.length === 1) {
    return rules[0];
  }
  return createRule(requireOneOf(...rules), (chart, start) => {
    const matches: Match<ValueOf<Operands[number]>>[] = [];
    for (const rule of rules) {
      for (const match of chart.matchRule(rule, start)) {
        addMatch(matches, match);
      }
    }
    return matches;
  });
}

export function matchOptional<Operands extends Operand[]>(
  ...operands: Operands
): Optional<ValueOf<Operands[number]> | undefined> {
  return { rule: oneOf(...operands), defaultValue: undefined };
}

/** Is like `matchOptional`, but its value is whether one of `operands` is present. */
export function matchFlag(...operands: Operand[]): Optional<boolean> {
  return { rule: mapRule(oneOf(...operands), () => true), defaultValue: false };
}

/** Converts the value of each match of `operand`. A `null` result rejects the match. */
export function mapRule<Source extends Operand, Value>(
  operand: Source,
  convertValue: (value: ValueOf<Source>) => Value | null,
): Rule<Value> {
  const rule = toRule(operand);
  return createRule(requireOneOf(rule), (chart, start) => {
    const matches: Match<Value>[] = [];
    for (const { end, cost, value } of chart.matchRule(rule, start)) {
      const convertedValue = convertValue(value);
      if (convertedValue !== null) {
        matches.push({ end, cost, value: convertedValue });
      }
    }
    return matches;
  });
}

/** Adds `penalty` to the cost of each match of `operand`. */
export function addPenalty<Source extends Operand>(
  operand: Source,
  penalty: number | ((value: ValueOf<Source>) => number),
): Rule<ValueOf<Source>> {
  const rule = toRule(operand);
  return createRule(requireOneOf(rule), (chart, start) =>
    chart.matchRule(rule, start).map(({ end, cost, value }) => ({
      end,
      cost: cost + (typeof penalty === 'number' ? penalty : penalty(value)),
      value,
    })),
  );
}

/** Matches `rule` one or more times, and combines the values from right to left. */
export function foldRule<Value>(
  rule: Rule<Value>,
  combineValues: (head: Value, tail: Value) => Value,
): Rule<Value> {
  const repetition: Rule<Value> = createRule(requireOneOf(rule), (chart, start) => {
    const matches: Match<Value>[] = [];
    for (const head of chart.matchRule(rule, start)) {
      addMatch(matches, head);
      for (const { end, cost, value } of chart.matchRule(repetition, head.end)) {
        addMatch(matches, { end, cost: head.cost + cost, value: combineValues(head.value, value) });
      }
    }
    return matches;
  });
  return repetition;
}

/** Matches `rule` one or more times. The value lists the values of the matches. */
export function repeatRule<Value>(rule: Rule<Value>): Rule<Value[]> {
  return foldRule(
    mapRule(rule, (value) => [value]),
    (head, tail) => [...head, ...tail],
  );
}
