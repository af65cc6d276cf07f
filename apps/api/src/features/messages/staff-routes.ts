import {
  createPageSchema,
  IdSchema,
  InboxSummarySchema,
  LastSeenSchema,
  NewReplySchema,
  ReadMarkSchema,
  StaffThreadDetailSchema,
  StaffThreadQuerySchema,
  StaffThreadSchema,
} from '@portal/domain';
import * as v from 'valibot';
import { requireStaff, requireStaffItem } from '../../access/staff-access';
import { threads } from '../../db/schema/messages';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { markThreadDone } from './mark-done';
import { defineMessageRoutes } from './message-routes';
import { markReadByStaff } from './read-marks';
import { retractMessage } from './retract-message';
import { getInboxSummary, getStaffThread, listStaffThreads } from './staff-thread-queries';

const threadAccess = requireStaffItem(threads);

export const staffMessageRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/threads',
    summary: "List the practice's threads",
    access: requireStaff(),
    query: StaffThreadQuerySchema,
    response: createPageSchema(StaffThreadSchema),
    handle: ({ db }, { scope, query }) => listStaffThreads(db, scope, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/threads/summary',
    summary: 'Count the open threads and possible emergencies',
    access: requireStaff(),
    response: InboxSummarySchema,
    handle: ({ db }, { scope }) => getInboxSummary(db, scope),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/threads/{id}',
    summary: 'Get a thread and its accounts',
    access: threadAccess,
    params: IdParamsSchema,
    response: StaffThreadDetailSchema,
    handle: ({ db }, { scope }) => getStaffThread(db, scope),
  }),
  ...defineMessageRoutes('/staff/threads/{id}/messages', threadAccess, NewReplySchema),
  defineRoute({
    method: 'POST',
    path: '/staff/threads/{id}/done',
    summary: 'Close an open thread without a reply',
    description: "The patient's next message opens it again.",
    access: threadAccess,
    params: IdParamsSchema,
    body: LastSeenSchema,
    handle: (services, { scope, params, body }) =>
      markThreadDone(services, scope, params.id, body.lastSeenSequence),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/threads/{id}/messages/{messageId}/retract',
    summary: 'Retract a staff message',
    description: 'Its `kind` becomes `retracted`. Only staff can still read its body.',
    access: threadAccess,
    params: v.object({ ...IdParamsSchema.entries, messageId: IdSchema }),
    handle: (services, { scope, params }) => retractMessage(services, scope, params.messageId),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/threads/{id}/read',
    summary: 'Mark a thread as read by the practice',
    access: threadAccess,
    params: IdParamsSchema,
    body: ReadMarkSchema,
    handle: (services, { scope, params, body }) =>
      markReadByStaff(services, scope, params.id, body.sequence),
  }),
];
