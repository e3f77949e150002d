import type { Terminal } from '../lattice/reading';
import { addMatch, type Match } from './chart';
import { createRule, matchRule, NO_MATCHES, type Rule } from './rule';

type Operand = Terminal | Rule<unknown>;
type ValueOf<Source> = Source extends Rule<infer Value> ? Value : string;

/** An operand of `sequence`. `{ name: operand }` captures the operand's value as `name`. */
type Part = Operand | Record<string, Operand>;
type Captures<Parts> = Parts extends [infer First, ...infer Rest]
  ? (First extends Operand ? unknown : { [Name in keyof First]: ValueOf<First[Name]> }) &
      Captures<Rest>
  : unknown;

const terminalRules = new Map<Terminal, Rule<string>>();

function getTerminalRule(terminal: Terminal): Rule<string> {
  const rule =
    terminalRules.get(terminal) ??
    createRule({
      firstTerminals: [terminal],
      isNullable: false,
      findMatches: (chart, start) => chart[start].terminals.get(terminal) ?? NO_MATCHES,
    });
  terminalRules.set(terminal, rule);
  return rule;
}

function toRule<Source extends Operand>(operand: Source): Rule<ValueOf<Source>> {
  return (typeof operand === 'string' ? getTerminalRule(operand) : operand) as Rule<
    ValueOf<Source>
  >;
}

function isOperand(part: Part): part is Operand {
  return typeof part === 'string' || 'findMatches' in part;
}

const emptyRule = createRule({
  firstTerminals: [],
  isNullable: true,
  findMatches: (_, end) => [{ end, cost: 0, value: undefined }],
});

/** Matches any of `operands`. The earlier one wins a tie. */
export function oneOf<Operands extends Operand[]>(
  ...operands: Operands
): Rule<ValueOf<Operands[number]>> {
  const rules = operands.map((operand) => toRule<Operands[number]>(operand));
  return createRule({
    firstTerminals: rules.flatMap((rule) => rule.firstTerminals),
    isNullable: rules.some((rule) => rule.isNullable),
    findMatches(chart, start) {
      const matches: Match<ValueOf<Operands[number]>>[] = [];
      for (const rule of rules) {
        for (const match of matchRule(rule, chart, start)) {
          addMatch(matches, match);
        }
      }
      return matches;
    },
  });
}

/** Matches any of `operands`, or nothing with the value `undefined`. */
export function optional<Operands extends Operand[]>(
  ...operands: Operands
): Rule<ValueOf<Operands[number]> | undefined> {
  return oneOf(...operands, emptyRule);
}

/** Matches `parts` in order. The value holds the captured parts by name. */
export function sequence<Parts extends Part[]>(...parts: Parts): Rule<Captures<Parts>> {
  const steps = parts.map((part) => {
    const [name, operand] = isOperand(part) ? [null, part] : Object.entries(part)[0];
    return { name, rule: toRule(operand) };
  });
  const firstRequiredIndex = steps.findIndex(({ rule }) => !rule.isNullable);
  const isNullable = firstRequiredIndex === -1;
  const firstSteps = isNullable ? steps : steps.slice(0, firstRequiredIndex + 1);

  return createRule({
    firstTerminals: firstSteps.flatMap(({ rule }) => rule.firstTerminals),
    isNullable,
    findMatches(chart, start) {
      let prefixes: Match<object>[] = [{ end: start, cost: 0, value: {} }];
      for (const { name, rule } of steps) {
        const extendedPrefixes: Match<object>[] = [];
        for (const prefix of prefixes) {
          for (const { end, cost, value } of matchRule(rule, chart, prefix.end)) {
            const captures = name ? { ...prefix.value, [name]: value } : prefix.value;
            addMatch(extendedPrefixes, { end, cost: prefix.cost + cost, value: captures });
          }
        }
        if (extendedPrefixes.length === 0) {
          return NO_MATCHES;
        }
        prefixes = extendedPrefixes;
      }
      return prefixes as Match<Captures<Parts>>[];
    },
  });
}

/** Creates a rule from the matches of `rule` that `convertMatch` does not reject with `null`. */
function deriveRule<Source, Value>(
  rule: Rule<Source>,
  convertMatch: (match: Match<Source>) => Match<Value> | null,
): Rule<Value> {
  return createRule({
    firstTerminals: rule.firstTerminals,
    isNullable: rule.isNullable,
    findMatches: (chart, start) =>
      matchRule(rule, chart, start)
        .map(convertMatch)
        .filter((match) => match !== null),
  });
}

/** Converts the value of each match of `operand`. A `null` result rejects the match. */
export function map<Source extends Operand, Value>(
  operand: Source,
  convertValue: (value: ValueOf<Source>) => Value | null,
): Rule<Value> {
  return deriveRule(toRule(operand), ({ end, cost, value }) => {
    const convertedValue = convertValue(value);
    return convertedValue === null ? null : { end, cost, value: convertedValue };
  });
}

/** Adds `penalty` to the cost of each match of `operand`. */
export function penalize<Source extends Operand>(
  operand: Source,
  penalty: number | ((value: ValueOf<Source>) => number),
): Rule<ValueOf<Source>> {
  return deriveRule(toRule(operand), ({ end, cost, value }) => ({
    end,
    cost: cost + (typeof penalty === 'number' ? penalty : penalty(value)),
    value,
  }));
}

/** Matches `operand`, which must consume a token, one or more times. */
export function repeat<Source extends Operand>(operand: Source): Rule<ValueOf<Source>[]> {
  const rule = toRule(operand);
  const repetition: Rule<ValueOf<Source>[]> = createRule({
    firstTerminals: rule.firstTerminals,
    isNullable: false,
    findMatches(chart, start) {
      const matches: Match<ValueOf<Source>[]>[] = [];
      for (const head of matchRule(rule, chart, start)) {
        addMatch(matches, { end: head.end, cost: head.cost, value: [head.value] });
        for (const { end, cost, value } of matchRule(repetition, chart, head.end)) {
          addMatch(matches, { end, cost: head.cost + cost, value: [head.value, ...value] });
        }
      }
      return matches;
    },
  });
  return repetition;
}
