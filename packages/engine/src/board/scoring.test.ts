import {
  CLASSIC,
  createGrid,
  drawGrid,
  formatWord,
  parseSquare,
  parseWord,
} from '../../test/boards';
import { EMPTY_GRID } from './grid';
import { scorePlay } from './scoring';
import { getWordPlacements } from './wordPlacements';

function scoreNotation(grid, notation) {
  return scorePlay(grid, getWordPlacements(grid, parseWord(notation)), CLASSIC);
}

function createPlacements(...squares) {
  return squares.map((square) => ({ ...parseSquare(square), cell: 'A' }));
}

test('breaks the score down into the main word, the cross-words and the bingo bonus', () => {
  const play = scoreNotation(createGrid('H8 NOTE'), '12E HAMSTER');

  expect(play).toMatchObject({
    words: [
      { word: 'HAMSTER', score: 13 },
      { word: 'NOTES', score: 6 },
    ],
    bingoBonus: 50,
    score: 69,
  });
});

test('applies a premium to new tiles only', () => {
  const play = scoreNotation(createGrid('8H QUIT'), '8H QUITS');

  expect(play.words[0]).toMatchObject({
    wordMultiplier: 1,
    tiles: [
      { cell: 'Q', value: 10, letterMultiplier: 1, isNew: false },
      { cell: 'U' },
      { cell: 'I' },
      { cell: 'T' },
      { cell: 'S', value: 1, letterMultiplier: 2, isNew: true },
    ],
  });
});

test('applies a word premium under a blank', () => {
  expect(scoreNotation(EMPTY_GRID, '8H cAT').score).toBe(4);
});

test('takes the longer word of a single tile as the main word', () => {
  const grid = drawGrid(
    'H8',
    `.C
     .A
     .T
     A.`,
  );

  expect(formatWord(scoreNotation(grid, '11H AS'))).toBe('I8 CATS');
});

test('accepts placements in any order', () => {
  const placements = getWordPlacements(EMPTY_GRID, parseWord('H8 CAT')).reverse();

  expect(formatWord(scorePlay(EMPTY_GRID, placements, CLASSIC))).toBe('H8 CAT');
});

test.each([
  ['no tile', []],
  ['an isolated tile', ['A1']],
  ['a gap', ['G8', 'L8']],
  ['two lines', ['G8', 'G9', 'H9']],
  ['an occupied square', ['J8', 'K8']],
  ['a repeated square', ['K8', 'K8']],
  ['a square outside the board', ['H15', 'H16']],
])('returns null for placements with %s', (_, squares) => {
  expect(scorePlay(createGrid('8H CAT'), createPlacements(...squares), CLASSIC)).toBeNull();
});

describe('hints', () => {
  test('name the bingo, then the premiums, then the cross-words', () => {
    expect(scoreNotation(createGrid('H8 NOTE'), '12H STAMMER').hints).toEqual([
      { code: 'bingo' },
      { code: 'premium', premium: 'doubleWord', count: 1 },
      { code: 'premium', premium: 'doubleLetter', count: 1 },
      { code: 'crossWords', words: ['NOTES'] },
    ]);
  });

  test('count repeated premiums', () => {
    expect(scoreNotation(createGrid('C1 EAT'), '1A OVERTURE').hints).toContainEqual({
      code: 'premium',
      premium: 'tripleWord',
      count: 2,
    });
  });

  test('omit a premium that an earlier play covered', () => {
    expect(scoreNotation(createGrid('8H CAT'), '8H CATS').hints).toEqual([]);
  });
});
