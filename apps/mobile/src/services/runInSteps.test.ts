import { runInSteps } from './runInSteps';

test('stops an endless computation when the signal aborts', async () => {
  const controller = new AbortController();
  function* generateSteps() {
    for (;;) {
      yield 0;
    }
  }

  const result = runInSteps(generateSteps(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('aborted');
});
