import { ALL_SYMBOLS_MASK } from '../../lexicon/lexicon';
import { NO_SYMBOL } from '../../lexicon/symbols';
import { BOARD_SIZE, type Layout } from '../../rules/layouts';
import {
  EMPTY_CELL,
  getCellLetter,
  getCellValue,
  SQUARES,
  type Direction,
  type Square,
} from '../grid';
import type { Position } from '../position';
import { getSquareType, PLAIN_SQUARE, type SquareType } from '../premiums';
import { findSymbol } from './dawg';

/**
 * A square as seen by the plays of one direction. The squares of a row or column form a doubly
 * linked list, because Hermes reads a property three times faster than an array element. Both ends
 * of the list point to a sentinel: an empty square that allows no symbol.
 */
export class LineSquare {
  next: LineSquare = this;
  previous: LineSquare = this;
  isEmpty = true;
  /** The symbols that a word can have here: `boardSymbols`, or the cross-check of an empty square. */
  allowedSymbols = 0;
  /** The bit of the board tile's symbol. 0 for an empty square, an unknown blank or a foreign tile. */
  boardSymbols = 0;
  boardValue = 0;
  /** `wordMultiplier` if a tile placed here forms a cross-word, otherwise 0. */
  crossMultiplier = 0;
  /** The value sum of the board tiles in that cross-word. */
  crossValue = 0;
  /** The symbol that the traversal last placed here. */
  placedSymbol = NO_SYMBOL;
  readonly row: number;
  readonly col: number;
  readonly direction: Direction;
  readonly letterMultiplier: number;
  readonly wordMultiplier: number;

  constructor({ row, col }: Square, direction: Direction, type: SquareType) {
    this.row = row;
    this.col = col;
    this.direction = direction;
    this.letterMultiplier = type.letterMultiplier;
    this.wordMultiplier = type.wordMultiplier;
  }
}

/** One square of the board, in its row and in its column. */
export type Intersection = Record<Direction, LineSquare>;

// Allocating the squares would take a quarter of a typical search, so searches reuse them.
const intersectionsByLayout = new WeakMap<Layout, Intersection[]>();

function createIntersections(layout: Layout): Intersection[] {
  const sentinel = new LineSquare({ row: -1, col: -1 }, 'across', PLAIN_SQUARE);
  const intersections = SQUARES.map((square) => ({
    across: new LineSquare(square, 'across', getSquareType(layout, square)),
    down: new LineSquare(square, 'down', getSquareType(layout, square)),
  }));

  intersections.forEach(({ across, down }, index) => {
    across.previous = across.col > 0 ? intersections[index - 1].across : sentinel;
    across.next = across.col < BOARD_SIZE - 1 ? intersections[index + 1].across : sentinel;
    down.previous = intersections[index - BOARD_SIZE]?.down ?? sentinel;
    down.next = intersections[index + BOARD_SIZE]?.down ?? sentinel;
  });
  return intersections;
}

/**
 * Returns the squares of `position.grid` in row-major order, without cross-checks. The next call
 * with the same layout overwrites them.
 */
export function loadIntersections({ grid, ruleSet, lexicon }: Position): readonly Intersection[] {
  const { layout } = ruleSet;
  const intersections = intersectionsByLayout.get(layout) ?? createIntersections(layout);
  intersectionsByLayout.set(layout, intersections);

  for (const { across, down } of intersections) {
    const cell = grid[across.row][across.col];
    across.isEmpty = down.isEmpty = cell === EMPTY_CELL;
    across.crossMultiplier = down.crossMultiplier = 0;
    if (cell === EMPTY_CELL) {
      across.boardSymbols = down.boardSymbols = 0;
      across.allowedSymbols = down.allowedSymbols = ALL_SYMBOLS_MASK;
    } else {
      const symbol = findSymbol(getCellLetter(cell), lexicon);
      across.boardSymbols = down.boardSymbols = symbol === NO_SYMBOL ? 0 : 1 << symbol;
      across.allowedSymbols = down.allowedSymbols = across.boardSymbols;
      across.boardValue = down.boardValue = getCellValue(cell, ruleSet);
    }
  }
  return intersections;
}
