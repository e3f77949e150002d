import { EMPTY_CELL, EMPTY_GRID, type Cell, type Grid } from './grid';

const CELL_PATTERN = /\[(.+?)\]|\S/g;

/** Parses one cell for each character of `text`. `.` is an empty cell and `[CH]` is a digraph. */
export function parseCells(text: string): Cell[] {
  return Array.from(text.matchAll(CELL_PATTERN), ([token, digraph]) =>
    token === '.' ? EMPTY_CELL : (digraph ?? token),
  );
}

/** Parses each of `rows` with `parseCells`. Omitted rows and columns are empty. */
export function parseGrid(rows: readonly string[]): Grid {
  return EMPTY_GRID.map((emptyCells, row) => {
    const cells = parseCells(rows[row] ?? '');
    return emptyCells.map((_, col) => cells[col] ?? EMPTY_CELL);
  });
}
