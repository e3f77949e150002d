import { BOARD_SIZE } from '@word-finder/engine/rules';

import { CELL_CENTERS, CELL_COUNT, getCellIndex } from './boardGrid';
import { alignWithImage, type BoardLocation } from './boardLocation';
import {
  chainHomographies,
  createScaling,
  createTranslation,
  fitHomography,
  invertHomography,
  projectPoint,
  type Homography,
  type Point,
} from './geometry';
import { selectGridWindow, type GridWindow } from './gridWindow';
import { findPeaks, sampleHeatmap, type Peak } from './heatmap';
import { containsPoint, type ImagePyramid } from './imageWarp';
import { findLattice, matchPeaks, type LatticeMatch } from './lattice';
import { inspectView, type LocatorView } from './locatorView';

/** The square roots of the pixel counts at which the image is searched. Small boards need more. */
const SEARCH_SIZES_PIXELS = [448, 672, 896];
const RECTIFIED_PIXELS_PER_CELL = 20;
const RECTIFIED_BORDER_CELLS = 2.5;
const REFINEMENT_COUNT = 2;
const MIN_PEAK_SCORE = 0.2;
/** Wide enough for the top of a tile that is seen from a low angle. */
const MATCH_TOLERANCE_CELLS = 0.45;
const MIN_MATCH_COUNT = 50;
const MIN_MATCH_RATE = 0.8;
const MIN_WINDOW_MARGIN = 3;
/** A corner may be missing from the image. Its cells are reported as uncertain. */
const MAX_HIDDEN_CELL_COUNT = 6;

interface Detection {
  /** Cell centres in image coordinates. */
  peaks: Peak[];
  getEvidence: (imagePoint: Point) => number;
}

interface GridFit extends GridWindow {
  matches: LatticeMatch[];
}

async function detectCells(pyramid: ImagePyramid, view: LocatorView): Promise<Detection> {
  const { cellCenters, gridArea, heatmapToPlane } = await inspectView(pyramid, view);
  const heatmapToImage = chainHomographies(heatmapToPlane, view.planeToImage);
  const imageToHeatmap = invertHomography(heatmapToImage);
  return {
    peaks: findPeaks(cellCenters, MIN_PEAK_SCORE).map((peak) => ({
      ...peak,
      ...projectPoint(heatmapToImage, peak),
    })),
    // Beyond the image the evidence is neutral, so a cut-off grid extends there, not onto its frame.
    getEvidence: (point) =>
      containsPoint(pyramid[0], point)
        ? 2 * sampleHeatmap(gridArea, projectPoint(imageToHeatmap, point)) - 1
        : 0,
  };
}

function fitGrid({ peaks, getEvidence }: Detection, latticeToImage: Homography): GridFit | null {
  const { boardToImage, margin } = selectGridWindow(latticeToImage, getEvidence);
  const matches = matchPeaks(peaks, boardToImage, MATCH_TOLERANCE_CELLS).filter(({ source }) =>
    containsPoint({ width: BOARD_SIZE, height: BOARD_SIZE }, source),
  );
  return matches.length < MIN_MATCH_COUNT
    ? null
    : { boardToImage: fitHomography(matches), margin, matches };
}

/** Fits the grid again on a rectified view, in which cells have the locator's best size and shape. */
async function refineGrid(
  pyramid: ImagePyramid,
  { boardToImage }: GridFit,
): Promise<GridFit | null> {
  const detection = await detectCells(pyramid, {
    x: -RECTIFIED_BORDER_CELLS,
    y: -RECTIFIED_BORDER_CELLS,
    width: BOARD_SIZE + 2 * RECTIFIED_BORDER_CELLS,
    height: BOARD_SIZE + 2 * RECTIFIED_BORDER_CELLS,
    planeToImage: boardToImage,
    pixelsPerUnit: RECTIFIED_PIXELS_PER_CELL,
  });
  const centerOffset = Math.floor(BOARD_SIZE / 2);
  return fitGrid(
    detection,
    chainHomographies(createTranslation(centerOffset, centerOffset), boardToImage),
  );
}

async function findGrid(pyramid: ImagePyramid, searchSizePixels: number): Promise<GridFit | null> {
  const { width, height } = pyramid[0];
  const detection = await detectCells(pyramid, {
    x: 0,
    y: 0,
    width,
    height,
    planeToImage: createScaling(1),
    pixelsPerUnit: searchSizePixels / Math.sqrt(width * height),
  });
  const latticeToImage = findLattice(detection.peaks);
  let fit = latticeToImage && fitGrid(detection, latticeToImage);
  for (let count = 0; fit && count < REFINEMENT_COUNT; count++) {
    fit = await refineGrid(pyramid, fit);
  }
  return fit;
}

function createLocation({ boardToImage, matches }: GridFit): BoardLocation {
  const imageToBoard = invertHomography(boardToImage);
  const cellCenters = [...CELL_CENTERS];
  for (const { source, target } of matches) {
    cellCenters[getCellIndex(source)] = projectPoint(imageToBoard, target);
  }
  return alignWithImage({ boardToImage, cellCenters });
}

/** Finds a whole 15×15 grid, or returns the reason that there is none. */
export async function locateBoard(
  pyramid: ImagePyramid,
): Promise<BoardLocation | 'noBoard' | 'boardCutOff'> {
  let isCutOff = false;
  for (const searchSizePixels of SEARCH_SIZES_PIXELS) {
    const fit = await findGrid(pyramid, searchSizePixels);
    if (!fit) {
      continue;
    }
    const visibleCellCount = CELL_CENTERS.filter((center) =>
      containsPoint(pyramid[0], projectPoint(fit.boardToImage, center)),
    ).length;
    if (fit.matches.length < MIN_MATCH_RATE * visibleCellCount) {
      continue;
    }
    if (CELL_COUNT - visibleCellCount > MAX_HIDDEN_CELL_COUNT) {
      isCutOff = true;
    } else if (fit.margin >= MIN_WINDOW_MARGIN) {
      return createLocation(fit);
    }
  }
  return isCutOff ? 'boardCutOff' : 'noBoard';
}
