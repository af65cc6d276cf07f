import { sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { describe, expect } from 'vitest';
import { defineBatchedQuery } from '../../src/db/batch/query';
import { defineBatchedUpdate, updatedCalls } from '../../src/db/batch/update';
import { selectJson } from '../../src/db/json';
import { bind } from '../../src/db/statements';
import { test as baseTest } from '../support/fixtures';
import { runConcurrently } from '../support/responses';

const counters = pgTable('counters', { id: text().primaryKey(), value: integer().notNull() });

const test = baseTest.extend({
  db: async ({ api }, provide) => {
    await api.queryRows(`
      create table counters (id text primary key, value integer not null check (value >= 0));
      create table additions (counter_id text, total integer);
      insert into counters values ('a', 10), ('b', 20), ('c', 30)`);
    await provide(api.db);
    await api.queryRows('drop table counters, additions');
  },
});

const transactionId = sql`pg_current_xact_id()::text`;

const selectCountersAbove = defineBatchedQuery(
  'select_counters_above',
  { minimum: 'integer' },
  selectJson(
    { id: counters.id, transactionId },
    sql`from ${counters} where ${counters.value} > ${bind('minimum')} order by ${counters.id} desc`,
  ),
);

const addToCounter = defineBatchedUpdate({
  name: 'add_to_counter',
  parameterTypes: { counterId: 'text', amount: 'integer' },
  table: counters,
  rowId: bind('counterId'),
  condition: sql`${bind('amount')} <> 0`,
  changes: { value: sql`${counters.value} + ${bind('amount')}` },
  returning: { total: counters.value, transactionId },
  inserts: {
    addition: sql`
      insert into additions select ${bind('counterId')}, ${bind('total')} from ${updatedCalls}`,
  },
});

function startAdditions(db, amountsByCounter) {
  return Object.entries(amountsByCounter).map(([counterId, amount]) =>
    addToCounter(db, { counterId, amount }),
  );
}

describe('concurrent queries', () => {
  const startQueries = (db, minimums) =>
    minimums.map((minimum) => selectCountersAbove(db, { minimum }));

  test('share one statement', async ({ db }) => {
    const [[first], [second]] = await Promise.all(startQueries(db, [25, 5]));

    expect(first.transactionId).toBe(second.transactionId);
  });

  test('each receive their own rows, in order', async ({ db }) => {
    const results = await Promise.all(startQueries(db, [15, 99, 25]));

    expect(results).toMatchObject([[{ id: 'c' }, { id: 'b' }], [], [{ id: 'c' }]]);
  });

  test('succeed beside one with a value that PostgreSQL refuses', async ({ db }) => {
    const results = await Promise.allSettled(startQueries(db, [25, 'text']));

    expect(results).toMatchObject([{ value: [{ id: 'c' }] }, { status: 'rejected' }]);
  });
});

describe('concurrent updates', () => {
  test('share one commit', async ({ db }) => {
    const [first, second] = await Promise.all(startAdditions(db, { a: 1, b: 2 }));

    expect(first.transactionId).toBe(second.transactionId);
  });

  test('each receive their own row, or null if the condition is false', async ({ db }) => {
    const results = await Promise.all(startAdditions(db, { c: 3, b: 0, a: 1 }));

    expect(results).toMatchObject([{ total: 33 }, null, { total: 11 }]);
  });

  test('of one row each apply once', async ({ api, db }) => {
    await runConcurrently(3, () => addToCounter(db, { counterId: 'a', amount: 1 }));

    const additions = await api.queryRows('select total from additions order by total');
    expect(additions).toEqual([{ total: 11 }, { total: 12 }, { total: 13 }]);
  });

  test('apply once beside one that violates a constraint', async ({ db }) => {
    const results = await Promise.allSettled(startAdditions(db, { a: 1, b: -99 }));

    expect(results).toMatchObject([{ value: { total: 11 } }, { status: 'rejected' }]);
  });

  test('wait only for the lock on their own row', async ({ db }) => {
    const { lockedUpdate } = await db.transaction(async (transaction) => {
      await transaction.execute(sql`update counters set value = 100 where id = 'a'`);
      const [lockedUpdate, unlockedUpdate] = startAdditions(db, { a: 1, b: 2 });
      expect(await unlockedUpdate).toMatchObject({ total: 22 });
      return { lockedUpdate };
    });

    expect(await lockedUpdate).toMatchObject({ total: 101 });
  });
});
