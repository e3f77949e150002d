import { EMPTY_GRID, getUnseenTiles } from '@word-finder/engine/board';
import { RACK_SIZE, type RuleSet, type Tile } from '@word-finder/engine/rules';
import type { EquityTable } from '@word-finder/engine/self-play';
import {
  formatOpeningFeature,
  formatPairFeature,
  formatTileFeature,
  formatVowelFeature,
} from './features';
import type { Model } from './regression';

function mapRange<T>(length: number, getElement: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => getElement(index));
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the expected vowel weight of a full rack that starts with the given counts. */
function getMeanVowelWeight(
  getWeight: Model,
  vowelProbability: number,
  tileCount: number,
  vowelCount: number,
): number {
  if (tileCount === RACK_SIZE) {
    return getWeight(formatVowelFeature(vowelCount));
  }
  const [withConsonant, withVowel] = [vowelCount, vowelCount + 1].map((nextVowelCount) =>
    getMeanVowelWeight(getWeight, vowelProbability, tileCount + 1, nextVowelCount),
  );
  return vowelProbability * withVowel + (1 - vowelProbability) * withConsonant;
}

/**
 * Converts a model of full racks to a table of leaves. The value of a leave is the mean prediction
 * over random draws to it, minus the mean prediction for a random rack. Each term is centered to
 * have the mean 0 for a drawn tile, so the draws drop out of the sum.
 */
export function createTable(ruleSet: RuleSet, getWeight: Model): EquityTable {
  const tileSet = getUnseenTiles(EMPTY_GRID, [], ruleSet);
  const tiles = tileSet.tiles.map(({ tile }) => tile);
  const vowelProbability = tileSet.vowelCount / tileSet.tileCount;

  const getMean = (getValue: (tile: Tile) => number): number =>
    tileSet.tiles.reduce((sum, { tile, count }) => sum + count * getValue(tile), 0) /
    tileSet.tileCount;
  const getMeanPairWeight = (tile: Tile): number =>
    getMean((other) => getWeight(formatPairFeature(tile, other)));
  const getTileEffect = (tile: Tile): number =>
    getWeight(formatTileFeature(tile)) + (RACK_SIZE - 1) * getMeanPairWeight(tile);
  const meanPairWeight = getMean(getMeanPairWeight);
  const meanTileEffect = getMean(getTileEffect);

  const getPairValue = (first: Tile, second: Tile): number =>
    getWeight(formatPairFeature(first, second)) -
    getMeanPairWeight(first) -
    getMeanPairWeight(second) +
    meanPairWeight;
  const getBalanceValue = (tileCount: number, vowelCount: number): number =>
    getMeanVowelWeight(getWeight, vowelProbability, tileCount, vowelCount) -
    getMeanVowelWeight(getWeight, vowelProbability, 0, 0);
  const getOpeningPenalties = (premium: string): number[] =>
    mapRange(RACK_SIZE, (gap) => Math.max(0, getWeight(formatOpeningFeature(premium, gap))));

  return {
    tiles,
    tileValues: tiles.map((tile) => roundToTenths(getTileEffect(tile) - meanTileEffect)),
    pairValues: tiles.map((tile, index) =>
      tiles.slice(0, index + 1).map((other) => roundToTenths(getPairValue(tile, other))),
    ),
    balanceValues: mapRange(RACK_SIZE + 1, (tileCount) =>
      mapRange(tileCount + 1, (vowelCount) =>
        roundToTenths(getBalanceValue(tileCount, vowelCount)),
      ),
    ),
    openingPenalties: {
      tripleWord: getOpeningPenalties('tripleWord').map(roundToTenths),
      doubleWord: getOpeningPenalties('doubleWord').map(roundToTenths),
    },
  };
}
