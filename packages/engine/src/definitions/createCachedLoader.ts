/**
 * Wraps `load` in a least-recently-used cache of `capacity` keys. Concurrent calls with one key
 * share one promise, and a rejected promise is evicted so that the next call retries.
 */
export function createCachedLoader<Value>(
  capacity: number,
  load: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const promises = new Map<string, Promise<Value>>();

  function startLoad(key: string): Promise<Value> {
    const promise = load(key);
    promise.catch(() => promises.delete(key));
    return promise;
  }

  return (key) => {
    const promise = promises.get(key) ?? startLoad(key);
    promises.delete(key);
    promises.set(key, promise);
    if (promises.size > capacity) {
      const [oldestKey] = promises.keys();
      promises.delete(oldestKey);
    }
    return promise;
  };
}
