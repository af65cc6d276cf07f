import { type Booking, DEFAULT_VISIT_MINUTES, type StaffAppointment } from '@portal/domain';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import type { ChartScope } from '../../access/scopes';
import { createId } from '../../db/ids';
import { appointments } from '../../db/schema/appointments';
import type { Services } from '../../services';
import { notifyStaffAction } from '../notifications/appointment-notices';
import { createKeyReusedError, findIdByIdempotencyKey, identifyRequest } from './idempotency';
import { lockProvider, reserveSlot } from './provider-slots';
import { getAppointment } from './queries';
import { toStaffAppointment } from './staff-queries';
import { publishAppointmentChange } from './transition';

export async function bookAppointment(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  { allowOverlap, ...booking }: Booking,
  idempotencyKey?: string,
): Promise<StaffAppointment> {
  assertSubscribed(scope);
  const id = createId('appointment');
  const now = scope.now.toISOString();
  const durationMinutes = booking.durationMinutes ?? DEFAULT_VISIT_MINUTES;
  const identity = identifyRequest(booking, idempotencyKey);

  const appointment = await db.transaction(async (transaction) => {
    // The lock makes a retry wait for a first attempt that is still running.
    await lockProvider(transaction, scope, booking.providerId);
    const storedId = await findIdByIdempotencyKey(transaction, scope, identity);
    if (storedId) return getAppointment(transaction, scope, storedId);

    await reserveSlot(transaction, scope, id, { ...booking, durationMinutes, allowOverlap });
    const { rowCount } = await transaction
      .insert(appointments)
      .values({
        ...identity,
        id,
        chartId: scope.chartId,
        practiceId: scope.practiceId,
        providerId: booking.providerId,
        status: 'confirmed',
        startsAt: booking.startsAt,
        durationMinutes,
        visitType: booking.visitType,
        reason: booking.reason,
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing();
    // A concurrent booking with another provider has taken the key.
    if (!rowCount) throw createKeyReusedError();
    await recordChange(transaction, scope, 'appointment.book', id);
    const booked = await getAppointment(transaction, scope, id);
    await notifyStaffAction(transaction, scope, 'book', booked);
    return booked;
  });
  publishAppointmentChange(live, appointment);
  return toStaffAppointment(db, scope, appointment);
}
