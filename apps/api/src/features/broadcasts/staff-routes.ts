import {
  createPageSchema,
  NewBroadcastSchema,
  PageQuerySchema,
  RecipientCountSchema,
  StaffBroadcastSchema,
} from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { MAX_LONG_TEXT_BODY_BYTES } from '../../http/json-body';
import { defineRoute, IdempotencyHeadersSchema, IdParamsSchema } from '../../http/route';
import { publishBroadcast } from './publish-broadcast';
import { retractBroadcast } from './retract-broadcast';
import { countRecipients, listStaffBroadcasts } from './staff-queries';

export const staffBroadcastRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/broadcasts',
    summary: "List the practice's alerts, newest first",
    description: 'Includes expired and retracted alerts.',
    access: requireStaff(),
    query: PageQuerySchema,
    response: createPageSchema(StaffBroadcastSchema),
    handle: ({ db }, { scope, query }) => listStaffBroadcasts(db, scope, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/broadcasts/recipient-count',
    summary: 'Count the patients and accounts that a new alert would reach',
    access: requireStaff(),
    response: RecipientCountSchema,
    handle: ({ db }, { scope }) => countRecipients(db, scope),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/broadcasts',
    summary: "Publish an alert to the practice's patients",
    description:
      'Repeating an `Idempotency-Key`, or an identical alert within an hour, returns the stored one.',
    access: requireStaff(),
    headers: IdempotencyHeadersSchema,
    body: NewBroadcastSchema,
    maxBodyBytes: MAX_LONG_TEXT_BODY_BYTES,
    response: StaffBroadcastSchema,
    status: 201,
    handle: ({ db }, { scope, body, headers }) =>
      publishBroadcast(db, scope, body, headers['idempotency-key']),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/broadcasts/{id}/retract',
    summary: 'Retract an alert',
    access: requireStaff(),
    params: IdParamsSchema,
    response: StaffBroadcastSchema,
    handle: ({ db }, { scope, params }) => retractBroadcast(db, scope, params.id),
  }),
];
