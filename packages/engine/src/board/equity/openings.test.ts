import { CLASSIC, createGrid, parseWord } from '../../../test/boards';
import { getWordPlacements } from '../wordPlacements';
import { findOpenings } from './openings';

function findWordOpenings(grid, notation) {
  return findOpenings(grid, CLASSIC.layout, getWordPlacements(grid, parseWord(notation)));
}

test('a tile on the edge opens the triple words on both sides', () => {
  expect(findWordOpenings(createGrid('C2 AT'), 'C1 CAT')).toEqual([
    { premium: 'tripleWord', gap: 1 },
    { premium: 'tripleWord', gap: 4 },
  ]);
});

test('a premium behind another tile is not an opening', () => {
  expect(findWordOpenings(createGrid('C2 AT', 'F1 DOG'), 'C1 CAT')).toEqual([
    { premium: 'tripleWord', gap: 1 },
  ]);
});

test('a tile that forms a cross-word opens nothing', () => {
  expect(findWordOpenings(createGrid('C2 AT', '1D O'), 'C1 SAT')).toEqual([]);
});
