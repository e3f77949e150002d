import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { countBlanks } from '../rules/rackInput';
import { MIN_WORD_LENGTH } from '../rules/tiles';
import { createAutomaton, type State } from './automaton';
import { getBoardCriteria } from './boardTiles';
import { combineCriteria, compileFilters, type Criteria } from './criteria';
import { getLengthsFrom, getLengthsUpTo } from './lengthMask';
import type { WordFilter } from './wordFilter';
import { getDigraphTiles, getMaxWordLength, type WordQuery } from './wordQuery';

/**
 * - `excludedLetter`: `letters` are both required, by a filter or the board, and excluded.
 * - `impossibleLength`: no word length suits all the filters and the board tiles.
 * - `rackTooShort`: the filters need a longer word than the tiles can form.
 * - `missingTiles`: the filters need `letters`, which the tiles lack and the blanks cannot cover.
 * - `incompatibleFilters`: any other contradiction, such as two different first letters.
 */
export type ConflictCode =
  'excludedLetter' | 'impossibleLength' | 'rackTooShort' | 'missingTiles' | 'incompatibleFilters';

export interface Conflict {
  code: ConflictCode;
  /** A minimal set of indexes into the query's `filters` that causes the conflict. */
  filterIndexes: number[];
  letters?: string;
}

type ConflictCause = Omit<Conflict, 'filterIndexes'>;
type ConflictCheck = (query: WordQuery, language: LanguageCode) => ConflictCause | null;

/** Bounds the satisfiability search, which runs on every keystroke. */
const MAX_VISITED_STATE_COUNT = 200;

const CONFLICT_CHECKS: ConflictCheck[] = [
  checkExcludedLetters,
  checkLengths,
  checkRackLength,
  checkRackLetters,
  checkSatisfiability,
];

/** Returns a reason why `query` matches no word in any lexicon, or `null` if it finds none. */
export function findConflict(query: WordQuery, language: LanguageCode): Conflict | null {
  const { filters = [] } = query;
  for (const check of CONFLICT_CHECKS) {
    let cause = check(query, language);
    if (cause === null) {
      continue;
    }
    let filterIndexes = filters.map((_, index) => index);
    for (let removedIndex = filters.length - 1; removedIndex >= 0; removedIndex--) {
      const otherIndexes = filterIndexes.filter((index) => index !== removedIndex);
      const otherFilters = otherIndexes.map((index) => filters[index]);
      const remainingCause = check({ ...query, filters: otherFilters }, language);
      if (remainingCause !== null) {
        cause = remainingCause;
        filterIndexes = otherIndexes;
      }
    }
    return { ...cause, filterIndexes };
  }
  return null;
}

/** Returns a text in which each letter occurs as often as `filter` requires it. */
function getRequiredText(filter: WordFilter): string {
  if ('isNegated' in filter && filter.isNegated) {
    return '';
  }
  switch (filter.type) {
    case 'startsWith':
    case 'endsWith':
    case 'substring':
      return filter.alternatives.length === 1 ? filter.alternatives[0] : '';
    case 'contains':
      return filter.letters;
    case 'pattern':
      return filter.pattern;
    case 'letterAt':
      return filter.letters.length === 1 ? filter.letters : '';
    case 'letterCount':
      return filter.letters.length === 1 ? filter.letters.repeat(filter.minCount) : '';
    default:
      return '';
  }
}

function excludesLetter(filter: WordFilter, letter: string): boolean {
  return (
    (filter.type === 'excludes' && filter.letters.includes(letter)) ||
    (filter.type === 'onlyLetters' && !filter.letters.includes(letter))
  );
}

function checkExcludedLetters(
  { filters = [], boardTiles = [] }: WordQuery,
  language: LanguageCode,
): ConflictCause | null {
  const requiredText = filters.map(getRequiredText).concat(boardTiles).join('');
  const letters = LANGUAGES[language].letters
    .filter((letter) => requiredText.includes(letter))
    .filter((letter) => filters.some((filter) => excludesLetter(filter, letter)))
    .join('');
  return letters === '' ? null : { code: 'excludedLetter', letters };
}

function compileQuery(query: WordQuery, language: LanguageCode): Criteria {
  const criteria = combineCriteria([
    compileFilters(query.filters ?? [], language),
    getBoardCriteria(query, language),
    { lengths: getLengthsFrom(MIN_WORD_LENGTH) },
  ]);
  return { ...criteria, lengths: criteria.lengths & criteria.constraint.lengths };
}

function checkLengths(query: WordQuery, language: LanguageCode): ConflictCause | null {
  return compileQuery(query, language).lengths === 0 ? { code: 'impossibleLength' } : null;
}

function checkRackLength(query: WordQuery, language: LanguageCode): ConflictCause | null {
  const rackLengths = getLengthsUpTo(getMaxWordLength(query, language));
  return compileQuery(query, language).lengths & rackLengths ? null : { code: 'rackTooShort' };
}

function checkRackLetters(query: WordQuery, language: LanguageCode): ConflictCause | null {
  const { rack = [], boardTiles = [], filters = [] } = query;
  if (rack.length === 0) {
    return null;
  }
  const availableText = rack.concat(boardTiles).join('');
  const requiredTexts = filters.map(getRequiredText);
  const letters = LANGUAGES[language].letters
    .map((letter) => {
      const requiredCount = Math.max(...requiredTexts.map((text) => countLetter(text, letter)));
      return letter.repeat(Math.max(requiredCount - countLetter(availableText, letter), 0));
    })
    .join('');
  const lettersPerBlank = getDigraphTiles(query, language).length > 0 ? 2 : 1;
  return letters.length > countBlanks(rack) * lettersPerBlank
    ? { code: 'missingTiles', letters }
    : null;
}

function countLetter(text: string, letter: string): number {
  return text.split(letter).length - 1;
}

function checkSatisfiability(query: WordQuery, language: LanguageCode): ConflictCause | null {
  const { letters } = LANGUAGES[language];
  const automaton = createAutomaton(compileQuery(query, language), letters);
  const visitedStates = new Set<State>();

  function mayAccept(state: State): boolean {
    if (state.lengths === 0 || visitedStates.has(state)) {
      return false;
    }
    if (state.isAccepting || visitedStates.size === MAX_VISITED_STATE_COUNT) {
      return true;
    }
    visitedStates.add(state);
    return letters.some((_, symbol) => mayAccept(automaton.addTransition(state, symbol)));
  }

  return mayAccept(automaton.startState) ? null : { code: 'incompatibleFilters' };
}
