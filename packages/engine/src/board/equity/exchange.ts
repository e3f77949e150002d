import { RACK_SIZE } from '../../rules/ruleSets';
import type { Tile } from '../../rules/tiles';
import { getFullSubset, getSubsetTiles } from '../generator/rackIndex';
import type { Candidate } from '../generator/ranking';
import type { EquityValuation } from './valuation';

export interface Exchange {
  /** The tiles to return to the bag. */
  tiles: Tile[];
  leave: Tile[];
  equity: number;
}

/**
 * Returns the best exchange if its equity exceeds the value of all `candidates`, otherwise `null`.
 * An exchange requires a full `rack` and at least `RACK_SIZE` tiles in the bag.
 */
export function findBetterExchange(
  rack: readonly Tile[],
  { bagCount, leaveValues }: EquityValuation,
  candidates: readonly Candidate[],
): Exchange | null {
  if (rack.length < RACK_SIZE || bagCount < RACK_SIZE) {
    return null;
  }

  const equity = Math.max(...leaveValues.subarray(0, getFullSubset(rack)));
  if (candidates.some(({ value }) => value >= equity)) {
    return null;
  }
  const subset = leaveValues.indexOf(equity);
  return { tiles: getSubsetTiles(rack, ~subset), leave: getSubsetTiles(rack, subset), equity };
}
