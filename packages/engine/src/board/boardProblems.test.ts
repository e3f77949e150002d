import { CLASSIC, createGrid, drawGrid, parseSquare } from '../../test/boards';
import { findBoardProblems } from './boardProblems';
import { EMPTY_GRID } from './grid';
import { parseGrid } from './gridText';

test('an empty board has no problem', () => {
  expect(findBoardProblems(EMPTY_GRID, CLASSIC)).toEqual([]);
});

test('a connected board with blanks has no problem', () => {
  expect(findBoardProblems(createGrid('8H Ca?', 'H8 COW'), CLASSIC)).toEqual([]);
});

test('reports a full board', () => {
  const grid = parseGrid(Array(15).fill('A'.repeat(15)));

  expect(findBoardProblems(grid, CLASSIC)).toContainEqual({ code: 'full' });
});

test('reports the tiles that touch the center group only diagonally', () => {
  const grid = drawGrid(
    'H8',
    `AT...
     ..DOG`,
  );

  expect(findBoardProblems(grid, CLASSIC)).toEqual([
    { code: 'disconnected', squares: ['J9', 'K9', 'L9'].map(parseSquare) },
  ]);
});

test('takes the largest group as the main one if the center is empty', () => {
  expect(findBoardProblems(createGrid('1A AT', '3A DOG'), CLASSIC)).toEqual([
    { code: 'emptyCenter' },
    { code: 'disconnected', squares: ['A1', 'B1'].map(parseSquare) },
  ]);
});

test('reports tiles outside the alphabet', () => {
  expect(findBoardProblems(createGrid('8H [CH]AÑO'), CLASSIC)).toEqual([
    { code: 'foreignTiles', squares: ['H8', 'J8'].map(parseSquare) },
  ]);
});

test('reports a tile that the board and the rack hold too often', () => {
  expect(findBoardProblems(createGrid('8H Zoo'), CLASSIC, ['Z', '#'])).toEqual([
    { code: 'excessTiles', tiles: ['Z', '#'] },
  ]);
});
