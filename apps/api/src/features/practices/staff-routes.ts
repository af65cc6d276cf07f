import { PasswordChangeSchema, StaffProfileSchema } from '@portal/domain';
import * as v from 'valibot';
import { requireStaff, staffProfileAccess, staffEnrollmentAccess } from '../../access/staff-access';
import { defineRoute } from '../../http/route';
import { defineSocketRoute } from '../../live/socket-route';
import { getPracticeTopic } from '../../live/topics';
import { changePassword } from '../account/change-password';
import { getTwoStepStatus } from '../two-step/queries';
import { getPractice } from './practices';
import { hasTemporaryPassword } from './staff-passwords';

export const staffPracticeRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/me',
    summary: 'Get the signed-in staff member or key, and its practice',
    access: staffProfileAccess,
    response: StaffProfileSchema,
    handle: async ({ db }, { scope }) => ({
      id: scope.actor.id,
      name: scope.actor.name ?? '',
      role: scope.role,
      mustChangePassword: await hasTemporaryPassword(db, scope),
      twoStep: await getTwoStepStatus(db, scope),
      practice: await getPractice(db, scope.practiceId),
    }),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/me/password',
    summary: 'Change your own password and end your other sessions',
    access: staffEnrollmentAccess,
    body: PasswordChangeSchema,
    handle: (services, { scope, body }) => changePassword(services, scope, body),
  }),
];

export const practiceSocketRoute = defineSocketRoute({
  path: '/staff/live',
  summary: "Follow changes to the practice's appointments, preregistrations and threads",
  access: requireStaff(),
  params: v.object({}),
  openFeed: ({ scope }) => ({ topics: [getPracticeTopic(scope.practiceId)] }),
});
