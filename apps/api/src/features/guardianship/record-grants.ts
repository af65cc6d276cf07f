import type { Page, PageQuery, RecordGrant } from '@portal/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { accounts } from '../../db/schema/auth';
import { grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import { oldestFirst } from '../patients/grants';

const selectRecordGrants = defineStatement((db) =>
  db
    .select({
      id: grants.id,
      email: accounts.email,
      relationship: grants.relationship,
      createdAt: grants.createdAt,
      patientId: sql<string>`${bind('patientId')}::text`,
      practiceId: grants.practiceId,
      practice: { name: practices.name, timeZone: practices.timeZone },
      position: oldestFirst.position,
    })
    .from(grants)
    .innerJoin(accounts, eq(accounts.id, grants.accountId))
    .innerJoin(practices, eq(practices.id, grants.practiceId))
    .where(
      and(
        isAnyOf(grants.chartId, bind('chartIds')),
        ne(grants.accountId, bind('accountId')),
        isGrantActive(bind('now')),
        oldestFirst.isAfterCursor,
      ),
    )
    .orderBy(...oldestFirst.orderBy)
    .limit(oldestFirst.limit)
    .prepare('select_record_grants'),
);

export function listRecordGrants(
  db: Database,
  { actor, patientId, chartIds, now }: PatientScope,
  query: PageQuery,
): Promise<Page<RecordGrant>> {
  return oldestFirst.readPage(query, (page) =>
    selectRecordGrants(db).execute({ ...page, accountId: actor.id, patientId, chartIds, now }),
  );
}
