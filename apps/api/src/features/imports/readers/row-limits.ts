import { setImmediate } from 'node:timers/promises';
import { InvalidFileError } from './errors';

/** The row count of a full worksheet, which some programs export with all its empty rows. */
export const MAX_ROW_COUNT = 1_048_576;
const ROWS_PER_EVENT_LOOP_TURN = 200;

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new InvalidFileError(
    `The file has more than ${MAX_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
  );
}

/** Yields to the event loop periodically, so that a long loop does not delay other requests. */
export async function* iterateWithoutBlocking<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let itemCount = 0;
  for (const item of items) {
    yield item;
    itemCount += 1;
    if (itemCount % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
  }
}
