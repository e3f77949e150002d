import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import type { WordFilter } from '@word-finder/engine/search';
import {
  getNegation,
  removeLetters,
  selectConstraints,
  type Color,
  type Constraint,
} from '../constraint';

/** Returns the filters for `letters` shown in `color`. A single guess supplies their indexes. */
export function resolveFeedback(
  color: Color,
  letters: string,
  constraints: Constraint[],
): WordFilter[] {
  if (color === 'gray') {
    return [{ type: 'excludes', letters }];
  }
  const guesses = selectConstraints(constraints, 'guess');
  const word = guesses.length === 1 ? guesses[0].word.slice(0, MAX_WORD_LENGTH) : '';

  return [...letters].flatMap((letter): WordFilter[] => {
    const presence: WordFilter = { type: 'contains', letters: letter };
    const index = word.indexOf(letter);
    if (index === -1 || index !== word.lastIndexOf(letter)) {
      return [presence];
    }
    const isYellow = color === 'yellow';
    const placement: WordFilter = {
      type: 'letterAt',
      index,
      letters: letter,
      ...getNegation(isYellow),
    };
    return isYellow ? [presence, placement] : [placement];
  });
}

function getConfirmedLetters(constraint: Constraint): string {
  if ('isNegated' in constraint && constraint.isNegated) {
    return '';
  }
  switch (constraint.type) {
    case 'feedback':
      return constraint.color === 'gray' ? '' : constraint.letters;
    case 'contains':
    case 'letterAt':
      return constraint.letters;
    case 'rackCandidate':
      return constraint.tiles;
    case 'rawPattern':
      return constraint.pattern;
    default:
      return 'alternatives' in constraint ? constraint.alternatives.join('') : '';
  }
}

/** Excludes the `candidates` that no clause says are in the word. */
export function excludeUnconfirmed(candidates: string, constraints: Constraint[]): WordFilter[] {
  const letters = removeLetters(candidates, constraints.map(getConfirmedLetters).join(''));
  return letters ? [{ type: 'excludes', letters }] : [];
}

/** Returns the filters that a guessed `word` implies, or `null` if its feedback is not given. */
export function resolveGuess(word: string, constraints: Constraint[]): WordFilter[] | null {
  const hasFeedback = constraints.some((constraint) => getConfirmedLetters(constraint) !== '');
  return hasFeedback && word.length <= MAX_WORD_LENGTH
    ? [{ type: 'length', lengths: [word.length] }, ...excludeUnconfirmed(word, constraints)]
    : null;
}
