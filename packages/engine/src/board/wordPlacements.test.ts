import { createGrid, parseSquare, parseWord } from '../../test/boards';
import { getWordPlacements } from './wordPlacements';

test.each(['CAT', 'CaT', 'C?T'])('omits the letters that %s already has on the board', (word) => {
  expect(getWordPlacements(createGrid(`8H ${word}`), parseWord('8H CATS'))).toEqual([
    { ...parseSquare('K8'), cell: 'S' },
  ]);
});

test('returns null for a word that differs from a board tile', () => {
  expect(getWordPlacements(createGrid('8H CAT'), parseWord('I7 DOG'))).toBeNull();
});

test('returns null for a word that extends past the board', () => {
  expect(getWordPlacements(createGrid(), parseWord('8N CAT'))).toBeNull();
});
