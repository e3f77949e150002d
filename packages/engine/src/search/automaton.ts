import { ALL_SYMBOLS_MASK, WORD_END_BIT } from '../lexicon/lexicon';
import { MAX_WORD_LENGTH, type Tile } from '../rules/tiles';
import type { Constraint, SuffixRequirements } from './constraint';
import type { Criteria } from './criteria';
import { ALL_LENGTHS } from './lengthMask';

/** A constraint with its derivatives cached. */
interface ConstraintNode {
  constraint: Constraint;
  /** By symbol. */
  derivatives: (ConstraintNode | undefined)[];
  /** The derivative for the letters outside `constraint.significantLetters`. */
  defaultDerivative?: ConstraintNode;
  statesByLengths: Map<number, State>;
}

/** What remains of the criteria after a prefix. `lastLetters` has `WORD_END_BIT` if `isAccepting`. */
export interface State extends SuffixRequirements {
  /** Starts at 1. */
  id: number;
  isAccepting: boolean;
  /** `false` if `lengths` is the only suffix requirement. */
  hasLetterRequirements: boolean;
  /** The next state by symbol, or `undefined` until `addTransition` has computed it. */
  transitions: (State | undefined)[];
  constraintNode: ConstraintNode;
  remainingLengths: number;
}

/** A deterministic automaton that is built only as far as a search needs it. */
export interface Automaton {
  startState: State;
  /** Computes, stores and returns `state.transitions[symbol]`. */
  addTransition: (state: State, symbol: number) => State;
}

export function createAutomaton(criteria: Criteria, symbols: readonly Tile[]): Automaton {
  const nodesByKey = new Map<string, ConstraintNode>();
  let stateCount = 0;

  function internConstraint(constraint: Constraint): ConstraintNode {
    let node = nodesByKey.get(constraint.key);
    if (node === undefined) {
      node = { constraint, derivatives: new Array(symbols.length), statesByLengths: new Map() };
      nodesByKey.set(constraint.key, node);
    }
    return node;
  }

  function internState(node: ConstraintNode, remainingLengths: number): State {
    let state = node.statesByLengths.get(remainingLengths);
    if (state === undefined) {
      state = createState(++stateCount, node, remainingLengths);
      node.statesByLengths.set(remainingLengths, state);
    }
    return state;
  }

  function getDerivative(node: ConstraintNode, symbol: number): ConstraintNode {
    const tile = symbols[symbol];
    if (tile.length === 2) {
      return getDerivative(getDerivative(node, symbols.indexOf(tile[0])), symbols.indexOf(tile[1]));
    }
    if (node.constraint.significantLetters & (1 << symbol)) {
      return (node.derivatives[symbol] ??= internConstraint(node.constraint.derive(symbol)));
    }
    return (node.defaultDerivative ??= internConstraint(node.constraint.derive(symbol)));
  }

  function addTransition(state: State, symbol: number): State {
    const nextState = internState(
      getDerivative(state.constraintNode, symbol),
      state.remainingLengths >> symbols[symbol].length,
    );
    state.transitions[symbol] = nextState;
    return nextState;
  }

  // Setting the bits above the maximum length makes the mask converge, so depths share states.
  const hasMaxLength = (criteria.lengths & (1 << MAX_WORD_LENGTH)) !== 0;
  const startLengths = hasMaxLength ? criteria.lengths | ~ALL_LENGTHS : criteria.lengths;
  return {
    startState: internState(internConstraint(criteria.constraint), startLengths),
    addTransition,
  };
}

function createState(id: number, constraintNode: ConstraintNode, remainingLengths: number): State {
  const { constraint, derivatives } = constraintNode;
  const { requiredLetters, alternativeLetters, lastLetters, letterCount } = constraint;
  const isAccepting = constraint.isAccepting && (remainingLengths & 1) !== 0;
  return {
    id,
    isAccepting,
    lengths: constraint.lengths & remainingLengths,
    hasLetterRequirements:
      (requiredLetters | alternativeLetters) !== 0 ||
      lastLetters !== ALL_SYMBOLS_MASK ||
      letterCount !== null,
    transitions: new Array(derivatives.length),
    requiredLetters,
    alternativeLetters,
    lastLetters: isAccepting ? lastLetters | WORD_END_BIT : lastLetters,
    letterCount,
    constraintNode,
    remainingLengths,
  };
}
