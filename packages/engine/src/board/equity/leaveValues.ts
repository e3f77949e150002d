import { LANGUAGES, type LanguageCode } from '../../rules/languages';
import type { RuleSet } from '../../rules/ruleSets';
import { BLANK, type Tile } from '../../rules/tiles';
import { getCellValue } from '../grid';
import type { EquityTable } from './equityTable';

/** The estimated cost, in points, of giving the opponent another turn once the bag is empty. */
const UNFINISHED_GAME_PENALTY = 10;

/** An unplayed tile is subtracted from one player's score and added to the other's. */
const UNPLAYED_TILE_WEIGHT = 2;

export interface Balance {
  vowelCount: number;
  consonantCount: number;
}

/** A blank counts as neither a vowel nor a consonant. */
export function getBalance(leave: readonly Tile[], language: LanguageCode): Balance {
  const { vowels } = LANGUAGES[language];
  const balance = { vowelCount: 0, consonantCount: 0 };
  leave.forEach((tile) => {
    if (vowels.includes(tile)) {
      balance.vowelCount++;
    } else if (tile !== BLANK) {
      balance.consonantCount++;
    }
  });
  return balance;
}

/**
 * Returns the expected gain, in points, of keeping `leave` instead of drawing a whole new rack.
 * A tile that `table` lacks counts only in the balance.
 */
export function evaluateLeave(
  leave: readonly Tile[],
  table: EquityTable,
  language: LanguageCode,
): number {
  const { vowelCount, consonantCount } = getBalance(leave, language);
  const indexes = leave.map((tile) => table.tiles.indexOf(tile)).filter((index) => index !== -1);
  let value = table.balanceValues[vowelCount][consonantCount];

  indexes.forEach((first, position) => {
    value += table.tileValues[first];
    for (let other = 0; other < position; other++) {
      const second = indexes[other];
      value += first < second ? table.pairValues[second][first] : table.pairValues[first][second];
    }
  });
  return value;
}

/** Returns the value of `leave` when the bag is empty. An empty leave ends the game. */
export function evaluateEndgameLeave(
  leave: readonly Tile[],
  opponentRackValue: number,
  ruleSet: RuleSet,
): number {
  if (leave.length === 0) {
    return UNPLAYED_TILE_WEIGHT * opponentRackValue;
  }
  return -UNPLAYED_TILE_WEIGHT * sumTileValues(leave, ruleSet) - UNFINISHED_GAME_PENALTY;
}

export function sumTileValues(tiles: readonly Tile[], ruleSet: RuleSet): number {
  return tiles.reduce((sum, tile) => sum + getCellValue(tile, ruleSet), 0);
}
