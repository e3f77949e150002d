import { LAYOUTS, type Layout } from '@word-finder/engine/rules';

import { getColorDistance } from './appearance';
import { CENTER_CELL_INDEX, splitIntoRows } from './boardGrid';
import { PREMIUM_CLASSES } from './cellClasses';
import type { CellPrediction } from './models';
import { averageVectors, findMaxIndex, getSum } from './probability';

/** The frequency of each of `PREMIUM_CLASSES` on a shuffled board. */
const SHUFFLED_FREQUENCIES = [0.72, 0.1, 0.08, 0.06, 0.04];
/** Bounds the influence of one misread square. */
const MIN_PROBABILITY = 0.002;
const MAX_COLOR_DISTANCE = 0.1;

function isPlain({ premiumProbabilities: [plainProbability] }: CellPrediction): boolean {
  return plainProbability > 0.5;
}

/** Returns the input of `readLayout`. Premium squares of one color share their probabilities. */
export function poolSquares(squares: readonly (CellPrediction | null)[]): (number[] | null)[] {
  const visibleSquares = squares.filter((square) => square !== null);
  const poolProbabilities = (square: CellPrediction): number[] =>
    averageVectors(
      visibleSquares
        .filter((other) => isPlain(other) === isPlain(square))
        .filter((other) => getColorDistance(square, other) < MAX_COLOR_DISTANCE)
        .map((other) => other.premiumProbabilities),
    );
  return squares.map((square) => square && poolProbabilities(square));
}

/**
 * Returns the standard layout that explains the visible squares, or else the squares as read.
 *
 * `squares` holds each cell's probabilities of `PREMIUM_CLASSES`, or `null` if a tile covers it.
 */
export function readLayout(squares: readonly (readonly number[] | null)[]): Layout {
  // The centre square shows an emblem, whatever its premium.
  const visibleSquares = squares.with(CENTER_CELL_INDEX, null);
  const getLogLikelihood = (
    getProbability: (square: readonly number[], index: number) => number,
  ): number =>
    getSum(
      visibleSquares.map((square, index) =>
        square ? Math.log(Math.max(MIN_PROBABILITY, getProbability(square, index))) : 0,
      ),
    );

  const layouts = Object.values(LAYOUTS);
  const logLikelihoods = layouts.map((layout) => {
    const symbols = layout.join('');
    return getLogLikelihood((square, index) => square[PREMIUM_CLASSES.indexOf(symbols[index])]);
  });
  const shuffledLogLikelihood = getLogLikelihood((square) =>
    getSum(square.map((probability, index) => probability * SHUFFLED_FREQUENCIES[index])),
  );
  if (Math.max(...logLikelihoods) > shuffledLogLikelihood) {
    return layouts[findMaxIndex(logLikelihoods)];
  }
  const symbols = visibleSquares.map((square) =>
    square ? PREMIUM_CLASSES[findMaxIndex(square)] : '.',
  );
  return splitIntoRows(symbols).map((row) => row.join(''));
}
