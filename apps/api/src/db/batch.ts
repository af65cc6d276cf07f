import DataLoader from 'dataloader';
import type { Database } from './database';
import { defineStatement } from './statements';

const MAX_BATCH_SIZE = 200;

interface BatchStatement<Row> {
  /** `inputs` is a JSON array of objects, each with its `index`, which its rows repeat. */
  execute(parameters: { inputs: string }): Promise<(Row & { inputIndex: number })[]>;
}

async function executeBatch<Row>(statement: BatchStatement<Row>, inputs: readonly object[]) {
  const indexedInputs = inputs.map((input, index) => ({ index, ...input }));
  const rows = await statement.execute({ inputs: JSON.stringify(indexedInputs) });
  const rowsByInput = inputs.map((): Row[] => []);
  for (const row of rows) rowsByInput[row.inputIndex]?.push(row);
  return rowsByInput;
}

/**
 * Makes the calls of one event-loop turn share a statement, which saves a round trip per request
 * under load. Nothing is cached and a statement starts after all of its calls, so no result is stale.
 */
export function defineBatchedStatement<Input extends object, Row>(
  buildStatement: (db: Database) => BatchStatement<Row>,
): (db: Database, input: Input) => Promise<Row[]> {
  const getLoader = defineStatement((db) => {
    const statement = buildStatement(db);
    return new DataLoader((inputs: readonly Input[]) => executeBatch(statement, inputs), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
  });
  return (db, input) => getLoader(db).load(input);
}
