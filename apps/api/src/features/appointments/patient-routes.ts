import {
  AppointmentListQuerySchema,
  AppointmentRequestSchema,
  AppointmentSchema,
  CancelRequestSchema,
  createPageSchema,
  RescheduleRequestSchema,
} from '@portal/domain';
import { requirePatient, requirePatientItem } from '../../access/patient-access';
import { appointments } from '../../db/schema/appointments';
import { defineRoute, IdempotencyHeadersSchema, IdParamsSchema } from '../../http/route';
import {
  checkInPatient,
  requestCancellation,
  requestReschedule,
  withdrawChangeRequest,
} from './patient-actions';
import { getAppointment, listAppointments } from './queries';
import { requestAppointment } from './request-appointment';

/** The common part of every route on one of the account's appointments. */
export const ownAppointment = {
  access: requirePatientItem(appointments),
  params: IdParamsSchema,
  response: AppointmentSchema,
};

export const patientAppointmentRoutes = [
  defineRoute({
    method: 'GET',
    path: '/appointments',
    summary: "List a patient's appointments",
    description:
      '`upcoming` lists unanswered requests, then the soonest visits. `past` and `all` are newest first.',
    access: requirePatient('query'),
    query: AppointmentListQuerySchema,
    response: createPageSchema(AppointmentSchema),
    handle: ({ db }, { scope, query }) => listAppointments(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/appointments',
    summary: 'Request an appointment',
    description:
      'Repeating an `Idempotency-Key`, or a request that is still unanswered, returns the stored one.',
    access: requirePatient('body'),
    headers: IdempotencyHeadersSchema,
    body: AppointmentRequestSchema,
    response: AppointmentSchema,
    status: 201,
    handle: (services, { scope, body, headers }) =>
      requestAppointment(services, scope, body, headers['idempotency-key']),
  }),
  defineRoute({
    ...ownAppointment,
    method: 'GET',
    path: '/appointments/{id}',
    summary: 'Get an appointment',
    handle: ({ db }, { scope, params }) => getAppointment(db, scope, params.id),
  }),
  defineRoute({
    ...ownAppointment,
    method: 'POST',
    path: '/appointments/{id}/checkin',
    summary: 'Check in',
    description: 'A repeated check-in changes nothing and answers 409 `already_checked_in`.',
    handle: (services, { scope, params }) => checkInPatient(services, scope, params.id),
  }),
  defineRoute({
    ...ownAppointment,
    method: 'POST',
    path: '/appointments/{id}/cancel',
    summary: 'Cancel a request, or ask to cancel a confirmed visit',
    body: CancelRequestSchema,
    handle: (services, { scope, params, body }) =>
      requestCancellation(services, scope, params.id, body.reason),
  }),
  defineRoute({
    ...ownAppointment,
    method: 'POST',
    path: '/appointments/{id}/reschedule',
    summary: 'Ask to move a confirmed visit',
    body: RescheduleRequestSchema,
    handle: (services, { scope, params, body }) =>
      requestReschedule(services, scope, params.id, body),
  }),
  defineRoute({
    ...ownAppointment,
    method: 'POST',
    path: '/appointments/{id}/withdraw',
    summary: 'Withdraw a pending request to move or cancel',
    handle: (services, { scope, params }) => withdrawChangeRequest(services, scope, params.id),
  }),
];
