import { runInTimeSlices } from './scheduling';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('pauses at the first opportunity after each time slice', () => {
  function* compute() {
    for (let stepIndex = 0; stepIndex < 7; stepIndex++) {
      jest.advanceTimersByTime(10);
      yield;
    }
  }

  const pauseTimesMs = Array.from(runInTimeSlices(compute()), () => Date.now());

  expect(pauseTimesMs).toEqual([30, 60]);
});
