import { getSymbols } from '../lexicon/symbols';
import type { RuleSet } from '../rules/ruleSets';
import { BLANK, type Tile } from '../rules/tiles';
import {
  CENTER_SQUARE,
  getCell,
  getCellLetter,
  isOccupied,
  isSameSquare,
  SQUARES,
  UNKNOWN_BLANK,
  type Grid,
  type Square,
} from './grid';
import { countSeenTiles, getTotalCount } from './unseenTiles';

export type BoardProblem =
  | { code: 'full' }
  | { code: 'emptyCenter' }
  /** `squares` lie outside the main component: the one on the center square, or else the largest. */
  | { code: 'disconnected'; squares: Square[] }
  /** `squares` hold letters outside the alphabet of the rule set's language. */
  | { code: 'foreignTiles'; squares: Square[] }
  /** The board and the rack hold more of each of `tiles` than the tile set has. */
  | { code: 'excessTiles'; tiles: Tile[] };

function areAdjacent(first: Square, second: Square): boolean {
  return Math.abs(first.row - second.row) + Math.abs(first.col - second.col) === 1;
}

/** Returns the connected components of `squares` in descending order of size. */
function findComponents(squares: readonly Square[]): Square[][] {
  const components: Square[][] = [];
  let unvisited = squares;

  while (unvisited.length > 0) {
    const component = unvisited.slice(0, 1);
    unvisited = unvisited.slice(1);
    for (const square of component) {
      component.push(...unvisited.filter((other) => areAdjacent(square, other)));
      unvisited = unvisited.filter((other) => !areAdjacent(square, other));
    }
    components.push(component);
  }

  return components.sort((first, second) => second.length - first.length);
}

function findDisconnectedSquares(occupiedSquares: readonly Square[]): Square[] {
  const components = findComponents(occupiedSquares);
  const mainComponent =
    components.find((squares) => squares.some((square) => isSameSquare(square, CENTER_SQUARE))) ??
    components[0];
  return occupiedSquares.filter((square) => !mainComponent.includes(square));
}

/** Returns the conditions that suggest an input error. None of them prevents a search for plays. */
export function findBoardProblems(
  grid: Grid,
  ruleSet: RuleSet,
  rack: readonly Tile[] = [],
): BoardProblem[] {
  const alphabet = getSymbols(ruleSet.language);
  const occupiedSquares = SQUARES.filter((square) => isOccupied(grid, square));
  const disconnectedSquares = findDisconnectedSquares(occupiedSquares);
  const foreignSquares = occupiedSquares.filter((square) => {
    const cell = getCell(grid, square);
    return cell !== UNKNOWN_BLANK && !alphabet.includes(getCellLetter(cell));
  });
  const seenCounts = countSeenTiles(grid, rack);
  const excessTiles = [...alphabet, BLANK].filter(
    (tile) => (seenCounts.get(tile) ?? 0) > getTotalCount(tile, ruleSet),
  );
  const problems: BoardProblem[] = [];

  if (occupiedSquares.length === SQUARES.length) {
    problems.push({ code: 'full' });
  }
  if (occupiedSquares.length > 0 && !isOccupied(grid, CENTER_SQUARE)) {
    problems.push({ code: 'emptyCenter' });
  }
  if (disconnectedSquares.length > 0) {
    problems.push({ code: 'disconnected', squares: disconnectedSquares });
  }
  if (foreignSquares.length > 0) {
    problems.push({ code: 'foreignTiles', squares: foreignSquares });
  }
  if (excessTiles.length > 0) {
    problems.push({ code: 'excessTiles', tiles: excessTiles });
  }
  return problems;
}
