import { BOARD_SIZE } from '../../rules/layouts';
import type { Valuation } from '../generator/ranking';
import { getCellValue, type Square } from '../grid';
import type { Position } from '../position';
import { getUnseenTiles } from '../unseenTiles';
import type { EquityTable } from './equityTable';
import { evaluateEndgameLeaves, evaluateLeaves } from './leaveValues';
import { findSquareOpenings, getReplyDirection, type Opening } from './openings';

export interface EquityValuation extends Valuation {
  table: EquityTable;
  bagCount: number;
  /** The value sum of the unseen tiles. With an empty bag, they are the opponent's rack. */
  unseenValue: number;
}

export function sumOpeningPenalties(openings: readonly Opening[], table: EquityTable): number {
  return openings.reduce((sum, { premium, gap }) => sum + table.openingPenalties[premium][gap], 0);
}

/** The result caches the penalty of each square, because the best plays share most squares. */
function createPenaltyFunction(
  { grid, ruleSet }: Position,
  table: EquityTable,
): Valuation['getPenalty'] {
  const caches = { across: new Map<number, number>(), down: new Map<number, number>() };

  return (placements) => {
    const direction = getReplyDirection(grid, placements);
    const cache = caches[direction];
    return placements.reduce((sum: number, square: Square) => {
      const key = square.row * BOARD_SIZE + square.col;
      let penalty = cache.get(key);
      if (penalty === undefined) {
        const openings = findSquareOpenings(grid, ruleSet.layout, square, direction);
        penalty = sumOpeningPenalties(openings, table);
        cache.set(key, penalty);
      }
      return sum + penalty;
    }, 0);
  };
}

export function createEquityValuation(position: Position, table: EquityTable): EquityValuation {
  const { grid, rack, ruleSet } = position;
  const { bagCount, tiles } = getUnseenTiles(grid, rack, ruleSet);
  const unseenValue = tiles.reduce(
    (sum, { tile, count }) => sum + count * getCellValue(tile, ruleSet),
    0,
  );

  if (bagCount === 0) {
    const leaveValues = evaluateEndgameLeaves(rack, unseenValue, ruleSet);
    return { table, bagCount, unseenValue, leaveValues, getPenalty: () => 0 };
  }
  const leaveValues = evaluateLeaves(rack, table, ruleSet.language);
  const getPenalty = createPenaltyFunction(position, table);
  return { table, bagCount, unseenValue, leaveValues, getPenalty };
}
