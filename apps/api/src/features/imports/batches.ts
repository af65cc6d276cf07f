import { setImmediate } from 'node:timers/promises';

/** Small enough that one batch occupies the event loop for only milliseconds. */
export const BATCH_SIZE = 1000;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Like `forEach`, but yields to the event loop after each batch. */
export async function forEachInBatches<Item>(
  items: Item[],
  handleItem: (item: Item) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    for (const item of batch) handleItem(item);
    await setImmediate();
  }
}
