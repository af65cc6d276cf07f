import { setImmediate } from 'node:timers/promises';

/** Small enough that one batch occupies the event loop for only milliseconds. */
export const BATCH_SIZE = 1000;
const ITEMS_PER_EVENT_LOOP_TURN = 200;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Yields to the event loop periodically, so that a long loop does not delay other requests. */
export async function* iterateWithoutBlocking<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let itemCount = 0;
  for (const item of items) {
    yield item;
    itemCount += 1;
    if (itemCount % ITEMS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
  }
}
