import { CENTER_SQUARE, DIRECTIONS, isSameSquare, type Direction } from '../grid';
import { hasTile, type Lines, type LineSquare } from './lines';

/**
 * An anchor is the first square of a word that connects it to the board: a square with a tile or a
 * cross-word, or the center of an empty board. The squares before it accept any tile.
 */
export interface Anchor {
  square: LineSquare;
  direction: Direction;
  /** The first square of the word. `lengthenPrefixes` moves it away from `square`. */
  startSquare: LineSquare;
}

function isConnected(square: LineSquare): boolean {
  return !square.isEmpty || square.crossMultiplier > 0;
}

/** Returns the across anchors, then the down anchors, each with a prefix of length 0. */
export function findAnchors(lines: Lines): Anchor[] {
  const isAnchor = lines.across.every((square) => square.isEmpty)
    ? (square: LineSquare): boolean => isSameSquare(square, CENTER_SQUARE)
    : (square: LineSquare): boolean => isConnected(square) && !hasTile(square.previous);

  return DIRECTIONS.flatMap((direction) =>
    lines[direction].filter(isAnchor).map((square) => ({ square, direction, startSquare: square })),
  );
}

/** Moves `startSquare` of each of `anchors` back by one square. Omits anchors that have no room. */
export function lengthenPrefixes(anchors: readonly Anchor[]): Anchor[] {
  return anchors.filter((anchor) => {
    const square = anchor.startSquare.previous;
    if (square === null || isConnected(square) || hasTile(square.previous)) {
      return false;
    }
    anchor.startSquare = square;
    return true;
  });
}
