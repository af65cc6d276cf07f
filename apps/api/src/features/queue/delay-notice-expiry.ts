import { addMilliseconds, LATE_ARRIVAL_LIMIT_MS, PENDING_CHANGE_STATUSES } from '@portal/domain';
import { and, eq } from 'drizzle-orm';
import { isOneOf } from '../../db/columns';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { queueColumns } from './columns';

export const isAwaitingArrival = isOneOf(appointments.status, [
  'confirmed',
  ...PENDING_CHANGE_STATUSES,
]);

/** Returns undefined once the patient has arrived, or `kind` no longer describes the delay. */
export async function findDelayNoticeExpiry(
  db: Database,
  kind: 'delay_announced' | 'delay_cleared',
  appointmentId: string,
): Promise<string | undefined> {
  const [visit] = await db
    .select({ startsAt: appointments.sortAt, delayMinutes: queueColumns.delayMinutes })
    .from(appointments)
    .innerJoin(providers, eq(providers.id, appointments.providerId))
    .innerJoin(practices, eq(practices.id, appointments.practiceId))
    .where(and(eq(appointments.id, appointmentId), isAwaitingArrival));
  if (!visit) return undefined;
  const currentKind = visit.delayMinutes === undefined ? 'delay_cleared' : 'delay_announced';
  return kind === currentKind ? addMilliseconds(visit.startsAt, LATE_ARRIVAL_LIMIT_MS) : undefined;
}
