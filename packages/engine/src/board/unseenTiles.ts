import { getSymbols } from '../lexicon/symbols';
import { compareWords } from '../rules/collation';
import { LANGUAGES } from '../rules/languages';
import { RACK_SIZE, type RuleSet } from '../rules/ruleSets';
import { BLANK, type Tile } from '../rules/tiles';
import { EMPTY_CELL, getCellTile, type Grid } from './grid';

export interface UnseenTile {
  tile: Tile;
  count: number;
  /** The count in a complete tile set. */
  totalCount: number;
}

/** The tiles in the bag and on the opponent's rack. */
export interface UnseenTiles {
  /** Every tile of the set in alphabetical order, then the blank. */
  tiles: UnseenTile[];
  tileCount: number;
  /** Assumes one opponent. */
  bagCount: number;
  vowelCount: number;
  consonantCount: number;
  blankCount: number;
}

/** Returns the count of each tile on `grid` and `rack`. */
export function countSeenTiles(grid: Grid, rack: readonly Tile[]): Map<Tile, number> {
  const counts = new Map<Tile, number>();
  grid
    .flatMap((cells) => cells.filter((cell) => cell !== EMPTY_CELL))
    .map(getCellTile)
    .concat(rack)
    .forEach((tile) => counts.set(tile, (counts.get(tile) ?? 0) + 1));
  return counts;
}

export function getTotalCount(tile: Tile, ruleSet: RuleSet): number {
  return tile === BLANK ? ruleSet.blankCount : (ruleSet.tileCounts[tile] ?? 0);
}

function sumCounts(tiles: readonly UnseenTile[]): number {
  return tiles.reduce((sum, { count }) => sum + count, 0);
}

export function getUnseenTiles(grid: Grid, rack: readonly Tile[], ruleSet: RuleSet): UnseenTiles {
  const { language } = ruleSet;
  const seenCounts = countSeenTiles(grid, rack);
  const tiles = getSymbols(language)
    .sort((first, second) => compareWords(first, second, language))
    .concat(BLANK)
    .map((tile) => {
      const totalCount = getTotalCount(tile, ruleSet);
      return { tile, count: Math.max(0, totalCount - (seenCounts.get(tile) ?? 0)), totalCount };
    })
    .filter(({ totalCount }) => totalCount > 0);
  const tileCount = sumCounts(tiles);
  const vowelCount = sumCounts(
    tiles.filter(({ tile }) => LANGUAGES[language].vowels.includes(tile)),
  );
  const blankCount = sumCounts(tiles.filter(({ tile }) => tile === BLANK));

  return {
    tiles,
    tileCount,
    bagCount: Math.max(0, tileCount - RACK_SIZE),
    vowelCount,
    consonantCount: tileCount - vowelCount - blankCount,
    blankCount,
  };
}
