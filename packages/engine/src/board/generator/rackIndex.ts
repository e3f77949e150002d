import { ALL_SYMBOLS_MASK } from '../../lexicon/lexicon';
import { NO_SYMBOL } from '../../lexicon/symbols';
import { RACK_SIZE } from '../../rules/ruleSets';
import { BLANK, type Tile } from '../../rules/tiles';
import { getCellValue } from '../grid';
import type { Position } from '../position';
import { findSymbol } from './dawg';

/** A subset of a rack is a bitmask in which bit `i` stands for the tile at index `i`. */
export const SUBSET_COUNT = 1 << RACK_SIZE;

/** Lookup tables for the subsets of one rack. */
export interface RackIndex {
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
  /** Maps a symbol to the value of its tile, or to 0 if only a blank can place it. */
  valuesBySymbol: Int32Array;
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
  const valuesBySymbol = new Int32Array(lexicon.symbols.length);
  let blankSubset = 0;

  rack.forEach((tile, index) => {
    const tileBit = 1 << index;
    const symbol = findSymbol(tile, lexicon);
    let tileSymbols = 0;
    if (tile === BLANK) {
      blankSubset |= tileBit;
      tileSymbols = ALL_SYMBOLS_MASK;
    } else if (symbol !== NO_SYMBOL) {
      subsetsBySymbol[symbol] |= tileBit;
      valuesBySymbol[symbol] = getCellValue(tile, ruleSet);
      tileSymbols = 1 << symbol;
    }
    const tileLetters = tile !== BLANK && tile.length === 1 ? tileSymbols : 0;

    for (let subset = 0; subset < tileBit; subset++) {
      tileCounts[subset + tileBit] = tileCounts[subset] + 1;
      playableSymbols[subset + tileBit] = playableSymbols[subset] | tileSymbols;
      letters[subset + tileBit] = letters[subset] | tileLetters;
    }
  });

  return {
    fullSubset,
    blankSubset,
    subsetsBySymbol,
    tileCounts,
    playableSymbols,
    letters,
    valuesBySymbol,
  };
}
