import { map, oneOf, optional, penalize, repeat, sequence } from '../chart/combinators';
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
const finalVerb = sequence('verbFinalOrder', verb);
const possession = oneOf('with', verb);
const denial = oneOf('not', penalize('nor', COSTS.ambiguousLetter));

/** "with q", "of 5 letters", "containing a double letter". */
const present = map(
  oneOf(
    sequence(possession, { feature }, optional(penalize('anywhere', COSTS.punctuation))),
    sequence(optional('of', 'at', 'from'), { feature: standaloneFeature }),
    sequence(optional('letter', 'letters'), 'required', { feature }),
  ),
  (match) => match.feature.present,
);

/** "without e", "does not contain a or b", "no vowels or y". */
const absent = map(
  sequence(
    oneOf(
      sequence(
        optional('letter', 'letters'),
        oneOf('without', 'except'),
        optional('contain', 'use'),
        optional(denial),
      ),
      sequence(optional(possession), denial),
      sequence(denial, possession, optional(denial)),
    ),
    optional('of'),
    { feature },
    { rest: optional(repeat(penalize(sequence('or', { feature }), COSTS.rareForm))) },
    optional(penalize(oneOf(finalVerb, 'anywhere'), COSTS.punctuation)),
  ),
  (match) => concatAll([match, ...(match.rest ?? [])].map((item) => item.feature.absent)),
);

/** "die ein Q enthalten", "a and b are not in the word", "x somewhere". */
const verbFinal = map(
  sequence(
    { feature },
    optional('be'),
    { isNegated: negation },
    oneOf(finalVerb, sequence('be', 'use'), 'required', 'anywhere'),
  ),
  (match) => (match.isNegated ? match.feature.absent : match.feature.present),
);

/** "a and b are excluded", "enthält das E nicht". */
const trailingDenial = map(
  oneOf(
    sequence({ feature: listFeature }, optional('be'), 'excluded'),
    penalize(sequence(verb, { feature }, 'not'), COSTS.rareForm),
    sequence(optional('letter', 'letters'), 'excluded', { feature: listFeature }),
  ),
  (match) => match.feature.absent,
);

/** "no other vowels". */
const noOtherClassMembers = map(
  sequence(optional(possession), oneOf('not', 'without'), 'remainder', { letters: classNoun }),
  ({ letters }): Constraint[] => [{ type: 'excludesUnconfirmed', letters }],
);

/** The "only" of "only words with q" restricts nothing further. */
const onlyWords = map(sequence('only', 'word'), (): Constraint[] => []);

/** "4 letters or 6 letters". `mergeFilters` unites disjoint lengths. */
const lengthChoice = map(
  sequence({ first: present }, 'or', { second: present }),
  ({ first, second }) =>
    [...first, ...second].every(({ type }) => type === 'length') ? [...first, ...second] : null,
);

/** A clause that says what the word has or lacks, at any location. */
export const presenceClause: Rule<Constraint[]> = oneOf(
  present,
  absent,
  penalize(verbFinal, COSTS.ambiguousLetter),
  trailingDenial,
  noOtherClassMembers,
  onlyWords,
  lengthChoice,
);
