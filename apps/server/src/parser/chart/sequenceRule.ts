import { addMatch, type Match } from './match';
import { createRule, listFirstTerminals, type Chart, type Rule } from './rule';

export interface Step {
  /** The name under which the step's value is captured. */
  name: string | null;
  rule: Rule<unknown>;
  isOptional: boolean;
  defaultValue: unknown;
}

/** A linked list, because most prefixes of a sequence never become a match. */
interface Capture {
  name: string;
  value: unknown;
  previous: Capture | null;
}

type Prefix = Match<Capture | null>;
type Captures = Record<string, unknown>;

function extendPrefixes(
  prefixes: Prefix[],
  { name, rule, isOptional }: Step,
  chart: Chart,
): Prefix[] {
  // Most optional steps are absent, and then need no copy of `prefixes`.
  if (isOptional && prefixes.every(({ end }) => chart.matchRule(rule, end).length === 0)) {
    return prefixes;
  }
  const extended: Prefix[] = [];
  for (const prefix of prefixes) {
    for (const { end, cost, value } of chart.matchRule(rule, prefix.end)) {
      const capture = name ? { name, value, previous: prefix.value } : prefix.value;
      addMatch(extended, { end, cost: prefix.cost + cost, value: capture });
    }
    if (isOptional) {
      addMatch(extended, prefix);
    }
  }
  return extended;
}

function collectCaptures({ end, cost, value }: Prefix, defaultValues: Captures): Match<Captures> {
  const captures = { ...defaultValues };
  for (let capture = value; capture; capture = capture.previous) {
    captures[capture.name] = capture.value;
  }
  return { end, cost, value: captures };
}

export function createSequenceRule(steps: Step[]): Rule<Captures> {
  const requiredSteps = steps.filter(({ isOptional }) => !isOptional);
  const firstSteps = steps.slice(0, steps.indexOf(requiredSteps[0]) + 1);
  const defaultValues = Object.fromEntries(
    steps.flatMap(({ name, defaultValue }) => (name ? [[name, defaultValue]] : [])),
  );

  return createRule(
    {
      firstTerminals: listFirstTerminals(firstSteps.map(({ rule }) => rule)),
      operandIds: requiredSteps.map(({ rule }) => rule.id),
      requiresAllOperands: true,
    },
    (chart, start) => {
      let prefixes: Prefix[] = [{ end: start, cost: 0, value: null }];
      for (let index = 0; index < steps.length && prefixes.length > 0; index += 1) {
        prefixes = extendPrefixes(prefixes, steps[index], chart);
      }
      return prefixes.map((prefix) => collectCaptures(prefix, defaultValues));
    },
  );
}
