import {
  mapRule,
  oneOf,
  matchOptional,
  addPenalty,
  repeatRule,
  matchSequence,
} from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { concatAll, type Color, type Constraint } from '../constraint';
import { COSTS } from '../costs';
import { letterList, negation } from './letters';
import { locationList, type LocationList } from './locations';
import { placeElsewhere, placeSubject, type Subject } from './placementConstraints';
import { color } from './puzzles';
import { listSubject, sameLetterSubject, subject } from './subjects';

const possession = oneOf('with', 'have', 'contain');
const predicateColor = mapRule(
  matchSequence(matchOptional('be'), { color }),
  (match) => match.color,
);

/** The words before a placement. The value tells whether they assert or deny the letters. */
const introduction = matchOptional(
  mapRule(possession, () => 'present' as const),
  mapRule(
    oneOf(
      'without',
      matchSequence(
        matchOptional(possession),
        oneOf('not', 'nor'),
        matchOptional(possession),
        matchOptional('of'),
      ),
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

const locationThenSubject = matchSequence(
  { introduction },
  { target: locationList },
  matchOptional('be'),
  { isNegated: negation },
  matchOptional('be', 'with', 'at', 'of'),
  { leadingColor: matchOptional(color) },
  { subject },
  { trailingColor: matchOptional(predicateColor) },
);

/** "starts with st", "the second letter is not a vowel". */
const locationFirst = mapRule(locationThenSubject, (match) =>
  placeColored(
    match.subject,
    match.target,
    match.isNegated || match.introduction === 'absent',
    match.leadingColor ?? match.trailingColor,
  ),
);

/** "does not start with a or end with e". */
const negatedPair = mapRule(
  matchSequence({ first: locationThenSubject }, 'or', { second: locationThenSubject }),
  ({ first, second }) =>
    first.isNegated || first.introduction === 'absent'
      ? concatAll([first, second].map((match) => placeSubject(match.subject, match.target, true)))
      : null,
);

/** "ends in g but not ing": the exception extends the affix, so it shares the location. */
const affixWithException = mapRule(
  matchSequence(
    { target: locationList },
    matchOptional('with', 'at'),
    { affix: letterList },
    matchOptional('comma'),
    oneOf('except', matchSequence(matchOptional('but', 'and'), 'not')),
    matchOptional('with', 'at'),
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

const trailingTarget = addPenalty(locationList, ({ isVerb }) => (isVerb ? COSTS.uncommonForm : 0));

const subjectThenLocation = matchSequence(
  { introduction },
  { preposition: matchOptional(matchSequence('verbFinalOrder', 'at')) },
  { leadingColor: matchOptional(color) },
  { subject },
  { middleColor: matchOptional(predicateColor) },
  matchOptional('be'),
  { isNegated: negation },
  matchOptional('be'),
  { target: trailingTarget },
  { trailingColor: matchOptional(addPenalty(predicateColor, COSTS.ambiguousLetter)) },
);

/** Without a preposition, the word before the verb of "animals starting with z" is no prefix. */
const plausibleSubjectThenLocation = addPenalty(subjectThenLocation, (match) => {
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
const subjectFirst = mapRule(plausibleSubjectThenLocation, (match) =>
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
  matchSequence(oneOf('not', 'nor'), matchOptional('nor'), { target: trailingTarget }),
  addPenalty(matchSequence({ target: trailingTarget }, 'not'), COSTS.uncommonForm),
);

/** "with e but not at the end", "r is in the word, not first and not third". */
const presentElsewhere = mapRule(
  matchSequence(
    matchOptional(possession, 'possess'),
    { subject: listSubject },
    matchOptional('contain', 'have', 'required', 'anywhere', 'yellow'),
    {
      exclusions: repeatRule(
        matchSequence(
          matchOptional('comma'),
          matchOptional('but', 'and'),
          { exclusion: excludedTarget },
          matchOptional(matchSequence(matchOptional('with', 'at'), 'pronoun')),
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
const equalLocations = mapRule(
  matchSequence(
    { first: locationList },
    matchOptional('be'),
    { isNegated: negation },
    matchOptional('with', 'at'),
    { subject: sameLetterSubject },
    matchOptional('with'),
    { second: locationList },
    matchOptional('with'),
  ),
  ({ first, second, isNegated, subject: sameLetter }) =>
    placeSubject(
      sameLetter,
      { ...first, locations: [...first.locations, ...second.locations] },
      isNegated,
    ),
);

/** "pre-", "-tion". */
const hyphenatedAffix = mapRule(
  matchSequence(matchOptional('with', 'at'), {
    filter: oneOf(
      mapRule('prefix', (prefix): Constraint => ({ type: 'startsWith', alternatives: [prefix] })),
      mapRule('suffix', (suffix): Constraint => ({ type: 'endsWith', alternatives: [suffix] })),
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
