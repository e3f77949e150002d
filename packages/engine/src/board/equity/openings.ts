import type { Layout } from '../../rules/layouts';
import { RACK_SIZE } from '../../rules/ruleSets';
import {
  countJoinedTiles,
  getCrossDirection,
  isOccupied,
  isOnBoard,
  offsetSquare,
  type Direction,
  type Grid,
  type Square,
} from '../grid';
import { getPremium } from '../premiums';
import { getMainDirection } from '../scoring';
import type { WordPremium } from './equityTable';

/** A word premium that the opponent can reach by playing through a new tile. */
export interface Opening {
  premium: WordPremium;
  /** The number of empty squares between the tile and the premium square. */
  gap: number;
}

/** Returns the direction in which the opponent would play through the tiles of `placements`. */
export function getReplyDirection(grid: Grid, placements: readonly Square[]): Direction {
  return getCrossDirection(getMainDirection(grid, placements));
}

/** Returns the openings of a new tile on `square`. A tile that forms a cross-word has none. */
export function findSquareOpenings(
  grid: Grid,
  layout: Layout,
  square: Square,
  replyDirection: Direction,
): Opening[] {
  const openings: Opening[] = [];
  if (countJoinedTiles(grid, square, replyDirection) > 0) {
    return openings;
  }

  [-1, 1].forEach((step) => {
    for (let gap = 0; gap < RACK_SIZE; gap++) {
      const target = offsetSquare(square, replyDirection, step * (gap + 1));
      if (!isOnBoard(target) || isOccupied(grid, target)) {
        break;
      }
      const premium = getPremium(layout, target);
      if (premium === 'tripleWord' || premium === 'doubleWord') {
        openings.push({ premium, gap });
      }
    }
  });
  return openings;
}

/** `grid` is the board before `placements`. */
export function findOpenings(grid: Grid, layout: Layout, placements: readonly Square[]): Opening[] {
  return placements.flatMap((square) =>
    findSquareOpenings(grid, layout, square, getReplyDirection(grid, placements)),
  );
}
