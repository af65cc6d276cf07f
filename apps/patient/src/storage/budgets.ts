const KILOBYTE = 1000;

// Sizes are of JSON, which base64 enlarges by a third. With a full outbox, these budgets stay
// within Android's AsyncStorage limits of 6 MB in all and 2 MB an entry. See docs/limits.md.
export const MAX_CACHE_BYTES = 1500 * KILOBYTE;
export const MAX_CACHE_ENTRY_BYTES = 200 * KILOBYTE;
export const MAX_CACHE_ENTRY_COUNT = 200;
export const MAX_DRAFTS_BYTES = 500 * KILOBYTE;

export function measureJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Takes `items` in order, and skips each one that would raise the total above `maxBytes`. */
export function selectWithinBudget<Item>(
  items: Item[],
  maxBytes: number,
  getByteCount: (item: Item) => number,
): Item[] {
  const selectedItems: Item[] = [];
  let remainingBytes = maxBytes;
  for (const item of items) {
    const byteCount = getByteCount(item);
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    selectedItems.push(item);
  }
  return selectedItems;
}
