import { type AppointmentCounts, toWallTime } from '@portal/domain';
import { and, eq, isNull, not } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { likelyMoves } from '../../db/schema/imports';
import { isMoveSettled } from '../imports/appointments/likely-moves';
import { isOpenRequest } from './open-requests';
import { startsOnDate } from './staff-queries';

export async function getAppointmentCounts(
  db: Database,
  { practiceId, timeZone, now }: PracticeScope,
): Promise<AppointmentCounts> {
  const isOwn = eq(appointments.practiceId, practiceId);
  const isWaitingToday = and(
    startsOnDate(toWallTime(now, timeZone).date, timeZone),
    eq(appointments.status, 'checked_in'),
    isNull(appointments.calledAt),
  );
  const isOpenMove = and(eq(likelyMoves.practiceId, practiceId), not(isMoveSettled));
  return {
    openRequests: await db.$count(appointments, and(isOwn, isOpenRequest)),
    likelyMoves: await db.$count(likelyMoves, isOpenMove),
    waitingPatients: await db.$count(appointments, and(isOwn, isWaitingToday)),
  };
}
