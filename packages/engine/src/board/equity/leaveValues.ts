import { LANGUAGES, type LanguageCode } from '../../rules/languages';
import type { RuleSet } from '../../rules/ruleSets';
import type { Tile } from '../../rules/tiles';
import { getFullSubset } from '../generator/rackIndex';
import { getCellValue } from '../grid';
import type { EquityTable } from './equityTable';

/** The estimated cost, in points, of giving the opponent another turn once the bag is empty. */
const UNFINISHED_GAME_PENALTY = 10;

/** An unplayed tile is subtracted from one player's score and added to the other's. */
const UNPLAYED_TILE_WEIGHT = 2;

/** Maps each subset of `values`, as a bitmask of indexes, to the sum of its elements. */
function getSubsetSums(values: readonly number[]): Float64Array {
  const sums = new Float64Array(1 << values.length);
  values.forEach((value, index) => {
    const bit = 1 << index;
    for (let subset = 0; subset < bit; subset++) {
      sums[subset + bit] = sums[subset] + value;
    }
  });
  return sums;
}

/**
 * Maps each subset of `rack` to the expected gain, in points, of keeping it instead of drawing a
 * whole new rack. A tile that `table` lacks counts only in the vowel balance.
 */
export function evaluateLeaves(
  rack: readonly Tile[],
  { tiles, tileValues, pairValues, balanceValues }: EquityTable,
  language: LanguageCode,
): Float64Array {
  const values = new Float64Array(getFullSubset(rack) + 1);
  const tableIndexes = rack.map((tile) => tiles.indexOf(tile));

  tableIndexes.forEach((first, rackIndex) => {
    const tileValue = tileValues[first] ?? 0;
    const pairSums = getSubsetSums(
      tableIndexes
        .slice(0, rackIndex)
        .map((second) => pairValues[Math.max(first, second)]?.[Math.min(first, second)] ?? 0),
    );
    const bit = 1 << rackIndex;
    for (let subset = 0; subset < bit; subset++) {
      values[subset + bit] = values[subset] + tileValue + pairSums[subset];
    }
  });

  const { vowels } = LANGUAGES[language];
  const tileCounts = getSubsetSums(rack.map(() => 1));
  const vowelCounts = getSubsetSums(rack.map((tile) => (vowels.includes(tile) ? 1 : 0)));
  return values.map(
    (value, subset) => value + balanceValues[tileCounts[subset]][vowelCounts[subset]],
  );
}

/** Like `evaluateLeaves`, for an empty bag. The empty subset ends the game. */
export function evaluateEndgameLeaves(
  rack: readonly Tile[],
  opponentRackValue: number,
  ruleSet: RuleSet,
): Float64Array {
  return getSubsetSums(rack.map((tile) => getCellValue(tile, ruleSet))).map((value, subset) =>
    subset === 0
      ? UNPLAYED_TILE_WEIGHT * opponentRackValue
      : -UNPLAYED_TILE_WEIGHT * value - UNFINISHED_GAME_PENALTY,
  );
}
