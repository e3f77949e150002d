const START_TIME = '2030-03-10T12:00:00.000Z';

/** Freezes `Date` at `START_TIME`. Timers stay real, because sockets and the database need them. */
export function freezeClock() {
  jest.useFakeTimers({
    now: Date.parse(START_TIME),
    doNotFake: [
      'hrtime',
      'performance',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

export function setClock(timestamp) {
  jest.setSystemTime(new Date(timestamp).getTime());
}

export function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}
