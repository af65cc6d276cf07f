import type { LikelyMove, Page, PageQuery } from '@portal/domain';
import { and, eq, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { PracticeScope } from '../../../access/scopes';
import { recordPageReads } from '../../../access/staff-access';
import type { Database } from '../../../db/database';
import { createId } from '../../../db/ids';
import { defineKeyset } from '../../../db/keyset';
import { appointments } from '../../../db/schema/appointments';
import { likelyMoves } from '../../../db/schema/imports';
import { charts } from '../../../db/schema/patients';
import { providers } from '../../../db/schema/providers';
import { chartColumns } from '../../patients/charts';
import type { ImportContext, WriteStep } from '../planner';
import { buildInsertSteps } from '../write-steps';
import type { AppointmentValues, TrackedAppointment } from './load-appointments';

export interface NewLikelyMove {
  origin: TrackedAppointment;
  values: AppointmentValues;
}

/** The patient has a visit in the proposed slot by now, so the question needs no answer. */
export const isMoveSettled = sql<boolean>`exists (
  select from ${appointments} as booked
  where (booked.chart_id, booked.provider_id, booked.starts_at)
    = (${likelyMoves.chartId}, ${likelyMoves.providerId}, ${likelyMoves.startsAt}))`;

export function buildLikelyMoveSteps(
  { scope: { practiceId } }: ImportContext,
  moves: NewLikelyMove[],
): WriteStep[] {
  const toRow = ({ origin, values }: NewLikelyMove) => ({
    id: createId('likelyMove'),
    practiceId,
    chartId: origin.chartId,
    appointmentId: origin.id,
    providerId: values.providerId,
    startsAt: values.startsAt,
    sourceValues: values,
  });
  const isObsolete = and(eq(likelyMoves.practiceId, practiceId), isMoveSettled);
  return [
    ...buildInsertSteps(likelyMoves, moves, toRow, sql`on conflict do nothing`),
    (transaction) => transaction.delete(likelyMoves).where(isObsolete),
  ];
}

const soonestFirst = defineKeyset(
  'asc',
  [likelyMoves.startsAt, 'timestamptz'],
  [likelyMoves.id, 'text'],
);

export async function listLikelyMoves(
  db: Database,
  scope: PracticeScope,
  query: PageQuery,
): Promise<Page<LikelyMove>> {
  const currentProviders = alias(providers, 'current_providers');
  const { id, status, startsAt, version } = appointments;
  const isOpen = and(eq(likelyMoves.practiceId, scope.practiceId), not(isMoveSettled));
  const results = await soonestFirst.readPage(query, (page) =>
    db
      .select({
        id: likelyMoves.id,
        patient: chartColumns,
        startsAt: likelyMoves.startsAt,
        providerName: providers.name,
        appointment: { id, status, startsAt, version, providerName: currentProviders.name },
        position: soonestFirst.position,
      })
      .from(likelyMoves)
      .innerJoin(charts, eq(charts.id, likelyMoves.chartId))
      .innerJoin(providers, eq(providers.id, likelyMoves.providerId))
      .innerJoin(appointments, eq(appointments.id, likelyMoves.appointmentId))
      .innerJoin(currentProviders, eq(currentProviders.id, appointments.providerId))
      .where(and(isOpen, soonestFirst.isAfterCursor))
      .orderBy(...soonestFirst.orderBy)
      .limit(soonestFirst.limit)
      .execute(page),
  );
  return recordPageReads(db, scope, results, ({ patient }) => patient.id);
}
