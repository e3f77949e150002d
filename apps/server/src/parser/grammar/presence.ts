import {
  mapRule,
  oneOf,
  matchOptional,
  addPenalty,
  repeatRule,
  matchSequence,
} from '../chart/combinators';
import type { Rule } from '../chart/rule';
import { concatAll, type Constraint } from '../constraint';
import { COSTS } from '../costs';
import { classFeature, countFeature } from './countFeatures';
import { listFeature, qualifiedLetterFeature } from './letterFeatures';
import { classNoun, negation } from './letters';
import { shapeFeature } from './shapeFeatures';

/** These features form a clause without a verb or a preposition. */
const standaloneFeature = oneOf(countFeature, shapeFeature, qualifiedLetterFeature);
const feature = oneOf(standaloneFeature, classFeature, listFeature);

const verb = oneOf('contain', 'have', 'use');
const finalVerb = matchSequence('verbFinalOrder', verb);
const possession = oneOf('with', verb);
const denial = oneOf('not', addPenalty('nor', COSTS.ambiguousLetter));

/** "with q", "of 5 letters", "containing a double letter". */
const present = mapRule(
  oneOf(
    matchSequence(
      possession,
      { feature },
      matchOptional(addPenalty('anywhere', COSTS.punctuation)),
    ),
    matchSequence(matchOptional('of', 'at', 'from'), { feature: standaloneFeature }),
    matchSequence(matchOptional('letter', 'letters'), 'required', { feature }),
  ),
  (match) => match.feature.present,
);

/** "without e", "does not contain a or b", "no vowels or y". */
const absent = mapRule(
  matchSequence(
    oneOf(
      matchSequence(
        matchOptional('letter', 'letters'),
        oneOf('without', 'except'),
        matchOptional('contain', 'use'),
        matchOptional(denial),
      ),
      matchSequence(matchOptional(possession), denial),
      matchSequence(denial, possession, matchOptional(denial)),
    ),
    matchOptional('of'),
    { feature },
    {
      rest: matchOptional(repeatRule(addPenalty(matchSequence('or', { feature }), COSTS.rareForm))),
    },
    matchOptional(addPenalty(oneOf(finalVerb, 'anywhere'), COSTS.punctuation)),
  ),
  (match) => concatAll([match, ...(match.rest ?? [])].map((item) => item.feature.absent)),
);

/** "die ein Q enthalten", "a and b are not in the word", "x somewhere". */
const verbFinal = mapRule(
  matchSequence(
    { feature },
    matchOptional('be'),
    { isNegated: negation },
    oneOf(finalVerb, matchSequence('be', 'use'), 'required', 'anywhere'),
  ),
  (match) => (match.isNegated ? match.feature.absent : match.feature.present),
);

/** "a and b are excluded", "enthält das E nicht". */
const trailingDenial = mapRule(
  oneOf(
    matchSequence({ feature: listFeature }, matchOptional('be'), 'excluded'),
    addPenalty(matchSequence(verb, { feature }, 'not'), COSTS.rareForm),
    matchSequence(matchOptional('letter', 'letters'), 'excluded', { feature: listFeature }),
  ),
  (match) => match.feature.absent,
);

/** "no other vowels". */
const noOtherClassMembers = mapRule(
  matchSequence(matchOptional(possession), oneOf('not', 'without'), 'remainder', {
    letters: classNoun,
  }),
  ({ letters }): Constraint[] => [{ type: 'excludesUnconfirmed', letters }],
);

/** The "only" of "only words with q" restricts nothing further. */
const onlyWords = mapRule(matchSequence('only', 'word'), (): Constraint[] => []);

/** "4 letters or 6 letters". `mergeFilters` unites disjoint lengths. */
const lengthChoice = mapRule(
  matchSequence({ first: present }, 'or', { second: present }),
  ({ first, second }) =>
    [...first, ...second].every(({ type }) => type === 'length') ? [...first, ...second] : null,
);

/** A clause that says what the word has or lacks, at any location. */
export const presenceClause: Rule<Constraint[]> = oneOf(
  present,
  absent,
  addPenalty(verbFinal, COSTS.ambiguousLetter),
  trailingDenial,
  noOtherClassMembers,
  onlyWords,
  lengthChoice,
);
