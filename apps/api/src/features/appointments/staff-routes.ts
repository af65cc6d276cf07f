import {
  BookingSchema,
  createPageSchema,
  SchedulingSchema,
  StaffActionSchema,
  StaffAppointmentQuerySchema,
  StaffAppointmentSchema,
} from '@portal/domain';
import { requireStaff, requireStaffItem, staffChartInBody } from '../../access/staff-access';
import { appointments } from '../../db/schema/appointments';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { bookAppointment } from './book-appointment';
import { getAppointment } from './queries';
import {
  changeAppointmentStatus,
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
    access: staffChartInBody,
    body: BookingSchema,
    response: StaffAppointmentSchema,
    status: 201,
    handle: (services, { scope, body }) => bookAppointment(services, scope, body),
  }),
  defineRoute({
    ...practiceAppointment,
    method: 'GET',
    path: '/staff/appointments/{id}',
    summary: 'Get an appointment',
    handle: async ({ db }, { scope, params }) =>
      toStaffAppointment(db, scope, await getAppointment(db, scope, params.id)),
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
];
