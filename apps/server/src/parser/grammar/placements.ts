import { map, oneOf, optional, penalize, repeat, sequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { concatAll, type Color, type Constraint } from '../constraint';
import { COSTS } from '../costs';
import { letterList, negation } from './letters';
import { locationList, type LocationList } from './locations';
import { placeElsewhere, placeSubject, type Subject } from './placementConstraints';
import { color } from './puzzles';
import { listSubject, sameLetterSubject, subject } from './subjects';

const possession = oneOf('with', 'have', 'contain');
const predicateColor = map(sequence(optional('be'), { color }), (match) => match.color);

/** The words before a placement. The value tells whether they assert or deny the letters. */
const introduction = optional(
  map(possession, () => 'present' as const),
  map(
    oneOf(
      'without',
      sequence(optional(possession), oneOf('not', 'nor'), optional(possession), optional('of')),
    ),
    () => 'absent' as const,
  ),
);

function placeColored(
  placedSubject: Subject,
  target: LocationList,
  isNegated: boolean,
  feedbackColor: Color | undefined,
): Constraint[] | null {
  if (feedbackColor === 'gray') {
    return null;
  }
  return feedbackColor === 'yellow'
    ? placeElsewhere(placedSubject, target)
    : placeSubject(placedSubject, target, isNegated);
}

const locationThenSubject = sequence(
  { introduction },
  { target: locationList },
  optional('be'),
  { isNegated: negation },
  optional('be', 'with', 'at', 'of'),
  { leadingColor: optional(color) },
  { subject },
  { trailingColor: optional(predicateColor) },
);

/** "starts with st", "the second letter is not a vowel". */
const locationFirst = map(locationThenSubject, (match) =>
  placeColored(
    match.subject,
    match.target,
    match.isNegated || match.introduction === 'absent',
    match.leadingColor ?? match.trailingColor,
  ),
);

/** "does not start with a or end with e". */
const negatedPair = map(
  sequence({ first: locationThenSubject }, 'or', { second: locationThenSubject }),
  ({ first, second }) =>
    first.isNegated || first.introduction === 'absent'
      ? concatAll([first, second].map((match) => placeSubject(match.subject, match.target, true)))
      : null,
);

/** "ends in g but not ing": the exception extends the affix, so it shares the location. */
const affixWithException = map(
  sequence(
    { target: locationList },
    optional('with', 'at'),
    { affix: letterList },
    optional('comma'),
    oneOf('except', sequence(optional('but', 'and'), 'not')),
    optional('with', 'at'),
    { exception: letterList },
  ),
  ({ target, affix, exception }) =>
    exception.groups.every((group) => group.length > 1 && group.includes(affix.groups.join('')))
      ? concatAll([
          placeSubject({ type: 'list', list: affix }, target, false),
          placeSubject({ type: 'list', list: exception }, target, true),
        ])
      : null,
);

const trailingTarget = penalize(locationList, ({ isVerb }) => (isVerb ? COSTS.uncommonForm : 0));

const subjectThenLocation = sequence(
  { introduction },
  { preposition: optional(sequence('verbFinalOrder', 'at')) },
  { leadingColor: optional(color) },
  { subject },
  { middleColor: optional(predicateColor) },
  optional('be'),
  { isNegated: negation },
  optional('be'),
  { target: trailingTarget },
  { trailingColor: optional(penalize(predicateColor, COSTS.ambiguousLetter)) },
);

/** Without a preposition, the word before the verb of "animals starting with z" is no prefix. */
const plausibleSubjectThenLocation = penalize(subjectThenLocation, (match) => {
  const isBareSequence =
    !match.introduction &&
    !match.preposition &&
    match.subject.type === 'list' &&
    match.subject.list.hasSequence;
  if (!isBareSequence) {
    return 0;
  }
  return match.target.isVerb ? COSTS.sequenceInProse : COSTS.rareForm;
});

/** "with a in the middle", "die nicht mit S anfangen", "yellow r in position 3". */
const subjectFirst = map(plausibleSubjectThenLocation, (match) =>
  match.isNegated && match.introduction === 'present' && !match.target.isVerb
    ? placeElsewhere(match.subject, match.target)
    : placeColored(
        match.subject,
        match.target,
        match.isNegated || match.introduction === 'absent',
        match.leadingColor ?? match.middleColor ?? match.trailingColor,
      ),
);

const excludedTarget = oneOf(
  sequence(oneOf('not', 'nor'), optional('nor'), { target: trailingTarget }),
  penalize(sequence({ target: trailingTarget }, 'not'), COSTS.uncommonForm),
);

/** "with e but not at the end", "r is in the word, not first and not third". */
const presentElsewhere = map(
  sequence(
    optional(possession, 'possess'),
    { subject: listSubject },
    optional('contain', 'have', 'required', 'anywhere', 'yellow'),
    {
      exclusions: repeat(
        sequence(
          optional('comma'),
          optional('but', 'and'),
          { exclusion: excludedTarget },
          optional(sequence(optional('with', 'at'), 'pronoun')),
        ),
      ),
    },
  ),
  (match) =>
    concatAll(
      match.exclusions.map(({ exclusion }) => placeElsewhere(match.subject, exclusion.target)),
    ),
);

/** "the first letter is the same as the last". */
const equalLocations = map(
  sequence(
    { first: locationList },
    optional('be'),
    { isNegated: negation },
    optional('with', 'at'),
    { subject: sameLetterSubject },
    optional('with'),
    { second: locationList },
    optional('with'),
  ),
  ({ first, second, isNegated, subject: sameLetter }) =>
    placeSubject(
      sameLetter,
      { ...first, locations: [...first.locations, ...second.locations] },
      isNegated,
    ),
);

/** "pre-", "-tion". */
const hyphenatedAffix = map(
  sequence(optional('with', 'at'), {
    filter: oneOf(
      map('prefix', (prefix): Constraint => ({ type: 'startsWith', alternatives: [prefix] })),
      map('suffix', (suffix): Constraint => ({ type: 'endsWith', alternatives: [suffix] })),
    ),
  }),
  ({ filter }) => [filter],
);

/** A clause that says what is, or is not, at some location of the word. */
export const placementClause: Rule<Constraint[]> = oneOf(
  affixWithException,
  locationFirst,
  negatedPair,
  subjectFirst,
  presentElsewhere,
  equalLocations,
  hyphenatedAffix,
);
