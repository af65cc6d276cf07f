import { QueueSchema } from '@portal/domain';
import * as v from 'valibot';
import { familyAccess } from '../../access/patient-access';
import { defineRoute } from '../../http/route';
import { defineSocketRoute } from '../../live/socket-route';
import { listQueueVisits } from './queries';
import { openQueueFeed } from './queue-feed';

export const patientQueueRoutes = [
  defineRoute({
    method: 'GET',
    path: '/queue',
    summary: "List today's open visits of the account's patients",
    access: familyAccess,
    response: QueueSchema,
    handle: async ({ db }, { scope }) => ({ visits: await listQueueVisits(db, scope) }),
  }),
];

export const queueSocketRoute = defineSocketRoute({
  path: '/queue/live',
  summary: "Follow today's visits of the account's patients",
  access: familyAccess,
  params: v.object({}),
  openFeed: ({ scope }, db) => openQueueFeed(db, scope),
});
