import { onTestFinished, vi } from 'vitest';

/** Until the test ends, each insert into `table` fails with an error that quotes the row. */
export async function failInserts(api, table, rowCondition = 'true') {
  await api.queryRows(`
    create function fail_insert() returns trigger language plpgsql
      as $$ begin raise exception 'injected failure: %', new; end $$;
    create trigger fail_insert before insert on ${table}
      for each row when (${rowCondition}) execute function fail_insert()`);
  // The test API prints every server error, and this one is expected.
  const printError = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(async () => {
    printError.mockRestore();
    await api.queryRows('drop function fail_insert cascade');
  });
}
