import { KEY_ROLES, StaffProfileSchema } from '@portal/domain';
import * as v from 'valibot';
import { requireStaff } from '../../access/staff-access';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { defineSocketRoute } from '../../live/socket-route';
import { getPracticeTopic } from '../../live/topics';
import { revokeKey } from './keys';
import { getPractice } from './practices';

export const staffPracticeRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/me',
    summary: 'Get the signed-in staff member or key, and its practice',
    access: requireStaff(KEY_ROLES),
    response: StaffProfileSchema,
    handle: async ({ db }, { scope }) => ({
      id: scope.actor.id,
      name: scope.actor.name ?? '',
      role: scope.role,
      practice: await getPractice(db, scope.practiceId),
    }),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/staff/keys/{id}',
    summary: 'Revoke a practice key',
    access: requireStaff(['manager']),
    params: IdParamsSchema,
    handle: (services, { scope, params }) => revokeKey(services, scope, params.id),
  }),
];

export const practiceSocketRoute = defineSocketRoute({
  path: '/staff/live',
  summary: "Follow changes to the practice's appointments, preregistrations and threads",
  access: requireStaff(),
  params: v.object({}),
  getTopic: ({ scope }) => getPracticeTopic(scope.practiceId),
});
