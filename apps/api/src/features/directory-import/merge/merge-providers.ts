import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { buildIdExpression } from '../../../db/ids';
import { getOnlyRow } from '../../../db/statements';
import { isDuplicateEntry } from '../../providers/duplicate-entries';
import type { ProviderCounts } from '../row-report';

const RECORDS_PER_STATEMENT = 20_000;

/**
 * Applies `changed_records` to the directory's providers. Writing them in name order keeps the
 * rows that a search reads together on few pages.
 */
export async function mergeProviders(
  transaction: Database,
  changedCount: number,
  onProgress: (fraction: number) => void,
): Promise<void> {
  await transaction.execute(sql`
    update providers set active = false
    where active and id in (select provider_id from changed_records where kind <> 'person')`);

  for (let offset = 0; offset < changedCount; offset += RECORDS_PER_STATEMENT) {
    onProgress(offset / changedCount);
    const changedPeople = sql`(
      select person.*, practice.id as practice_id, practice.name as practice_name,
        practice.city as practice_city
      from changed_records as person, lateral (
        select id, name, city from practices where location_key = person.location_key limit 1
      ) as practice
      where kind = 'person' and has_new_content
        and sort_index between ${offset + 1} and ${offset + RECORDS_PER_STATEMENT}) as person`;
    // An upsert would build the search text and the generated columns of an updated row twice.
    await transaction.execute(sql`
      update providers
      set (practice_id, name, specialty, active) =
        (person.practice_id, person.name, person.specialty, true)
      from ${changedPeople}
      where person.provider_id is not null and providers.id = person.provider_id`);
    await transaction.execute(sql`
      insert into providers (id, practice_id, npi, name, specialty, subscribed, source, search_text)
      select ${buildIdExpression('provider')}, practice_id, npi, name, specialty, false, 'directory',
        build_provider_search_text(name, specialty, practice_name, practice_city)
      from ${changedPeople}
      where provider_id is null
      order by sort_index`);
  }
  // Until autovacuum ran, every search would scan the pending list and use outdated statistics.
  await transaction.execute(sql`select gin_clean_pending_list('providers_search')`);
  await transaction.execute(sql`analyze providers`);
}

/** Counts the file's NPIs that have a directory entry, except duplicates of a practice's own. */
export async function countProviders(transaction: Database): Promise<ProviderCounts> {
  const { rows } = await transaction.execute<ProviderCounts>(sql`
    select
      count(*) filter (where has_new_content and provider_id is null)::integer as created,
      count(*) filter (where has_new_content and provider_id is not null)::integer as updated,
      count(*) filter (where has_new_content is not true)::integer as unchanged
    from providers
    join practices on practices.id = providers.practice_id
    left join changed_records on changed_records.npi = providers.npi
    where providers.source = 'directory'
      and providers.npi in (select npi from staged_rows)
      and not ${isDuplicateEntry}`);
  return getOnlyRow(rows);
}
