import { ALL_SYMBOLS_MASK } from '../../lexicon/lexicon';
import { BOARD_SIZE } from '../../rules/layouts';
import {
  EMPTY_CELL,
  getCellLetter,
  getCellValue,
  SQUARES,
  type Direction,
  type Square,
} from '../grid';
import type { Position } from '../position';
import { getSquareType } from '../premiums';

export const NO_SYMBOL = -1;

/**
 * A square as seen by the plays of one direction. The squares of a row or column form a doubly
 * linked list, because Hermes reads a property three times faster than an array element.
 */
export interface LineSquare extends Square {
  previous: LineSquare | null;
  next: LineSquare | null;
  isEmpty: boolean;
  /** `NO_SYMBOL` for an empty square, an unknown blank, or a letter outside the alphabet. */
  symbol: number;
  /** The value of the square's tile. */
  value: number;
  /** The symbols that a word can have here: the square's tile, or else its cross-check. */
  allowedSymbols: number;
  letterMultiplier: number;
  wordMultiplier: number;
  /** `wordMultiplier` if a tile placed here forms a cross-word, otherwise 0. */
  crossMultiplier: number;
  /** The sum of the values of the board tiles in that cross-word. */
  crossValue: number;
}

/** The squares of each direction, in row-major order. */
export type Lines = Record<Direction, LineSquare[]>;

function createLineSquare(square: Square, { grid, ruleSet, lexicon }: Position): LineSquare {
  const { row, col } = square;
  const { letterMultiplier, wordMultiplier } = getSquareType(ruleSet.layout, square);
  const cell = grid[row][col];
  const isEmpty = cell === EMPTY_CELL;
  const symbol = isEmpty ? NO_SYMBOL : lexicon.symbols.indexOf(getCellLetter(cell));
  const symbolBit = symbol === NO_SYMBOL ? 0 : 1 << symbol;

  return {
    row,
    col,
    previous: null,
    next: null,
    isEmpty,
    symbol,
    value: isEmpty ? 0 : getCellValue(cell, ruleSet),
    allowedSymbols: isEmpty ? ALL_SYMBOLS_MASK : symbolBit,
    letterMultiplier,
    wordMultiplier,
    crossMultiplier: 0,
    crossValue: 0,
  };
}

function linkSquares(previous: LineSquare, next: LineSquare): void {
  previous.next = next;
  next.previous = previous;
}

/** Returns the squares of `position.grid`, without cross-checks. */
export function createLines(position: Position): Lines {
  const across = SQUARES.map((square) => createLineSquare(square, position));
  const down = SQUARES.map((square) => createLineSquare(square, position));

  for (let index = 1; index < SQUARES.length; index++) {
    if (index % BOARD_SIZE > 0) {
      linkSquares(across[index - 1], across[index]);
    }
    if (index >= BOARD_SIZE) {
      linkSquares(down[index - BOARD_SIZE], down[index]);
    }
  }
  return { across, down };
}

export function hasTile(square: LineSquare | null): square is LineSquare & { isEmpty: false } {
  return square !== null && !square.isEmpty;
}
