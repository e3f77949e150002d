import type { Lexicon } from '../lexicon/lexicon';
import { SYMBOL_BIT_COUNT, SYMBOL_MASK } from '../lexicon/symbols';
import { NO_WORD } from '../lexicon/wordInfo';
import { compareWords } from '../rules/collation';
import { MIN_WORD_LENGTH, type Tile } from '../rules/tiles';
import {
  DIRECTIONS,
  findRun,
  getCell,
  getCellLetter,
  isOccupied,
  offsetSquare,
  placeTiles,
  SQUARES,
  UNKNOWN_BLANK,
  type Direction,
  type Grid,
  type Square,
} from './grid';

/** `row` and `col` give the first square. */
export interface BoardWord extends Square {
  direction: Direction;
  word: string;
  squares: Square[];
}

function getLetters(grid: Grid, squares: readonly Square[]): Tile[] {
  return squares.map((square) => getCellLetter(getCell(grid, square)));
}

/** Returns the across words, then the down words, each in row-major order of their first squares. */
export function findBoardWords(grid: Grid): BoardWord[] {
  const occupiedSquares = SQUARES.filter((square) => isOccupied(grid, square));
  return DIRECTIONS.flatMap((direction) =>
    occupiedSquares
      .filter((square) => !isOccupied(grid, offsetSquare(square, direction, -1)))
      .map((square) => findRun(grid, square, direction))
      .filter((squares) => squares.length >= MIN_WORD_LENGTH)
      .map((squares) => ({
        ...squares[0],
        direction,
        word: getLetters(grid, squares).join(''),
        squares,
      })),
  );
}

/** Returns whether `letters` spell a word, tile by tile. `UNKNOWN_BLANK` matches any tile. */
function matchesWord(lexicon: Lexicon, letters: readonly Tile[]): boolean {
  const { symbols, firstEdges, edges, wordCodes } = lexicon;
  let nodes = [lexicon.tileRoot];

  for (const letter of letters) {
    const children = new Set<number>();
    for (const node of nodes) {
      for (let edgeIndex = firstEdges[node]; edgeIndex < firstEdges[node + 1]; edgeIndex++) {
        if (letter === UNKNOWN_BLANK || letter === symbols[edges[edgeIndex] & SYMBOL_MASK]) {
          children.add(edges[edgeIndex] >> SYMBOL_BIT_COUNT);
        }
      }
    }
    nodes = Array.from(children);
  }

  return nodes.some((node) => wordCodes[node] !== NO_WORD);
}

/** Offensive words count as known. A word that contains `UNKNOWN_BLANK` is never returned. */
export function findUnknownWords(grid: Grid, lexicon: Lexicon): BoardWord[] {
  return findBoardWords(grid).filter(
    ({ word, squares }) =>
      !word.includes(UNKNOWN_BLANK) && !matchesWord(lexicon, getLetters(grid, squares)),
  );
}

export function findUnknownBlanks(grid: Grid): Square[] {
  return SQUARES.filter((square) => getCell(grid, square) === UNKNOWN_BLANK);
}

/** Returns, in alphabetical order, the letters that make every word through `square` valid. */
export function findBlankLetters(grid: Grid, square: Square, lexicon: Lexicon): Tile[] {
  return lexicon.symbols
    .filter((letter) => {
      const nextGrid = placeTiles(grid, [{ ...square, cell: letter }]);
      return DIRECTIONS.map((direction) => findRun(nextGrid, square, direction))
        .filter((run) => run.length >= MIN_WORD_LENGTH)
        .every((run) => matchesWord(lexicon, getLetters(nextGrid, run)));
    })
    .sort((first, second) => compareWords(first, second, lexicon.language));
}
