/** Returns the `count` items of highest score in descending order. Ties keep the order of `items`. */
export function selectHighest<Item>(
  items: readonly Item[],
  count: number,
  getScore: (item: Item) => number,
): Item[] {
  const selectedItems: Item[] = [];
  const scores: number[] = [];
  items.forEach((item) => {
    const score = getScore(item);
    let index = scores.length;
    while (index > 0 && scores[index - 1] < score) {
      index--;
    }
    if (index < count) {
      selectedItems.splice(index, 0, item);
      scores.splice(index, 0, score);
    }
    if (scores.length > count) {
      selectedItems.pop();
      scores.pop();
    }
  });
  return selectedItems;
}
