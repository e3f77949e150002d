import { addMatch, type Match } from './match';
import { createRule, type Chart, type Rule } from './rule';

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

function addCapture(prefix: Prefix, { name }: Step, value: unknown): Capture | null {
  return name ? { name, value, previous: prefix.value } : prefix.value;
}

function extendPrefixes(prefixes: Prefix[], step: Step, chart: Chart): Prefix[] {
  const extended: Prefix[] = [];
  for (const prefix of prefixes) {
    for (const { end, cost, value } of chart.matchRule(step.rule, prefix.end)) {
      addMatch(extended, { end, cost: prefix.cost + cost, value: addCapture(prefix, step, value) });
    }
    if (step.isOptional) {
      const value = addCapture(prefix, step, step.defaultValue);
      addMatch(extended, { end: prefix.end, cost: prefix.cost, value });
    }
  }
  return extended;
}

function collectCaptures({ end, cost, value }: Prefix): Match<Record<string, unknown>> {
  const captures: Record<string, unknown> = {};
  for (let capture = value; capture; capture = capture.previous) {
    captures[capture.name] = capture.value;
  }
  return { end, cost, value: captures };
}

export function createSequenceRule(steps: Step[]): Rule<Record<string, unknown>> {
  const requiredSteps = steps.filter(({ isOptional }) => !isOptional);
  const firstSteps = steps.slice(0, steps.indexOf(requiredSteps[0]) + 1);

  return createRule(
    firstSteps.flatMap(({ rule }) => rule.firstTerminals),
    (chart, start) => {
      if (requiredSteps.some(({ rule }) => !chart.canMatchLater(rule, start))) {
        return [];
      }
      let prefixes: Prefix[] = [{ end: start, cost: 0, value: null }];
      for (let index = 0; index < steps.length && prefixes.length > 0; index += 1) {
        prefixes = extendPrefixes(prefixes, steps[index], chart);
      }
      return prefixes.map(collectCaptures);
    },
  );
}
