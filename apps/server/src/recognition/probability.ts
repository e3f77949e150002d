export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

export function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Scales `weights` so that their sum is 1. */
export function normalizeWeights(weights: readonly number[]): number[] {
  const sum = getSum(weights);
  return weights.map((weight) => weight / sum);
}

export function applySoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  return normalizeWeights(logits.map((logit) => Math.exp(logit - maxLogit)));
}

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Returns the weighted mean of `vectors`, which are of one length. */
export function averageVectors(
  vectors: readonly (readonly number[])[],
  weights: readonly number[] = vectors.map(() => 1),
): number[] {
  const fractions = normalizeWeights(weights);
  return vectors[0].map((_, component) =>
    getSum(vectors.map((vector, index) => fractions[index] * vector[component])),
  );
}
