import { BOARD_SIZE } from '../rules/layouts';
import type { RuleSet } from '../rules/ruleSets';
import { BLANK, type Tile } from '../rules/tiles';

/** `EMPTY_CELL`, a tile (`A`, `CH`), a blank with its letter in lowercase, or `UNKNOWN_BLANK`. */
export type Cell = string;

/** `BOARD_SIZE` rows of `BOARD_SIZE` cells. */
export type Grid = readonly (readonly Cell[])[];

export type Direction = 'across' | 'down';

export interface Square {
  row: number;
  col: number;
}

export interface Placement extends Square {
  cell: Cell;
}

export const EMPTY_CELL: Cell = '';

/** A blank whose letter is not known. */
export const UNKNOWN_BLANK: Cell = '?';

export const DIRECTIONS: readonly Direction[] = ['across', 'down'];

export const CENTER_SQUARE: Square = { row: (BOARD_SIZE - 1) / 2, col: (BOARD_SIZE - 1) / 2 };

export const EMPTY_GRID: Grid = Array.from({ length: BOARD_SIZE }, () =>
  Array<Cell>(BOARD_SIZE).fill(EMPTY_CELL),
);

/** Every square, in row-major order. */
export const SQUARES: readonly Square[] = EMPTY_GRID.flatMap((cells, row) =>
  cells.map((_, col) => ({ row, col })),
);

export function isBlankCell(cell: Cell): boolean {
  return cell === UNKNOWN_BLANK || cell !== getCellLetter(cell);
}

/** Returns the uppercase letter or digraph that `cell` contributes to a word. */
export function getCellLetter(cell: Cell): string {
  return cell.toUpperCase();
}

/** Returns the rack tile that the non-empty `cell` was played with. */
export function getCellTile(cell: Cell): Tile {
  return isBlankCell(cell) ? BLANK : cell;
}

export function getCellValue(cell: Cell, ruleSet: RuleSet): number {
  return ruleSet.tileValues[cell] ?? 0;
}

export function isOnBoard({ row, col }: Square): boolean {
  return row >= 0 && row < BOARD_SIZE && col >= 0 && col < BOARD_SIZE;
}

export function isSameSquare(first: Square, second: Square): boolean {
  return first.row === second.row && first.col === second.col;
}

/** Returns `EMPTY_CELL` for a `square` outside the board. */
export function getCell(grid: Grid, { row, col }: Square): Cell {
  return grid[row]?.[col] ?? EMPTY_CELL;
}

export function isOccupied(grid: Grid, square: Square): boolean {
  return getCell(grid, square) !== EMPTY_CELL;
}

export function getCrossDirection(direction: Direction): Direction {
  return direction === 'across' ? 'down' : 'across';
}

/** The result can lie outside the board. */
export function offsetSquare({ row, col }: Square, direction: Direction, distance: number): Square {
  return direction === 'across' ? { row, col: col + distance } : { row: row + distance, col };
}

/** Returns the column letter and the row number: row 7, column 7 gives `H8`. */
export function formatSquare({ row, col }: Square): string {
  return `${String.fromCharCode('A'.charCodeAt(0) + col)}${row + 1}`;
}

/** Returns a copy of `grid` with `placements` applied. Rows without a placement keep their identity. */
export function placeTiles(grid: Grid, placements: readonly Placement[]): Grid {
  const rows = grid.slice();
  placements.forEach(({ row, col, cell }) => {
    const cells = rows[row].slice();
    cells[col] = cell;
    rows[row] = cells;
  });
  return rows;
}

/** Returns the number of consecutive tiles before (`step` -1) or after (`step` 1) `square`. */
export function countAdjacentTiles(
  grid: Grid,
  { row, col }: Square,
  direction: Direction,
  step: -1 | 1,
): number {
  let offset: number = step;
  while (direction === 'across' ? grid[row][col + offset] : grid[row + offset]?.[col]) {
    offset += step;
  }
  return offset * step - 1;
}

/** Returns the number of tiles on `grid` that a tile on `square` would join in `direction`. */
export function countJoinedTiles(grid: Grid, square: Square, direction: Direction): number {
  return (
    countAdjacentTiles(grid, square, direction, -1) + countAdjacentTiles(grid, square, direction, 1)
  );
}

/** Returns `square` and the consecutive tiles on both sides of it in `direction`. */
export function findRun(grid: Grid, square: Square, direction: Direction): Square[] {
  const leadingCount = countAdjacentTiles(grid, square, direction, -1);
  const length = leadingCount + 1 + countAdjacentTiles(grid, square, direction, 1);
  return Array.from({ length }, (_, index) =>
    offsetSquare(square, direction, index - leadingCount),
  );
}
