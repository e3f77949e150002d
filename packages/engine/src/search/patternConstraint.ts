import { ALL_SYMBOLS_MASK } from '../lexicon/lexicon';
import { getLetterMask, hasOneLetter } from '../lexicon/symbols';
import type { LanguageCode } from '../rules/languages';
import { MAX_WORD_LENGTH } from '../rules/tiles';
import { ACCEPT_ALL, createConstraint, REJECT_ALL, type Constraint } from './constraint';
import { getLengthsFrom } from './lengthMask';

/** The mask of the letters that one position accepts, or `*` for zero or more of any letter. */
export type PatternToken = number | '*';

/** A pattern as a nondeterministic automaton. In state `n`, the first `n` slots are matched. */
interface Pattern {
  key: string;
  /** The tokens other than `*`. */
  slots: number[];
  /** One bit for each state that a `*` allows to repeat. */
  loopStates: number;
  constraintsByStates: Map<number, Constraint>;
}

export function tokenizePattern(pattern: string, language: LanguageCode): PatternToken[] {
  return pattern.split('').map((character) => {
    if (character === '*') {
      return character;
    }
    return character === '?' ? ALL_SYMBOLS_MASK : getLetterMask(character, language);
  });
}

export function requirePattern(tokens: readonly PatternToken[]): Constraint {
  const pattern: Pattern = {
    key: `[${tokens.join()}]`,
    slots: [],
    loopStates: 0,
    constraintsByStates: new Map(),
  };
  for (const token of tokens) {
    if (token === '*') {
      pattern.loopStates |= 1 << pattern.slots.length;
    } else {
      pattern.slots.push(token);
    }
  }
  if (pattern.slots.length > MAX_WORD_LENGTH || pattern.slots.includes(0)) {
    return REJECT_ALL;
  }
  return getStateSetConstraint(pattern, 1);
}

/** `states` has one bit for each active state. */
function getStateSetConstraint(pattern: Pattern, states: number): Constraint {
  let constraint = pattern.constraintsByStates.get(states);
  if (constraint === undefined) {
    constraint = createStateSetConstraint(pattern, states);
    pattern.constraintsByStates.set(states, constraint);
  }
  return constraint;
}

function createStateSetConstraint(pattern: Pattern, states: number): Constraint {
  const { slots, loopStates } = pattern;
  const finalState = 1 << slots.length;
  if (states === 0) {
    return REJECT_ALL;
  }
  if (states & loopStates & finalState) {
    return ACCEPT_ALL;
  }

  let lengths = states & finalState ? 1 : 0;
  let significantLetters = 0;
  let requiredLetters = 0;
  slots.forEach((slot, state) => {
    if (states & (1 << state)) {
      const slotCount = slots.length - state;
      lengths |= loopStates >> state ? getLengthsFrom(slotCount) : 1 << slotCount;
      significantLetters |= slot === ALL_SYMBOLS_MASK ? 0 : slot;
    }
    const isAheadOfAllStates = states < 2 << state;
    requiredLetters |= isAheadOfAllStates && hasOneLetter(slot) ? slot : 0;
  });

  return createConstraint({
    key: pattern.key + states,
    isAccepting: (states & finalState) !== 0,
    significantLetters,
    derive: (symbol) => getStateSetConstraint(pattern, advanceStates(pattern, states, symbol)),
    lengths,
    requiredLetters,
    lastLetters: loopStates & finalState ? ALL_SYMBOLS_MASK : slots[slots.length - 1],
  });
}

function advanceStates({ slots, loopStates }: Pattern, states: number, symbol: number): number {
  let nextStates = states & loopStates;
  for (let state = 0; state < slots.length; state++) {
    if (states & (1 << state) && slots[state] & (1 << symbol)) {
      const nextState = 2 << state;
      // A loop state accepts every suffix that an earlier state accepts, so it replaces them.
      nextStates = nextState & loopStates ? nextState : nextStates | nextState;
    }
  }
  return nextStates;
}
