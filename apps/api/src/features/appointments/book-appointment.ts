import { type Booking, DEFAULT_VISIT_MINUTES, type StaffAppointment } from '@portal/domain';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import type { ChartScope } from '../../access/scopes';
import { createId } from '../../db/ids';
import { appointments } from '../../db/schema/appointments';
import type { Services } from '../../services';
import { notifyStaffAction } from '../notifications/appointment-notices';
import { reserveSlot } from './provider-slots';
import { getAppointment } from './queries';
import { toStaffAppointment } from './staff-queries';
import { publishAppointmentChange } from './transition';

export async function bookAppointment(
  { db, live }: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  booking: Booking,
): Promise<StaffAppointment> {
  assertSubscribed(scope);
  const id = createId('appointment');
  const now = scope.now.toISOString();
  const durationMinutes = booking.durationMinutes ?? DEFAULT_VISIT_MINUTES;

  const appointment = await db.transaction(async (transaction) => {
    await reserveSlot(transaction, scope, id, { ...booking, durationMinutes });
    await transaction.insert(appointments).values({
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
    });
    await recordChange(transaction, scope, 'appointment.book', id);
    const booked = await getAppointment(transaction, scope, id);
    await notifyStaffAction(transaction, scope, 'book', booked);
    return booked;
  });
  publishAppointmentChange(live, appointment);
  return toStaffAppointment(db, scope, appointment);
}
