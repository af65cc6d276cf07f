import { BroadcastSchema, createPageSchema, PageQuerySchema } from '@portal/domain';
import * as v from 'valibot';
import { broadcastAccess } from '../../access/broadcast-access';
import { requirePatient } from '../../access/patient-access';
import { defineRoute, IdParamsSchema, PatientIdSchema } from '../../http/route';
import { getBroadcast, listBroadcasts, markBroadcastRead } from './queries';

const receivedBroadcast = { access: broadcastAccess, params: IdParamsSchema };

export const patientBroadcastRoutes = [
  defineRoute({
    method: 'GET',
    path: '/broadcasts',
    summary: "List a patient's alerts, newest first",
    description: 'Lists those published since the grant began, unless expired or retracted.',
    access: requirePatient('query'),
    query: v.object({ ...PatientIdSchema.entries, ...PageQuerySchema.entries }),
    response: createPageSchema(BroadcastSchema),
    handle: ({ db }, { scope, query }) => listBroadcasts(db, scope, query),
  }),
  defineRoute({
    ...receivedBroadcast,
    method: 'GET',
    path: '/broadcasts/{id}',
    summary: 'Get an alert',
    response: BroadcastSchema,
    handle: ({ db }, { scope, params }) => getBroadcast(db, scope, params.id),
  }),
  defineRoute({
    ...receivedBroadcast,
    method: 'POST',
    path: '/broadcasts/{id}/read',
    summary: 'Mark an alert as read by this account',
    handle: ({ db }, { scope, params }) => markBroadcastRead(db, scope, params.id),
  }),
];
