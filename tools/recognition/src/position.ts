import {
  BOARD_SIZE,
  getRuleSet,
  LANGUAGES,
  type LanguageCode,
  type Layout,
} from '@word-finder/engine/rules';
import {
  CELL_COUNT,
  CENTER_CELL_INDEX,
  getNeighborIndexes,
} from '@word-finder/server/recognition/boardGrid';

import type { Random } from './random';

const MAX_PLACEMENT_ATTEMPTS = 600;

export interface PlacedTile {
  letter: string;
  value: number;
  isBlank: boolean;
}

export interface Position {
  layout: Layout;
  /** The tile on each cell, in row-major order. */
  cells: (PlacedTile | null)[];
  rack: PlacedTile[];
}

/** Returns a function that samples tiles of `language`, with rare letters oversampled. */
export function createTileSampler(
  random: Random,
  language: LanguageCode,
  blankRate: number,
): () => PlacedTile {
  const { letters, extraLetters, digraphs } = LANGUAGES[language];
  const { tileCounts, tileValues } = getRuleSet('classic', language);
  const alphabet = [...letters, ...extraLetters, ...extraLetters, ...digraphs, ...digraphs];
  return () => {
    const letter = random.nextBoolean(0.65)
      ? random.pickItem(alphabet)
      : random.pickKey(tileCounts);
    // Editions differ in their values, so the value must not identify the letter.
    const hasClassicValue = letter in tileValues && random.nextBoolean();
    const value = hasClassicValue
      ? tileValues[letter]
      : random.pickItem([1, 1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    return { letter, value, isBlank: random.nextBoolean(blankRate) };
  };
}

/** Returns the cell indexes of a horizontal or vertical word through `anchorIndex`. */
function pickWordIndexes(random: Random, anchorIndex: number): number[] {
  const length = random.nextInteger(2, 8);
  const isAcross = random.nextBoolean();
  const stride = isAcross ? 1 : BOARD_SIZE;
  const anchorOffset = isAcross ? anchorIndex % BOARD_SIZE : Math.floor(anchorIndex / BOARD_SIZE);
  const startOffset = Math.min(
    BOARD_SIZE - length,
    Math.max(0, anchorOffset - random.nextInteger(0, length - 1)),
  );
  return Array.from(
    { length },
    (_, index) => anchorIndex + (startOffset + index - anchorOffset) * stride,
  );
}

/** Returns cells in the shape of a crossword game. The letters do not spell words. */
export function createCells(random: Random, sampleTile: () => PlacedTile): Position['cells'] {
  const targetTileCount = random.nextBoolean(0.2)
    ? random.nextInteger(0, 30)
    : random.nextInteger(40, 102);
  const isConnected = random.nextBoolean(0.92);
  const occupiedIndexes = new Set<number>();

  for (
    let attempt = 0;
    attempt < MAX_PLACEMENT_ATTEMPTS && occupiedIndexes.size < targetTileCount;
    attempt++
  ) {
    let anchorIndex =
      occupiedIndexes.size === 0 ? CENTER_CELL_INDEX : random.pickItem([...occupiedIndexes]);
    if (!isConnected) {
      anchorIndex = random.nextInteger(0, CELL_COUNT - 1);
    } else if (occupiedIndexes.size > 0 && random.nextBoolean(0.3)) {
      anchorIndex = random.pickItem(getNeighborIndexes(anchorIndex));
    }
    const wordIndexes =
      !isConnected && random.nextBoolean(0.3)
        ? [anchorIndex]
        : pickWordIndexes(random, anchorIndex);
    const contactCount = wordIndexes
      .filter((index) => !occupiedIndexes.has(index))
      .flatMap(getNeighborIndexes)
      .filter((index) => occupiedIndexes.has(index) && !wordIndexes.includes(index)).length;
    // Each contact forms a cross-word, which makes a real play less likely.
    if (random.nextBoolean(0.35 ** contactCount)) {
      wordIndexes.forEach((index) => occupiedIndexes.add(index));
    }
  }
  return Array.from({ length: CELL_COUNT }, (_, index) =>
    occupiedIndexes.has(index) ? sampleTile() : null,
  );
}
