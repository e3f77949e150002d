import { ALL_SYMBOLS_MASK } from '../../lexicon/lexicon';
import { RACK_SIZE } from '../../rules/ruleSets';
import { BLANK, type Tile } from '../../rules/tiles';
import { getCellValue } from '../grid';
import type { Position } from '../position';
import { NO_SYMBOL } from './lines';

/** A subset of a rack is a bitmask in which bit `i` stands for the tile at index `i`. */
export const SUBSET_COUNT = 1 << RACK_SIZE;

/** Lookup tables for the subsets of one rack. */
export interface RackIndex {
  tileCount: number;
  fullSubset: number;
  blankSubset: number;
  /** Maps a symbol to the subset of its tiles, without blanks. */
  subsetsBySymbol: Int32Array;
  /** Maps a subset to its tile count. */
  tileCounts: Int32Array;
  /** Maps a subset to the symbols that it can place. A blank can place all of them. */
  playableSymbols: Int32Array;
  /** Maps a subset to the symbols of its single-letter tiles. */
  letters: Int32Array;
  /** Maps a subset to the sum of its tile values. */
  values: Int32Array;
}

export function getFullSubset(rack: readonly Tile[]): number {
  if (rack.length > RACK_SIZE) {
    throw new RangeError(`Invalid rack length ${rack.length}: expected at most ${RACK_SIZE}.`);
  }
  return (1 << rack.length) - 1;
}

export function getSubsetTiles(rack: readonly Tile[], subset: number): Tile[] {
  return rack.filter((_, index) => subset & (1 << index));
}

export function createRackIndex({ rack, ruleSet, lexicon }: Position): RackIndex {
  const fullSubset = getFullSubset(rack);
  const subsetsBySymbol = new Int32Array(lexicon.symbols.length);
  const tileCounts = new Int32Array(SUBSET_COUNT);
  const playableSymbols = new Int32Array(SUBSET_COUNT);
  const letters = new Int32Array(SUBSET_COUNT);
  const values = new Int32Array(SUBSET_COUNT);
  let blankSubset = 0;

  rack.forEach((tile, index) => {
    const tileBit = 1 << index;
    const symbol = lexicon.symbols.indexOf(tile);
    const value = getCellValue(tile, ruleSet);
    let tileSymbols = 0;
    if (tile === BLANK) {
      blankSubset |= tileBit;
      tileSymbols = ALL_SYMBOLS_MASK;
    } else if (symbol !== NO_SYMBOL) {
      subsetsBySymbol[symbol] |= tileBit;
      tileSymbols = 1 << symbol;
    }
    const tileLetters = tile !== BLANK && tile.length === 1 ? tileSymbols : 0;

    for (let subset = 0; subset < tileBit; subset++) {
      tileCounts[subset | tileBit] = tileCounts[subset] + 1;
      playableSymbols[subset | tileBit] = playableSymbols[subset] | tileSymbols;
      letters[subset | tileBit] = letters[subset] | tileLetters;
      values[subset | tileBit] = values[subset] + value;
    }
  });

  return {
    tileCount: rack.length,
    fullSubset,
    blankSubset,
    subsetsBySymbol,
    tileCounts,
    playableSymbols,
    letters,
    values,
  };
}

/** Returns `subset` without one tile for `symbol`. Takes a blank only if there is no such tile. */
export function removeTile(rackIndex: RackIndex, subset: number, symbol: number): number {
  const candidates = subset & rackIndex.subsetsBySymbol[symbol] || subset & rackIndex.blankSubset;
  return subset ^ (candidates & -candidates);
}

/** Maps a tile count to the maximum of `subsetValues` over the subsets with that count. */
export function getMaximaByTileCount(
  { tileCount, tileCounts, fullSubset }: RackIndex,
  subsetValues: ArrayLike<number>,
): Float64Array {
  const maxima = new Float64Array(tileCount + 1).fill(-Infinity);
  for (let subset = 0; subset <= fullSubset; subset++) {
    if (subsetValues[subset] > maxima[tileCounts[subset]]) {
      maxima[tileCounts[subset]] = subsetValues[subset];
    }
  }
  return maxima;
}
