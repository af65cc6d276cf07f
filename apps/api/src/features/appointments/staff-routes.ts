import {
  AppointmentCountsSchema,
  BookingSchema,
  createPageSchema,
  DayCancellationSchema,
  PageQuerySchema,
  ReopeningSchema,
  SchedulingSchema,
  StaffActionSchema,
  StaffAppointmentQuerySchema,
  StaffAppointmentSchema,
} from '@portal/domain';
import { requireStaff, requireStaffItem, staffChartInBody } from '../../access/staff-access';
import { appointments } from '../../db/schema/appointments';
import { defineRoute, IdempotencyHeadersSchema, IdParamsSchema } from '../../http/route';
import { bookAppointment } from './book-appointment';
import { cancelProviderDay } from './cancel-day';
import { getAppointmentCounts } from './counts';
import { listOpenRequests } from './open-requests';
import { getAppointment } from './queries';
import {
  changeAppointmentStatus,
  reopenAppointment,
  type ReopeningAction,
  scheduleAppointment,
  type SchedulingAction,
  type StatusAction,
} from './staff-actions';
import { listStaffAppointments, toStaffAppointment } from './staff-queries';

const practiceAppointment = {
  access: requireStaffItem(appointments),
  params: IdParamsSchema,
  response: StaffAppointmentSchema,
};

function defineSchedulingRoute(action: SchedulingAction, summary: string) {
  return defineRoute({
    ...practiceAppointment,
    method: 'POST',
    path: `/staff/appointments/{id}/${action}`,
    summary,
    body: SchedulingSchema,
    handle: (services, { scope, params, body }) =>
      scheduleAppointment(services, scope, params.id, action, body),
  });
}

function defineStatusRoute(pathSuffix: string, action: StatusAction, summary: string) {
  return defineRoute({
    ...practiceAppointment,
    method: 'POST',
    path: `/staff/appointments/{id}/${pathSuffix}`,
    summary,
    body: StaffActionSchema,
    handle: (services, { scope, params, body }) =>
      changeAppointmentStatus(services, scope, params.id, action, body),
  });
}

function defineReopeningRoute(pathSuffix: string, action: ReopeningAction, summary: string) {
  return defineRoute({
    ...practiceAppointment,
    method: 'POST',
    path: `/staff/appointments/{id}/${pathSuffix}`,
    summary,
    body: ReopeningSchema,
    handle: (services, { scope, params, body }) =>
      reopenAppointment(services, scope, params.id, action, body),
  });
}

export const staffAppointmentRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/appointments',
    summary: "List the practice's appointments, earliest first",
    access: requireStaff(),
    query: StaffAppointmentQuerySchema,
    response: createPageSchema(StaffAppointmentSchema),
    handle: ({ db }, { scope, query }) => listStaffAppointments(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/appointments',
    summary: 'Book a confirmed visit',
    description: 'Repeating an `Idempotency-Key` returns the stored visit.',
    access: staffChartInBody,
    headers: IdempotencyHeadersSchema,
    body: BookingSchema,
    response: StaffAppointmentSchema,
    status: 201,
    handle: (services, { scope, body, headers }) =>
      bookAppointment(services, scope, body, headers['idempotency-key']),
  }),
  defineRoute({
    ...practiceAppointment,
    method: 'GET',
    path: '/staff/appointments/{id}',
    summary: 'Get an appointment',
    handle: async ({ db }, { scope, params }) =>
      toStaffAppointment(db, scope, await getAppointment(db, scope, params.id)),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/appointment-requests',
    summary: 'List unanswered requests: overdue ones first, then the soonest visit or window',
    access: requireStaff(),
    query: PageQuerySchema,
    response: createPageSchema(StaffAppointmentSchema),
    handle: ({ db }, { scope, query }) => listOpenRequests(db, scope, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/appointment-counts',
    summary: 'Count unanswered requests and waiting patients',
    access: requireStaff(),
    response: AppointmentCountsSchema,
    handle: ({ db }, { scope }) => getAppointmentCounts(db, scope),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/providers/{id}/cancel-day',
    summary: "Cancel a provider's visits on one day, with one note to all patients",
    description:
      'Cancels all or none. Answers `version_conflict` when `visits` differs from the schedule.',
    access: requireStaff(),
    params: IdParamsSchema,
    body: DayCancellationSchema,
    handle: (services, { scope, params, body }) =>
      cancelProviderDay(services, scope, params.id, body),
  }),
  defineSchedulingRoute('confirm', 'Confirm a request at a time'),
  defineSchedulingRoute('move', 'Move a confirmed visit'),
  defineStatusRoute('decline', 'decline', 'Decline a request, or refuse a move or cancellation'),
  defineStatusRoute('cancel', 'cancelByStaff', 'Cancel an appointment'),
  defineStatusRoute('checkin', 'checkInByStaff', 'Check a patient in at the desk'),
  defineStatusRoute('undo-checkin', 'undoCheckIn', 'Undo a check-in'),
  defineStatusRoute('call', 'callIn', 'Call a patient in, which posts the "your turn" message'),
  defineStatusRoute('complete', 'complete', 'Complete a visit'),
  defineStatusRoute('no-show', 'markNoShow', 'Cancel a visit as a no-show'),
  defineReopeningRoute('undo-complete', 'undoComplete', 'Reopen a completed visit'),
  defineReopeningRoute('undo-no-show', 'undoNoShow', 'Reopen a visit marked as a no-show'),
];
