import type { WordFilter } from '@word-finder/engine/search';

export const MAX_BLANK_COUNT = 2;

export type Color = 'green' | 'yellow' | 'gray';

/** Letters that are the rack if there are `minRackSize` or more, and otherwise mean `fallback`. */
export interface RackCandidate {
  type: 'rackCandidate';
  tiles: string;
  minRackSize: number;
  fallback: WordFilter[] | null;
}

/** A hint that changes the meaning of other constraints. */
export type Mode =
  'make' | 'anagram' | 'allTiles' | 'bingo' | 'reusable' | 'dailyPuzzle' | 'honeycomb' | 'pangram';

/** A constraint whose filters depend on the rest of the request. */
export type DeferredConstraint =
  | RackCandidate
  | { type: 'blanks'; count: number }
  | { type: 'boardLetters'; letters: string }
  | { type: 'middle'; alternatives: string[]; isNegated: boolean }
  | { type: 'rawPattern'; pattern: string }
  | { type: 'excludesUnconfirmed'; letters: string }
  | { type: 'guess'; word: string }
  | { type: 'feedback'; color: Color; letters: string }
  | { type: 'mode'; mode: Mode };

/** The meaning of a clause is a list of constraints. */
export type Constraint = WordFilter | DeferredConstraint;

export function selectConstraints<Type extends Constraint['type']>(
  constraints: readonly Constraint[],
  type: Type,
): Extract<Constraint, { type: Type }>[] {
  return constraints.filter(
    (constraint): constraint is Extract<Constraint, { type: Type }> => constraint.type === type,
  );
}

export function hasMode(constraints: readonly Constraint[], ...modes: Mode[]): boolean {
  return selectConstraints(constraints, 'mode').some(({ mode }) => modes.includes(mode));
}

/** Returns the properties that negate a filter. A positive filter omits `isNegated`. */
export function getNegation(isNegated: boolean): { isNegated?: true } {
  return isNegated ? { isNegated } : {};
}

export function removeDuplicateLetters(letters: string): string {
  return [...new Set(letters)].join('');
}

export function removeLetters(letters: string, removedLetters: string): string {
  return [...letters].filter((letter) => !removedLetters.includes(letter)).join('');
}

/** Concatenates `lists`, or returns `null` if any of them is `null`. */
export function concatAll<Item>(lists: (Item[] | null)[]): Item[] | null {
  return lists.every((list) => list !== null) ? lists.flat() : null;
}
