import { WORD_END_BIT } from '../lexicon/lexicon';
import type { Tile } from '../rules/tiles';
import type { Constraint, SuffixRequirements } from './constraint';

/** In `lastLetters`, an accepting state also has `WORD_END_BIT`. */
export interface State extends SuffixRequirements {
  id: number;
  isAccepting: boolean;
  constraint: Constraint;
  /** The next state by symbol, or `undefined` until `addTransition` has computed it. */
  transitions: (State | undefined)[];
}

/** The deterministic automaton of a constraint, built only as far as a search needs it. */
export interface Automaton {
  startState: State;
  /** Computes, stores and returns `state.transitions[symbol]`. */
  addTransition: (state: State, symbol: number) => State;
}

export function createAutomaton(startConstraint: Constraint, symbols: readonly Tile[]): Automaton {
  const statesByKey = new Map<string, State>();
  const otherLettersIndex = symbols.length;

  function internState(constraint: Constraint): State {
    const existingState = statesByKey.get(constraint.key);
    if (existingState !== undefined) {
      return existingState;
    }
    const state: State = {
      id: statesByKey.size,
      isAccepting: constraint.isAccepting,
      lengths: constraint.lengths,
      requiredLetters: constraint.requiredLetters,
      alternativeLetters: constraint.alternativeLetters,
      lastLetters: constraint.lastLetters | (constraint.isAccepting ? WORD_END_BIT : 0),
      constraint,
      transitions: new Array<State | undefined>(symbols.length + 1),
    };
    statesByKey.set(constraint.key, state);
    return state;
  }

  function computeNextState({ constraint, transitions }: State, symbol: number): State {
    const tile = symbols[symbol];
    if (tile.length === 2) {
      return internState(
        constraint.derive(symbols.indexOf(tile[0])).derive(symbols.indexOf(tile[1])),
      );
    }
    if (constraint.significantLetters & (1 << symbol)) {
      return internState(constraint.derive(symbol));
    }
    transitions[otherLettersIndex] ??= internState(constraint.derive(symbol));
    return transitions[otherLettersIndex];
  }

  function addTransition(state: State, symbol: number): State {
    const nextState = computeNextState(state, symbol);
    state.transitions[symbol] = nextState;
    return nextState;
  }

  return { startState: internState(startConstraint), addTransition };
}
