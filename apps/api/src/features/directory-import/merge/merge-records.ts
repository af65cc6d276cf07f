import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';

const CONTENT_COLUMNS = [
  'kind',
  'name',
  'specialty',
  'location_key',
  'building_key',
  'address',
  'city',
  'country',
  'phone',
  'time_zone',
];
const VALUE_COLUMNS = ['revision', ...CONTENT_COLUMNS];

function listColumns(columns: string[], tableAlias?: string) {
  return sql.raw(columns.map((column) => (tableAlias ? `${tableAlias}.${column}` : column)).join());
}

/**
 * Creates the temporary table `changed_records` from `staged_rows`: the newest row of each NPI, if
 * it differs from the stored record and is not older. `sort_index` numbers them by name.
 */
async function selectChangedRecords(transaction: Database): Promise<number> {
  const hasNewContent = sql`
    (${listColumns(CONTENT_COLUMNS, 'staged')})
    is distinct from (${listColumns(CONTENT_COLUMNS, 'stored')})`;
  const { rowCount } = await transaction.execute(sql`
    create temporary table changed_records on commit drop as
    select staged.*, stored.location_key as previous_location_key, providers.id as provider_id,
      ${hasNewContent} as has_new_content,
      row_number() over (order by staged.name collate "C") as sort_index
    from (
      select distinct on (npi) * from staged_rows order by npi, revision desc, row_number desc
    ) as staged
    left join nppes_records as stored on stored.npi = staged.npi
    left join providers on providers.npi = staged.npi and providers.source = 'directory'
    where stored.npi is null
      or staged.revision > stored.revision
      or (staged.revision = stored.revision and ${hasNewContent})`);
  await transaction.execute(sql`create index on changed_records (sort_index)`);
  await transaction.execute(sql`analyze changed_records`);
  return rowCount ?? 0;
}

/** Saves the changed records in `nppes_records`, and returns their count. */
export async function mergeRecords(transaction: Database): Promise<number> {
  await transaction.execute(sql`analyze staged_rows (npi)`);
  const changedCount = await selectChangedRecords(transaction);
  await transaction.execute(sql`
    insert into nppes_records (npi, ${listColumns(VALUE_COLUMNS)})
    select npi, ${listColumns(VALUE_COLUMNS)} from changed_records
    on conflict (npi) do update
    set (${listColumns(VALUE_COLUMNS)}) = (${listColumns(VALUE_COLUMNS, 'excluded')})`);
  await transaction.execute(sql`analyze nppes_records (kind, location_key)`);
  return changedCount;
}
