import {
  createPageSchema,
  NewMessageSchema,
  PageQuerySchema,
  ReadMarkSchema,
  ThreadSchema,
} from '@portal/domain';
import * as v from 'valibot';
import { requirePatient, requirePatientItem } from '../../access/patient-access';
import { threads } from '../../db/schema/messages';
import { defineRoute, IdParamsSchema, PatientIdSchema } from '../../http/route';
import { defineSocketRoute } from '../../live/socket-route';
import { getThreadTopic } from '../../live/topics';
import { defineMessageRoutes } from './message-routes';
import { markReadByAccount } from './read-marks';
import { getThread, listThreads } from './thread-queries';

const ownThread = { access: requirePatientItem(threads), params: IdParamsSchema };

export const patientMessageRoutes = [
  defineRoute({
    method: 'GET',
    path: '/threads',
    summary: "List a patient's threads, one per practice",
    access: requirePatient('query'),
    query: v.object({ ...PatientIdSchema.entries, ...PageQuerySchema.entries }),
    response: createPageSchema(ThreadSchema),
    handle: ({ db }, { scope, query }) => listThreads(db, scope, query),
  }),
  defineRoute({
    ...ownThread,
    method: 'GET',
    path: '/threads/{id}',
    summary: 'Get a thread',
    response: ThreadSchema,
    handle: ({ db }, { scope }) => getThread(db, scope),
  }),
  ...defineMessageRoutes('/threads/{id}/messages', ownThread.access, NewMessageSchema),
  defineRoute({
    ...ownThread,
    method: 'POST',
    path: '/threads/{id}/read',
    summary: 'Mark a thread as read by this account',
    body: ReadMarkSchema,
    handle: (services, { scope, params, body }) =>
      markReadByAccount(services, scope, params.id, body.sequence),
  }),
];

export const threadSocketRoute = defineSocketRoute({
  ...ownThread,
  path: '/threads/{id}/live',
  summary: 'Follow a thread',
  openFeed: ({ params }) => ({ topics: [getThreadTopic(params.id)] }),
});
