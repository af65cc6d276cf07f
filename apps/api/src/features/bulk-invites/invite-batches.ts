import { type BulkInviteFilter, getDefaultRelationship, type InviteBatch } from '@portal/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { recordChanges } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import type { PracticeScope } from '../../access/scopes';
import { narrowToChart } from '../../access/staff-access';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { invites } from '../../db/schema/patients';
import { isAnyOf } from '../../db/statements';
import { generateInvite, type InviteServices } from '../patients/issue-invite';
import { listCandidateGroups, selectCandidates } from './candidates';

/** Makes a concurrent batch wait, so that it sees the codes of this one. */
async function lockBatches(transaction: Database, { practiceId }: PracticeScope): Promise<void> {
  await acquireAdvisoryLock(transaction, `bulk invites ${practiceId}`);
}

/** Returns the only copy of each code. A patient who holds a valid code gets no other. */
export function issueInviteBatch(
  services: InviteServices,
  scope: PracticeScope,
  filter: BulkInviteFilter,
): Promise<InviteBatch> {
  assertSubscribed(scope);
  return services.db.transaction(async (transaction) => {
    await lockBatches(transaction, scope);
    const { eligible } = await listCandidateGroups(transaction, scope, filter);
    if (eligible.size === 0) return { slips: [], remainingCount: 0 };

    const slips = eligible.charts.map((chart) => {
      const chartScope = narrowToChart(scope, chart.id);
      const relationship = getDefaultRelationship(
        { ...chart, timeZone: scope.timeZone },
        scope.now,
      );
      return { chart, chartScope, ...generateInvite(services, chartScope, relationship) };
    });
    await transaction.insert(invites).values(slips.map(({ row }) => row));
    const changes = slips.map(({ chartScope, row }) => ({ scope: chartScope, subjectId: row.id }));
    await recordChanges(transaction, 'invite.create', changes);

    return {
      slips: slips.map(({ chart, invite }) => ({ chart, invite })),
      remainingCount: eligible.size - slips.length,
    };
  });
}

/** Deletes the unused codes of the invited candidates, so that the next batch includes them. */
export function revokeCandidateInvites(
  db: Database,
  scope: PracticeScope,
  filter: BulkInviteFilter,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockBatches(transaction, scope);
    const candidates = selectCandidates(transaction, scope, filter);
    const invitedCharts = await transaction
      .select({ chartId: candidates.chartId })
      .from(candidates)
      .where(eq(candidates.group, 'invited'));
    const chartIds = sql`${sql.param(invitedCharts.map(({ chartId }) => chartId))}`;
    const deletedInvites = await transaction
      .delete(invites)
      .where(and(isAnyOf(invites.chartId, chartIds), isNull(invites.usedAt)))
      .returning({ chartId: invites.chartId });

    const changes = [...new Set(deletedInvites.map(({ chartId }) => chartId))].map((chartId) => ({
      scope: narrowToChart(scope, chartId),
      subjectId: chartId,
    }));
    await recordChanges(transaction, 'invite.revoke', changes);
  });
}
