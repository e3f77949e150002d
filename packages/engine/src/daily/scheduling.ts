/** A computation that yields wherever it can be paused. */
export type Pausable<Result> = Generator<void, Result, void>;

const TIME_SLICE_MS = 25;

/** Concatenates the results of `transform` on each chunk of `items`, pausing after each. */
export function* flatMapChunks<Item, Result>(
  items: readonly Item[],
  chunkSize: number,
  transform: (chunk: Item[]) => Result[],
): Pausable<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    results.push(...transform(items.slice(startIndex, startIndex + chunkSize)));
    yield;
  }
  return results;
}

/** Pauses `computation` only once per `TIME_SLICE_MS`, because each pause costs the app a frame. */
export function* runInTimeSlices<Result>(computation: Pausable<Result>): Pausable<Result> {
  let sliceStartMs = Date.now();
  let step = computation.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      yield;
      sliceStartMs = Date.now();
    }
    step = computation.next();
  }
  return step.value;
}
