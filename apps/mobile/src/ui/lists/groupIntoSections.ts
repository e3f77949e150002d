import type { ListSection } from './CardList';

/** Returns one section for each distinct key, in the order of the keys' first occurrences. */
export function groupIntoSections<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getTitle: (key: Key) => string,
): ListSection<Item>[] {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const sectionItems = itemsByKey.get(key) ?? [];
    sectionItems.push(item);
    itemsByKey.set(key, sectionItems);
  }
  return [...itemsByKey].map(([key, sectionItems]) => ({
    title: getTitle(key),
    items: sectionItems,
  }));
}
