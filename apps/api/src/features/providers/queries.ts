import type { Page, PageQuery, ProviderSearch, StaffProvider } from '@portal/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { bind, defineStatement } from '../../db/statements';
import { containsEveryWord, foldText } from '../../db/text-search';
import { ApiError } from '../../http/api-error';
import { practiceColumns } from '../practices/practices';

const isActive = eq(providers.active, true);
const isSubscribed = sql<boolean>`(${providers.active} and ${providers.subscribed} and ${practices.subscribed})`;

const byName = defineKeyset('asc', [providers.sortName, 'text'], [providers.id, 'text']);

function selectProviders(db: Database) {
  return db
    .select({
      id: providers.id,
      name: providers.name,
      specialty: providers.specialty,
      practiceId: providers.practiceId,
      subscribed: isSubscribed,
      subscriptionEnabled: providers.subscribed,
      active: providers.active,
      version: providers.version,
      practice: practiceColumns,
      position: byName.position,
    })
    .from(providers)
    .innerJoin(practices, eq(practices.id, providers.practiceId));
}

export function searchProviders(
  db: Database,
  search: ProviderSearch & { includeInactive?: boolean },
): Promise<Page<StaffProvider>> {
  const query = selectProviders(db)
    .where(
      and(
        containsEveryWord(providers.searchText, search.q),
        search.specialty ? eq(providers.specialtyKey, foldText(search.specialty)) : undefined,
        search.subscribed ? isSubscribed : undefined,
        search.practiceId ? eq(providers.practiceId, search.practiceId) : undefined,
        search.includeInactive ? undefined : isActive,
        byName.isAfterCursor,
      ),
    )
    .orderBy(...byName.orderBy)
    .limit(byName.limit);
  return byName.readPage(search, (page) => query.execute(page));
}

const selectProviderById = defineStatement((db) =>
  selectProviders(db)
    .where(eq(providers.id, bind('providerId')))
    .prepare('select_provider'),
);

export async function getProvider(db: Database, providerId: string): Promise<StaffProvider> {
  const [provider] = await selectProviderById(db).execute({ providerId });
  if (!provider) throw new ApiError('not_found', 'No provider has this providerId.');
  return provider;
}

const bySpecialty = defineKeyset('asc', [providers.specialtyKey, 'text']);

export function listSpecialties(db: Database, query: PageQuery): Promise<Page<{ name: string }>> {
  return bySpecialty.readPage(query, (page) =>
    db
      .selectDistinctOn([providers.specialtyKey], {
        name: providers.specialty,
        position: bySpecialty.position,
      })
      .from(providers)
      .where(and(isActive, bySpecialty.isAfterCursor))
      .orderBy(...bySpecialty.orderBy)
      .limit(bySpecialty.limit)
      .execute(page),
  );
}
