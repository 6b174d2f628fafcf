const encoder = new TextEncoder();
const byteCountByItem = new WeakMap<object, number>();

/** Returns the UTF-8 size of an immutable `item` as JSON, plus one byte for its separator. */
export function measureItem(item: object): number {
  let byteCount = byteCountByItem.get(item);
  if (byteCount === undefined) {
    byteCount = encoder.encode(JSON.stringify(item)).length + 1;
    byteCountByItem.set(item, byteCount);
  }
  return byteCount;
}

/** Returns the UTF-8 size of a non-empty `items` as a JSON array. */
function measureList(items: readonly object[]): number {
  return items.reduce((byteCount: number, item) => byteCount + measureItem(item), 1);
}

/**
 * Removes items until `items` is within both limits, in the order that `getEvictionOrder` returns.
 * Returns `items` itself if it already is.
 */
export function evictToFit<Item extends object>(
  items: Item[],
  limits: { maxCount: number; maxBytes: number },
  getEvictionOrder: () => Item[],
): Item[] {
  let excessCount = items.length - limits.maxCount;
  let excessBytes = measureList(items) - limits.maxBytes;
  if (excessCount <= 0 && excessBytes <= 0) return items;

  const evictedItems = new Set<Item>();
  for (const item of getEvictionOrder()) {
    if (excessCount <= 0 && excessBytes <= 0) break;
    evictedItems.add(item);
    excessCount -= 1;
    excessBytes -= measureItem(item);
  }
  return items.filter((item) => !evictedItems.has(item));
}
