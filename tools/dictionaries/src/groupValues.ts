/** Maps each key of `entries` to its values, in order. */
export function groupValues<Key, Value>(entries: readonly [Key, Value][]): Map<Key, Value[]> {
  const valuesByKey = new Map<Key, Value[]>();
  for (const [key, value] of entries) {
    const values = valuesByKey.get(key) ?? [];
    values.push(value);
    valuesByKey.set(key, values);
  }
  return valuesByKey;
}
