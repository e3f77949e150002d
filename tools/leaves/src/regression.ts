import { Matrix, solve } from 'ml-matrix';

export interface Sample {
  /** A name that occurs `n` times gives its feature the value `n`. */
  features: readonly string[];
  target: number;
}

/** Returns the weight of a feature. A feature that no sample has gets the weight 0. */
export type Model = (featureName: string) => number;

/** Fits a linear model by ridge regression. `getPenalty` gives the positive L2 penalty of a feature. */
export function fitModel(
  samples: readonly Sample[],
  getPenalty: (featureName: string) => number,
): Model {
  const featureNames = [...new Set(samples.flatMap(({ features }) => features))];
  const indexesByName = Object.fromEntries(featureNames.map((name, index) => [name, index]));
  const gramMatrix = Matrix.diag(featureNames.map(getPenalty)).to2DArray();
  const targetSums = featureNames.map(() => 0);

  for (const { features, target } of samples) {
    const indexes = features.map((name) => indexesByName[name]);
    for (const row of indexes) {
      targetSums[row] += target;
      for (const column of indexes) {
        gramMatrix[row][column]++;
      }
    }
  }

  const weights = solve(gramMatrix, Matrix.columnVector(targetSums)).to1DArray();
  return (featureName) => weights[indexesByName[featureName]] ?? 0;
}
