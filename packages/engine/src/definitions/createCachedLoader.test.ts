import { createCachedLoader } from './createCachedLoader';

test('evicts the least recently used key past its capacity', async () => {
  const load = jest.fn(async (key) => key);
  const loadCached = createCachedLoader(2, load);

  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await loadCached(key);
  }

  expect(load.mock.calls.flat()).toEqual(['a', 'b', 'c', 'b']);
});
