import { type AppointmentCounts, toWallTime } from '@portal/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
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
  return {
    openRequests: await db.$count(appointments, and(isOwn, isOpenRequest)),
    waitingPatients: await db.$count(appointments, and(isOwn, isWaitingToday)),
  };
}
