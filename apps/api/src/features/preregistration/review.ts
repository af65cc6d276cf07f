import type { Page, PageQuery, Preregistration } from '@portal/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { appointments } from '../../db/schema/appointments';
import { charts } from '../../db/schema/patients';
import { preregistrations } from '../../db/schema/preregistration';
import { ApiError } from '../../http/api-error';
import type { LiveHub } from '../../live/live-hub';
import { getPracticeTopic } from '../../live/topics';
import type { Services } from '../../services';
import { publishAppointmentChange } from '../appointments/transition';
import { chartColumns } from '../patients/charts';

const isUnreviewed = isNull(preregistrations.reviewedAt);

const oldestFirst = defineKeyset(
  'asc',
  [preregistrations.submittedAt, 'timestamptz'],
  [preregistrations.id, 'text'],
);

export async function listUnreviewedSubmissions(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<Preregistration>> {
  const isOwn = eq(preregistrations.practiceId, scope.practiceId);
  const results = await oldestFirst.readPage(query, (page) =>
    db
      .select({
        id: preregistrations.id,
        patientId: preregistrations.chartId,
        patient: chartColumns,
        appointmentId: preregistrations.appointmentId,
        appointment: { status: appointments.status, startsAt: appointments.startsAt },
        changes: preregistrations.changes,
        submittedAt: preregistrations.submittedAt,
        reviewedAt: preregistrations.reviewedAt,
        position: oldestFirst.position,
      })
      .from(preregistrations)
      .innerJoin(charts, eq(charts.id, preregistrations.chartId))
      .leftJoin(appointments, eq(appointments.id, preregistrations.appointmentId))
      .where(and(isOwn, isUnreviewed, oldestFirst.isAfterCursor))
      .orderBy(...oldestFirst.orderBy)
      .limit(oldestFirst.limit)
      .execute(page),
  );
  return recordPageReads(db, scope, results, (submission) => submission.patientId);
}

export function countUnreviewedSubmissions(db: Database, scope: PracticeScope): Promise<number> {
  return db.$count(
    preregistrations,
    and(eq(preregistrations.practiceId, scope.practiceId), isUnreviewed),
  );
}

export async function hasUnreviewedSubmission(
  db: Database,
  scope: ChartScope,
  appointmentId: string,
): Promise<boolean> {
  const submissionCount = await db.$count(
    preregistrations,
    and(
      eq(preregistrations.chartId, scope.chartId),
      eq(preregistrations.appointmentId, appointmentId),
      isUnreviewed,
    ),
  );
  return submissionCount > 0;
}

/** An appointment counts as reviewed once all of its submissions are. */
async function updatePreregStatus(transaction: Database, scope: ChartScope, appointmentId: string) {
  const isTarget = eq(appointments.id, appointmentId);
  // Waits for a submission in progress, which the check below could not see yet.
  await transaction.select().from(appointments).where(isTarget).for('no key update');
  if (await hasUnreviewedSubmission(transaction, scope, appointmentId)) return;
  await transaction
    .update(appointments)
    .set({
      preregStatus: 'reviewed',
      version: sql`${appointments.version} + 1`,
      updatedAt: scope.now.toISOString(),
    })
    .where(isTarget);
}

export async function markReviewed(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  id: string,
): Promise<void> {
  const appointmentId = await db.transaction(async (transaction) => {
    const [reviewed] = await transaction
      .update(preregistrations)
      .set({ reviewedAt: scope.now.toISOString() })
      .where(
        and(eq(preregistrations.id, id), eq(preregistrations.chartId, scope.chartId), isUnreviewed),
      )
      .returning({ appointmentId: preregistrations.appointmentId });
    if (!reviewed) throw new ApiError('version_conflict', 'The submission is already reviewed.');
    if (reviewed.appointmentId)
      await updatePreregStatus(transaction, scope, reviewed.appointmentId);
    await recordChange(transaction, scope, 'preregistration.review', id);
    return reviewed.appointmentId;
  });
  publishPreregistrationChange(live, scope, id);
  if (appointmentId) {
    publishAppointmentChange(live, { id: appointmentId, practiceId: scope.practiceId });
  }
}

export function publishPreregistrationChange(live: LiveHub, scope: ChartScope, id: string): void {
  live.publish(getPracticeTopic(scope.practiceId), { event: 'preregistration', id });
}
