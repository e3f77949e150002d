import { CENTER_CELL_INDEX } from '@word-finder/server/recognition/boardGrid';
import {
  CELL_KINDS,
  LETTER_CLASSES,
  PREMIUM_CLASSES,
  type CellKind,
} from '@word-finder/server/recognition/cellClasses';
import { cropCell, type CellRegion } from '@word-finder/server/recognition/cellCrop';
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

export interface CellSample {
  image: RgbImage;
  labels: [
    kind: number,
    letter: number,
    premium: number,
    quarterTurns: number,
    isScreenshot: number,
  ];
}

function getKind(tile: PlacedTile | null, blankKind: CellKind): CellKind {
  if (!tile) {
    return 'empty';
  }
  return tile.isBlank ? blankKind : 'letter';
}

function getTileLabels(
  tile: PlacedTile | null,
  blankKind: CellKind,
): [kind: number, letter: number] {
  const kind = getKind(tile, blankKind);
  return [
    CELL_KINDS.indexOf(kind),
    tile && kind !== 'blank' ? LETTER_CLASSES.indexOf(tile.letter) : NO_LABEL,
  ];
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
  const cropWithError = ({ x, y, size }: CellRegion): RgbImage =>
    cropCell(pyramid, scene.boardToImage, {
      x: x + size * random.nextGaussian(locatorError),
      y: y + size * random.nextGaussian(locatorError),
      size: size * (1 + random.nextGaussian(0.04)),
    });

  const boardSamples = scene.cells.map((cell, index): CellSample => {
    const tile = scene.position.cells[index];
    const showsPremium = isScreenshot && !tile && index !== CENTER_CELL_INDEX;
    return {
      image: cropWithError({ ...cell, size: 1 }),
      labels: [
        ...getTileLabels(tile, isScreenshot ? 'assignedBlank' : 'blank'),
        showsPremium ? PREMIUM_CLASSES.indexOf(premiumSymbols[index]) : NO_LABEL,
        cell.quarterTurns,
        Number(isScreenshot),
      ],
    };
  });
  const rackSamples = scene.rackSlots
    .filter((slot) => containsPoint(pyramid[0], projectPoint(scene.boardToImage, slot)))
    .map((slot): CellSample => ({
      image: cropWithError(slot),
      labels: [...getTileLabels(slot.tile, 'blank'), NO_LABEL, 0, 1],
    }));
  return [...boardSamples, ...rackSamples];
}
