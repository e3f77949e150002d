import { map, oneOf, optional, penalize, sequence } from '../chart/combinators';
import type { Rule } from '../chart/rule';
import type { Color, Constraint, Mode } from '../constraint';
import { COSTS } from '../costs';
import { letterList, letterNoun } from './letters';

const KEYWORD_MODES = [
  'make',
  'anagram',
  'bingo',
  'reusable',
  'dailyPuzzle',
  'honeycomb',
  'pangram',
] as const satisfies Mode[];

/** The feedback color of a daily puzzle: "green", "a yellow". */
export const color: Rule<Color> = oneOf(
  ...(['green', 'yellow', 'gray'] as const).map((name) =>
    map(sequence(optional('article'), name), () => name),
  ),
);

/** "yellow r", "t and s are gray". */
const feedback = map(
  sequence(optional('with', 'have', 'possess'), {
    clue: oneOf(
      sequence(optional(letterNoun), { color }, optional(letterNoun), optional('be'), {
        list: letterList,
      }),
      sequence({ list: letterList }, optional('be'), optional('all'), { color }),
    ),
  }),
  ({ clue }): Constraint[] => [
    { type: 'feedback', color: clue.color, letters: clue.list.groups.join('') },
  ],
);

/** "the rest is gray" repeats what a guess implies. */
const remainingFeedback = map(
  sequence('remainder', optional(letterNoun), 'gray'),
  (): Constraint[] => [],
);

/** "I guessed crane". */
const guess = map(sequence('guess', { word: 'joinedLetters' }), ({ word }): Constraint[] => [
  { type: 'guess', word },
]);

const modeKeyword = oneOf(
  ...KEYWORD_MODES.map((mode) =>
    map(sequence(optional('with'), optional(letterNoun), mode), (): Constraint[] => [
      { type: 'mode', mode },
    ]),
  ),
);

/** A clause that names a kind of puzzle or reports its feedback. */
export const puzzleClause: Rule<Constraint[]> = oneOf(
  feedback,
  remainingFeedback,
  guess,
  penalize(modeKeyword, COSTS.punctuation),
);
