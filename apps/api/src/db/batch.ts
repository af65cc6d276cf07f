import DataLoader from 'dataloader';
import type { Database } from './database';
import { defineStatement } from './statements';

const MAX_BATCH_SIZE = 200;

/**
 * Makes the calls of one event-loop turn share a query, which saves a round trip per request under
 * load. Nothing is cached, and a query starts only after all of its calls, so no result is stale.
 * Each row that `selectRows` returns names the index of its input.
 */
export function defineBatchedQuery<Input, Row extends { inputIndex: number }>(
  selectRows: (db: Database, inputs: readonly Input[]) => Promise<Row[]>,
): (db: Database, input: Input) => Promise<Row[]> {
  async function runBatch(db: Database, inputs: readonly Input[]): Promise<Row[][]> {
    const rowsByInput = inputs.map((): Row[] => []);
    for (const row of await selectRows(db, inputs)) rowsByInput[row.inputIndex]?.push(row);
    return rowsByInput;
  }

  const getLoader = defineStatement(
    (db) =>
      new DataLoader((inputs: readonly Input[]) => runBatch(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (db, input) => getLoader(db).load(input);
}
