import { and, eq, gt, gte, isNull, or, type SQL, sql } from 'drizzle-orm';
import { broadcasts } from '../db/schema/alerts';
import { grants } from '../db/schema/patients';
import { bind } from '../db/statements';
import { isGrantActive } from './active-grant';
import { defineChartLoader, REQUEST_TIME, TARGET_ID } from './held-charts';
import { type AccessPolicy, createNotFoundError, type ItemRequest } from './policy';
import type { FamilyScope } from './scopes';

/** Whether a row of `grants` gives access to a row of `broadcasts`. */
function isBroadcastVisibleAt(now: SQL): SQL | undefined {
  return and(
    isGrantActive(now),
    or(eq(broadcasts.practiceId, grants.practiceId), isNull(broadcasts.practiceId)),
    gte(broadcasts.publishedAt, grants.createdAt),
    or(isNull(broadcasts.expiresAt), gt(broadcasts.expiresAt, now)),
    isNull(broadcasts.retractedAt),
  );
}

/** Takes the parameter `now`. */
export const isBroadcastVisible = isBroadcastVisibleAt(bind('now'));

const loadRecipientCharts = defineChartLoader(
  'authorize_patient_broadcasts',
  sql`exists (
    select from ${broadcasts}
    where ${broadcasts.id} = ${TARGET_ID} and ${isBroadcastVisibleAt(REQUEST_TIME)})`,
);

/** The account's charts that received the broadcast named by the path's `id`. */
export const broadcastAccess: AccessPolicy<FamilyScope, ItemRequest> = {
  audience: 'patient',
  async authorize(db, caller, { params }) {
    const scope = await loadRecipientCharts(db, caller, params.id);
    if (scope.charts.length === 0) throw createNotFoundError('id');
    return scope;
  },
};
