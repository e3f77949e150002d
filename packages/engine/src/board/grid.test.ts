import { createGrid, parseSquare } from '../../test/boards';
import { EMPTY_GRID, formatSquare, isBlankCell, placeTiles } from './grid';
import { parseCells, parseGrid } from './gridText';

test('formats a square as its column letter and row number', () => {
  expect(formatSquare({ row: 11, col: 4 })).toBe('E12');
});

test('treats lowercase cells and the question mark as blanks', () => {
  const cells = ['', 'A', 'a', 'CH', 'ch', 'Ñ', 'ñ', '?'];

  expect(cells.filter(isBlankCell)).toEqual(['a', 'ch', 'ñ', '?']);
});

test('parses empty cells, blanks and digraphs', () => {
  expect(parseCells('.A[CH]e[rr]?')).toEqual(['', 'A', 'CH', 'e', 'rr', '?']);
});

test('parses omitted rows and columns as empty', () => {
  expect(parseGrid(['', '.AT'])).toEqual(createGrid('2B AT'));
});

describe('placeTiles', () => {
  const placements = [{ ...parseSquare('H8'), cell: 'A' }];

  test('does not modify its input', () => {
    placeTiles(EMPTY_GRID, placements);

    expect(EMPTY_GRID.flat().join('')).toBe('');
  });

  test('copies only the rows that change', () => {
    const grid = placeTiles(EMPTY_GRID, placements);

    expect(grid.flatMap((cells, row) => (cells === EMPTY_GRID[row] ? [] : [row]))).toEqual([7]);
  });

  test('erases a tile with an empty cell', () => {
    const grid = placeTiles(createGrid('8H CATS'), [{ ...parseSquare('K8'), cell: '' }]);

    expect(grid).toEqual(createGrid('8H CAT'));
  });
});
