import { CENTER_CELL_INDEX } from '@word-finder/server/recognition/boardGrid';
import {
  CELL_KINDS,
  LETTER_CLASSES,
  PREMIUM_CLASSES,
  VALUE_CLASSES,
} from '@word-finder/server/recognition/cellClasses';
import {
  cropCell,
  TILE_FACE_SIZE,
  type CellRegion,
} from '@word-finder/server/recognition/cellCrop';
import { projectPoint } from '@word-finder/server/recognition/geometry';
import {
  containsPoint,
  type ImagePyramid,
  type RgbImage,
} from '@word-finder/server/recognition/imageWarp';

import type { PlacedTile } from '../position';
import type { Random } from '../random';
import type { Scene } from '../scene';

/** The class index of a label that does not apply. The training losses ignore it. */
const NO_LABEL = -1;

interface CellSample {
  image: RgbImage;
  labels: [
    kind: number,
    letter: number,
    premium: number,
    quarterTurns: number,
    isScreenshot: number,
  ];
}

interface ValueSample {
  image: RgbImage;
  labels: [value: number];
}

function getTileLabels(
  tile: PlacedTile | null,
  blankShowsLetter: boolean,
): [kind: number, letter: number] {
  if (!tile) {
    return [CELL_KINDS.indexOf('empty'), NO_LABEL];
  }
  return tile.isBlank && !blankShowsLetter
    ? [CELL_KINDS.indexOf('blank'), NO_LABEL]
    : [CELL_KINDS.indexOf('letter'), LETTER_CLASSES.indexOf(tile.letter)];
}

/** Moves and resizes `region` as an error of the locator would. */
function jitterRegion(
  random: Random,
  { x, y, size }: CellRegion,
  standardDeviation: number,
): CellRegion {
  return {
    x: x + size * random.nextGaussian(standardDeviation),
    y: y + size * random.nextGaussian(standardDeviation),
    size: size * (1 + random.nextGaussian(0.04)),
  };
}

/** Returns a labelled crop of each cell in row-major order, then of each visible rack slot. */
export function createCellSamples(
  random: Random,
  scene: Scene,
  pyramid: ImagePyramid,
): CellSample[] {
  const isScreenshot = scene.kind !== 'photo';
  const premiumSymbols = scene.position.layout.join('');
  const locatorError = random.nextLogUniform(0.015, 0.09);
  const cropRegion = (region: CellRegion): RgbImage =>
    cropCell(pyramid, scene.boardToImage, jitterRegion(random, region, locatorError));

  const boardSamples = scene.cells.map((cell, index): CellSample => {
    const tile = scene.position.cells[index];
    const showsPremium = isScreenshot && !tile && index !== CENTER_CELL_INDEX;
    return {
      image: cropRegion({ ...cell, size: 1 }),
      labels: [
        ...getTileLabels(tile, isScreenshot),
        showsPremium ? PREMIUM_CLASSES.indexOf(premiumSymbols[index]) : NO_LABEL,
        cell.quarterTurns,
        Number(isScreenshot),
      ],
    };
  });
  const rackSamples = scene.rackSlots
    .filter((slot) => containsPoint(pyramid[0], projectPoint(scene.boardToImage, slot)))
    .map((slot): CellSample => ({
      image: cropRegion(slot),
      labels: [...getTileLabels(slot.tile, false), NO_LABEL, 0, 1],
    }));
  return [...boardSamples, ...rackSamples];
}

/** Returns a labelled crop of the face of each tile on a screenshot's board. */
export function createValueSamples(
  random: Random,
  scene: Scene,
  pyramid: ImagePyramid,
): ValueSample[] {
  return scene.cells.flatMap(({ x, y, displayedValue }): ValueSample[] => {
    if (displayedValue === undefined) {
      return [];
    }
    const region = jitterRegion(random, { x, y, size: TILE_FACE_SIZE }, 0.035);
    return [
      {
        image: cropCell(pyramid, scene.boardToImage, region),
        labels: [VALUE_CLASSES.indexOf(displayedValue)],
      },
    ];
  });
}
