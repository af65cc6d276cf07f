import type { Broadcast, Page, PageQuery } from '@portal/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { isBroadcastVisible } from '../../access/broadcast-access';
import { createNotFoundError } from '../../access/policy';
import type { FamilyScope, PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { broadcastReads, broadcasts } from '../../db/schema/broadcasts';
import { grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import { practiceColumns } from '../practices/practices';

export const newestFirst = defineKeyset(
  'desc',
  [broadcasts.publishedAt, 'timestamptz'],
  [broadcasts.sequence, 'bigint'],
);

export const broadcastColumns = {
  id: broadcasts.id,
  practiceId: broadcasts.practiceId,
  title: broadcasts.title,
  body: broadcasts.body,
  severity: broadcasts.severity,
  publishedAt: broadcasts.publishedAt,
  expiresAt: broadcasts.expiresAt,
};

function isRecipientGrant(chartIds: SQL) {
  return and(
    eq(grants.accountId, bind('accountId')),
    isAnyOf(grants.chartId, chartIds),
    isBroadcastVisible,
  );
}

const isOwnReadMark = and(
  eq(broadcastReads.broadcastId, broadcasts.id),
  eq(broadcastReads.accountId, bind('accountId')),
);

/** A network-wide broadcast has one row for each of the patient's charts. */
function buildUnreadSource(chartIds: SQL): SQL {
  return sql`
    from ${broadcasts} join ${grants} on ${isRecipientGrant(chartIds)}
    where not exists (select from ${broadcastReads} where ${isOwnReadMark})`;
}

/** Takes the parameters `accountId` and `now`. */
export function countUnreadBroadcasts(chartIds: SQL): SQL<number> {
  return sql<number>`(select count(distinct ${broadcasts.id})::int ${buildUnreadSource(chartIds)})`;
}

/** Takes the parameters `chartIds`, `accountId` and `now`. */
export const newestUnreadUrgentBroadcast = sql`(
  select json_build_object('id', ${broadcasts.id}, 'title', ${broadcasts.title})
  ${buildUnreadSource(bind('chartIds'))} and ${broadcasts.severity} = 'urgent'
  order by ${sql.join(newestFirst.orderBy, sql`, `)} limit 1)`;

function selectBroadcasts(db: Database, filter: SQL) {
  return db
    .select({
      ...broadcastColumns,
      patientIds: sql<string[]>`array_agg(distinct ${grants.patientId})`,
      readAt: broadcastReads.readAt,
      practice: practiceColumns,
      position: newestFirst.position,
    })
    .from(broadcasts)
    .innerJoin(grants, isRecipientGrant(bind('chartIds')))
    .leftJoin(broadcastReads, isOwnReadMark)
    .leftJoin(practices, eq(practices.id, broadcasts.practiceId))
    .where(filter)
    .groupBy(broadcasts.id, broadcastReads.readAt, practices.id);
}

const selectBroadcastPage = defineStatement((db) =>
  selectBroadcasts(db, newestFirst.isAfterCursor)
    .orderBy(...newestFirst.orderBy)
    .limit(newestFirst.limit)
    .prepare('select_broadcast_page'),
);

const selectBroadcast = defineStatement((db) =>
  selectBroadcasts(db, eq(broadcasts.id, bind('id'))).prepare('select_broadcast'),
);

function getViewerParameters({ actor, chartIds, now }: FamilyScope) {
  return { accountId: actor.id, chartIds, now };
}

export function listBroadcasts(
  db: Database,
  scope: PatientScope,
  query: PageQuery,
): Promise<Page<Broadcast>> {
  return newestFirst.readPage(query, (page) =>
    selectBroadcastPage(db).execute({ ...page, ...getViewerParameters(scope) }),
  );
}

export async function getBroadcast(
  db: Database,
  scope: FamilyScope,
  id: string,
): Promise<Broadcast> {
  const [broadcast] = await selectBroadcast(db).execute({ ...getViewerParameters(scope), id });
  // A retraction can commit after the access check.
  if (!broadcast) throw createNotFoundError('id');
  return broadcast;
}

const insertReadMark = defineStatement((db) =>
  db
    .insert(broadcastReads)
    .values({ broadcastId: bind('id'), accountId: bind('accountId'), readAt: bind('now') })
    .onConflictDoNothing()
    .prepare('insert_broadcast_read'),
);

export async function markBroadcastRead(
  db: Database,
  scope: FamilyScope,
  id: string,
): Promise<void> {
  await insertReadMark(db).execute({ ...getViewerParameters(scope), id });
}
