/** A resumable computation that yields its progress, from 0 to 1, every few milliseconds. */
export type Steps<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 1024;

export function runSteps<Result>(steps: Generator<unknown, Result, void>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` and maps its progress to the range from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

/** Calls `visit` with each index below `count`, one batch of indexes per step. */
export function* forEachIndex(count: number, visit: (index: number) => void): Steps<void> {
  for (let start = 0; start < count; start += BATCH_SIZE) {
    yield start / count;
    const end = Math.min(start + BATCH_SIZE, count);
    for (let index = start; index < end; index++) {
      visit(index);
    }
  }
}

/** Returns the concatenation of `getString(index)` for each index below `count`. */
export function* joinStrings(count: number, getString: (index: number) => string): Steps<string> {
  const batches: string[] = [];
  for (let start = 0; start < count; start += BATCH_SIZE) {
    yield start / count;
    const length = Math.min(BATCH_SIZE, count - start);
    batches.push(Array.from({ length }, (_, offset) => getString(start + offset)).join(''));
  }
  return batches.join('');
}

/** Returns `strings` in code unit order. A merge sort, because `Array.sort` cannot be suspended. */
export function* sortStrings(strings: readonly string[]): Steps<string[]> {
  if (strings.length <= BATCH_SIZE) {
    yield 0;
    return strings.slice().sort();
  }
  const middle = strings.length >> 1;
  const left = yield* scaleProgress(sortStrings(strings.slice(0, middle)), 0, 0.45);
  const right = yield* scaleProgress(sortStrings(strings.slice(middle)), 0.45, 0.9);
  return yield* scaleProgress(mergeSorted(left, right), 0.9, 1);
}

function* mergeSorted(left: string[], right: string[]): Steps<string[]> {
  const merged: string[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  yield* forEachIndex(left.length + right.length, () => {
    const isLeftNext =
      rightIndex === right.length ||
      (leftIndex < left.length && left[leftIndex] <= right[rightIndex]);
    merged.push(isLeftNext ? left[leftIndex++] : right[rightIndex++]);
  });
  return merged;
}
