import type { Page, PageQuery, StaffProvider } from '@portal/domain';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { bind, defineStatement } from '../../db/statements';
import { ApiError } from '../../http/api-error';
import { practiceColumns } from '../practices/practices';
import { isDuplicateEntry } from './duplicate-entries';

export const isListed = sql`(${providers.active} and not ${isDuplicateEntry})`;
export const isSubscribed = sql<boolean>`(${providers.active} and ${providers.subscribed} and ${practices.subscribed})`;

export const providerColumns = {
  id: providers.id,
  name: providers.name,
  specialty: providers.specialty,
  practiceId: providers.practiceId,
  subscribed: isSubscribed,
  practice: practiceColumns,
};

export const staffProviderColumns = {
  ...providerColumns,
  subscriptionEnabled: providers.subscribed,
  active: providers.active,
  version: providers.version,
};

const selectProviderById = defineStatement((db) =>
  db
    .select(staffProviderColumns)
    .from(providers)
    .innerJoin(practices, eq(practices.id, providers.practiceId))
    .where(eq(providers.id, bind('providerId')))
    .prepare('select_provider'),
);

export async function getProvider(db: Database, providerId: string): Promise<StaffProvider> {
  const [provider] = await selectProviderById(db).execute({ providerId });
  if (!provider) throw new ApiError('not_found', 'No provider has this providerId.');
  return provider;
}

const bySpecialty = defineKeyset('asc', [sql`specialty_key`, 'text']);

function selectFirstSpecialty(condition: SQL): SQL {
  return sql`(
    select specialty_key, specialty
    from ${providers} join ${practices} on ${practices.id} = ${providers.practiceId}
    where ${condition} and ${isListed}
    order by specialty_key limit 1)`;
}

/** Takes one index lookup per specialty, where DISTINCT would read every provider. */
const selectSpecialties = defineStatement((db) =>
  db
    .select({ name: sql<string>`specialty`, position: bySpecialty.position })
    .from(
      sql`(
        with recursive previous as (
          select *, 1 as row_count from ${selectFirstSpecialty(bySpecialty.isAfterCursor)} as first
          union all
          select next.*, row_count + 1
          from previous,
            lateral ${selectFirstSpecialty(sql`specialty_key > previous.specialty_key`)} as next
          where row_count < ${bind('limit')})
        select * from previous) as specialties`,
    )
    .orderBy(...bySpecialty.orderBy)
    .prepare('select_specialties'),
);

export function listSpecialties(db: Database, query: PageQuery): Promise<Page<{ name: string }>> {
  return bySpecialty.readPage(query, (page) => selectSpecialties(db).execute(page));
}
