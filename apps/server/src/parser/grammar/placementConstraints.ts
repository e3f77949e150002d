import { LANGUAGES, MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import type { WordShape } from '@word-finder/engine/search';
import { concatAll, getNegation, type Constraint } from '../constraint';
import { isDisjunction, type LetterList } from './letters';
import { FIRST_INDEX, LAST_INDEX, type Location, type LocationList } from './locations';

/** What a clause puts at a location. */
export type Subject =
  | { type: 'list'; list: LetterList }
  | { type: 'class'; letters: string; count: number }
  | { type: 'pattern'; pattern: string }
  | { type: 'doubleLetter' }
  | { type: 'sameLetter' };

const BASIC_ALPHABET = LANGUAGES.en.letters.join('');
/** A longer word before a position is prose: "the movie starts at 8". */
const MAX_INNER_SEQUENCE_LENGTH = 3;

/** The shape of a word with the same letter at two indexes. */
const EQUAL_LETTER_SHAPES = new Map<string, WordShape>([
  ['0,-1', 'sameFirstAndLastLetter'],
  ['-1,0', 'sameFirstAndLastLetter'],
  ['0,1', 'startsWithDoubleLetter'],
  ['-2,-1', 'endsWithDoubleLetter'],
]);

function isEdge(location: Location): boolean {
  return location === FIRST_INDEX || location === LAST_INDEX;
}

/** Requires consecutive letters from `letterSets`, starting at `index` or ending the word. */
function placeLetterSets(
  letterSets: string[],
  index: number,
  isNegated: boolean,
): Constraint[] | null {
  const firstIndex = index < 0 ? Math.min(index, -letterSets.length) : index;
  const isInRange =
    firstIndex >= -MAX_WORD_LENGTH && firstIndex + letterSets.length <= MAX_WORD_LENGTH;
  if (!isInRange || (isNegated && letterSets.length > 1)) {
    return null;
  }
  return letterSets.map((letters, offset) => ({
    type: 'letterAt',
    index: firstIndex + offset,
    letters,
    ...getNegation(isNegated),
  }));
}

function placeAlternatives(
  alternatives: string[],
  location: Location,
  isNegated: boolean,
): Constraint[] | null {
  if (location === 'middle') {
    return [{ type: 'middle', alternatives, isNegated }];
  }
  if (isEdge(location)) {
    const type = location === FIRST_INDEX ? 'startsWith' : 'endsWith';
    return [{ type, alternatives, ...getNegation(isNegated) }];
  }
  if (alternatives.every((alternative) => alternative.length === 1)) {
    return placeLetterSets([alternatives.join('')], location, isNegated);
  }
  return alternatives.length === 1 && alternatives[0].length <= MAX_INNER_SEQUENCE_LENGTH
    ? placeLetterSets([...alternatives[0]], location, isNegated)
    : null;
}

/** "ends in i, n, g" spells one suffix, whereas "not in s, d, y" and "x y or z" list three. */
function getAlternatives(list: LetterList, isNegated: boolean): string[] {
  const { groups, connective, hasSequence } = list;
  if (connective === 'or' && !hasSequence && BASIC_ALPHABET.includes(groups.join(''))) {
    return [...groups.join('')];
  }
  const isSpelled =
    connective === 'comma' && !isNegated && groups.every((group) => group.length === 1);
  return isSpelled ? [groups.join('')] : groups;
}

function placeAt(subject: Subject, location: Location, isNegated: boolean): Constraint[] | null {
  switch (subject.type) {
    case 'list':
      return placeAlternatives(getAlternatives(subject.list, isNegated), location, isNegated);
    case 'class':
      if (location === 'middle') {
        return subject.count === 1
          ? placeAlternatives([...subject.letters], location, isNegated)
          : null;
      }
      return placeLetterSets(Array(subject.count).fill(subject.letters), location, isNegated);
    case 'pattern': {
      const pattern = location === FIRST_INDEX ? `${subject.pattern}*` : `*${subject.pattern}`;
      return isEdge(location) && !isNegated ? [{ type: 'pattern', pattern }] : null;
    }
    case 'doubleLetter': {
      const shape = location === FIRST_INDEX ? 'startsWithDoubleLetter' : 'endsWithDoubleLetter';
      return isEdge(location) ? [{ type: 'shape', shape, ...getNegation(isNegated) }] : null;
    }
    case 'sameLetter':
      return null;
  }
}

/** Assigns one of `letters` to each location: "the second and third letters are r and a". */
function distributeLetters(
  letters: string,
  locations: Location[],
  isNegated: boolean,
): Constraint[] | null {
  if (locations.every((location, offset) => location === offset)) {
    return placeAlternatives([letters], FIRST_INDEX, isNegated);
  }
  if (locations.every((location, offset) => location === offset - letters.length)) {
    return placeAlternatives([letters], LAST_INDEX, isNegated);
  }
  return concatAll(
    locations.map((location, index) => placeAlternatives([letters[index]], location, isNegated)),
  );
}

/** Returns the constraints that put `subject` at `target`, or `null` if no filters express it. */
export function placeSubject(
  subject: Subject,
  target: LocationList,
  isNegated: boolean,
): Constraint[] | null {
  const { locations } = target;
  if (target.isDisjunction && !isNegated) {
    return null;
  }
  if (subject.type === 'sameLetter') {
    const shape = EQUAL_LETTER_SHAPES.get(locations.join());
    return shape ? [{ type: 'shape', shape, ...getNegation(isNegated) }] : null;
  }
  if (subject.type === 'list') {
    const { list } = subject;
    const letters = list.groups.join('');
    if (list.connective === 'nor' && !isNegated) {
      return null;
    }
    const isDistributive =
      locations.length > 1 &&
      !target.isVerb &&
      !(list.hasSequence && locations.every(isEdge)) &&
      !target.isDisjunction &&
      !isDisjunction(list);
    if (isDistributive && letters.length === locations.length) {
      return distributeLetters(letters, locations, isNegated);
    }
  }
  return concatAll(locations.map((location) => placeAt(subject, location, isNegated)));
}

/** Returns the constraints for letters that are in the word, but not at `target`. */
export function placeElsewhere(subject: Subject, target: LocationList): Constraint[] | null {
  if (subject.type !== 'list' || isDisjunction(subject.list)) {
    return null;
  }
  const { groups, hasSequence } = subject.list;
  const presence: Constraint[] = hasSequence
    ? groups.map((group) => ({ type: 'substring', alternatives: [group] }))
    : [{ type: 'contains', letters: groups.join('') }];
  return concatAll([presence, placeSubject(subject, target, true)]);
}
