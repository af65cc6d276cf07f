import { assertSuccess, readAllPages, readResponse } from '@portal/api-client';
import { type Appointment, AppointmentSchema, createPageSchema } from '@portal/domain';
import type { ChartHandle } from './charts';
import type { DemoVisit } from './data/family';
import { ensureProvider } from './practices';

/** Lists the appointments that were created from `visit`, earliest first. */
export async function listOccurrences(
  { chartId, staff }: ChartHandle,
  visit: DemoVisit,
): Promise<Appointment[]> {
  const appointments = await readAllPages((cursor) =>
    readResponse(
      createPageSchema(AppointmentSchema),
      staff.GET('/staff/appointments', { params: { query: { patientId: chartId, cursor } } }),
    ),
  );
  return appointments.filter(({ reason }) => reason === visit.reason);
}

/** Allows an overlap, because a developer may have booked the same provider and time. */
export async function bookVisit(
  { chartId, staff }: ChartHandle,
  { chart, providerName, reason }: DemoVisit,
  startsAt: string,
): Promise<Appointment> {
  const provider = await ensureProvider(staff, chart.practice, providerName);
  return readResponse(
    AppointmentSchema,
    staff.POST('/staff/appointments', {
      body: {
        patientId: chartId,
        providerId: provider.id,
        visitType: 'in_person',
        reason,
        startsAt,
        allowOverlap: true,
      },
    }),
  );
}

export function moveVisit(
  { staff }: ChartHandle,
  id: string,
  startsAt: string,
): Promise<Appointment> {
  return readResponse(
    AppointmentSchema,
    staff.POST('/staff/appointments/{id}/move', {
      params: { path: { id } },
      body: { startsAt, allowOverlap: true },
    }),
  );
}

export async function applyStaffAction(
  { staff }: ChartHandle,
  id: string,
  action: 'checkin' | 'complete',
): Promise<void> {
  await assertSuccess(
    staff.POST(`/staff/appointments/{id}/${action}`, { params: { path: { id } }, body: {} }),
  );
}
