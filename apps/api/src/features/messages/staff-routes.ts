import {
  createPageSchema,
  IdSchema,
  ReadMarkSchema,
  StaffThreadQuerySchema,
  StaffThreadSchema,
} from '@portal/domain';
import * as v from 'valibot';
import { requireStaff, requireStaffItem } from '../../access/staff-access';
import { threads } from '../../db/schema/messages';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { defineMessageRoutes } from './message-routes';
import { markReadByStaff } from './read-marks';
import { retractMessage } from './retract-message';
import { listStaffThreads } from './staff-thread-queries';

const threadAccess = requireStaffItem(threads);

export const staffMessageRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/threads',
    summary: "List the practice's threads, most recent first",
    access: requireStaff(),
    query: StaffThreadQuerySchema,
    response: createPageSchema(StaffThreadSchema),
    handle: ({ db }, { scope, query }) => listStaffThreads(db, scope, query),
  }),
  ...defineMessageRoutes('/staff/threads/{id}/messages', threadAccess),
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
