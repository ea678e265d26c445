/** The index of the first item for which isBefore is false. items is partitioned by isBefore. */
export function findPartitionIndex<Item>(items: Item[], isBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The items whose key equals key. sortedItems is sorted by getKey. */
export function findItemsByKey<Item>(
  sortedItems: Item[],
  getKey: (item: Item) => string,
  key: string,
): Item[] {
  const start = findPartitionIndex(sortedItems, item => getKey(item) < key);
  let end = start;
  while (end < sortedItems.length && getKey(sortedItems[end]) === key) {
    end++;
  }
  return sortedItems.slice(start, end);
}
