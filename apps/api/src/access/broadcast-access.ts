import { and, eq, gt, gte, isNull, or, sql } from 'drizzle-orm';
import { broadcasts } from '../db/schema/broadcasts';
import { grants } from '../db/schema/patients';
import { bind } from '../db/statements';
import { isGrantActive } from './active-grant';
import { defineChartLoader } from './held-charts';
import { type AccessPolicy, createNotFoundError, type ItemRequest } from './policy';
import type { FamilyScope } from './scopes';

/** Whether a row of `grants` gives access to a row of `broadcasts`. Takes the parameter `now`. */
export const isBroadcastVisible = and(
  isGrantActive(bind('now')),
  or(eq(broadcasts.practiceId, grants.practiceId), isNull(broadcasts.practiceId)),
  gte(broadcasts.publishedAt, grants.createdAt),
  or(isNull(broadcasts.expiresAt), gt(broadcasts.expiresAt, bind('now'))),
  isNull(broadcasts.retractedAt),
);

const loadRecipientCharts = defineChartLoader(
  'authorize_patient_broadcasts',
  sql`exists (
    select from ${broadcasts}
    where ${broadcasts.id} = ${bind('targetId')} and ${isBroadcastVisible})`,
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
