import { mapRule, oneOf, matchOptional, addPenalty, matchSequence } from '../chart/combinators';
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
    mapRule(matchSequence(matchOptional('article'), name), () => name),
  ),
);

/** "yellow r", "t and s are gray". */
const feedback = mapRule(
  matchSequence(matchOptional('with', 'have', 'possess'), {
    clue: oneOf(
      matchSequence(
        matchOptional(letterNoun),
        { color },
        matchOptional(letterNoun),
        matchOptional('be'),
        {
          list: letterList,
        },
      ),
      matchSequence({ list: letterList }, matchOptional('be'), matchOptional('all'), { color }),
    ),
  }),
  ({ clue }): Constraint[] => [
    { type: 'feedback', color: clue.color, letters: clue.list.groups.join('') },
  ],
);

/** "the rest is gray" repeats what a guess implies. */
const remainingFeedback = mapRule(
  matchSequence('remainder', matchOptional(letterNoun), 'gray'),
  (): Constraint[] => [],
);

/** "I guessed crane". */
const guess = mapRule(
  matchSequence('guess', { word: 'joinedLetters' }),
  ({ word }): Constraint[] => [{ type: 'guess', word }],
);

const modeKeyword = oneOf(
  ...KEYWORD_MODES.map((mode) =>
    mapRule(
      matchSequence(matchOptional('with'), matchOptional(letterNoun), mode),
      (): Constraint[] => [{ type: 'mode', mode }],
    ),
  ),
);

/** A clause that names a kind of puzzle or reports its feedback. */
export const puzzleClause: Rule<Constraint[]> = oneOf(
  feedback,
  remainingFeedback,
  guess,
  addPenalty(modeKeyword, COSTS.punctuation),
);
