import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { ChartScope } from '../../access/scopes';
import { threadReads, threads } from '../../db/schema/messages';
import type { LiveHub } from '../../live/live-hub';
import { getPracticeTopic, getThreadTopic } from '../../live/topics';
import type { Services } from '../../services';

// A read mark only moves forward, and never past the last message.

type ReadServices = Pick<Services, 'db' | 'live'>;

function clampSequence(sequence: number | undefined): SQL<number> {
  // LEAST ignores a null argument.
  return sql<number>`least(${threads.lastSequence}, ${sequence ?? null})`;
}

export function isScopedThread(scope: ChartScope, threadId: string) {
  return and(eq(threads.id, threadId), eq(threads.chartId, scope.chartId));
}

export async function markReadByAccount(
  { db, live }: ReadServices,
  scope: ChartScope,
  threadId: string,
  sequence: number | undefined,
): Promise<void> {
  const readSequence = sql`(
    select ${clampSequence(sequence)} from ${threads} where ${isScopedThread(scope, threadId)})`;
  const { rowCount } = await db
    .insert(threadReads)
    .values({ threadId, accountId: scope.actor.id, readSequence })
    .onConflictDoUpdate({
      target: [threadReads.threadId, threadReads.accountId],
      set: { readSequence },
      setWhere: gt(readSequence, threadReads.readSequence),
    });
  if (rowCount) live.publish(getPracticeTopic(scope.practiceId), { event: 'thread', id: threadId });
}

export async function markReadByStaff(
  { db, live }: ReadServices,
  scope: ChartScope,
  threadId: string,
  sequence: number | undefined,
): Promise<void> {
  const readSequence = clampSequence(sequence);
  const { rowCount } = await db
    .update(threads)
    .set({ staffReadSequence: readSequence })
    .where(and(isScopedThread(scope, threadId), lt(threads.staffReadSequence, readSequence)));
  if (rowCount) publishStaffRead(live, scope, threadId);
}

export function publishStaffRead(live: LiveHub, scope: ChartScope, threadId: string): void {
  for (const topic of [getThreadTopic(threadId), getPracticeTopic(scope.practiceId)]) {
    live.publish(topic, { event: 'thread', id: threadId });
  }
}
