/** Consecutive steps run for about one frame before rendering and input get the thread. */
const TIME_SLICE_MS = 24;

interface StepOptions<Progress> {
  signal: AbortSignal;
  onProgress?(progress: Progress): void;
}

/** Runs `steps` to completion without blocking the JavaScript thread. Rejects if `signal` aborts. */
export async function runInSteps<Progress, Result>(
  steps: Generator<Progress, Result>,
  { signal, onProgress }: StepOptions<Progress>,
): Promise<Result> {
  for (;;) {
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) {
      throw new Error('The signal aborted before the last step.');
    }

    const deadline = Date.now() + TIME_SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) {
      step = steps.next();
    }

    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
  }
}
