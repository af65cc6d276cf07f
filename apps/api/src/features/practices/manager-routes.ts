import {
  createPageSchema,
  IssuedPracticeKeySchema,
  NewPracticeKeySchema,
  NewStaffMemberSchema,
  PageQuerySchema,
  PracticeKeySchema,
  PracticeSettingsSchema,
  PracticeUpdateSchema,
  StaffCredentialsSchema,
  StaffMemberSchema,
  StaffMemberUpdateSchema,
  VersionCheckSchema,
} from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { addKey, listKeys, revokeKey } from './keys';
import { getSettings, updateSettings } from './settings';
import { addStaffMember, listStaffMembers, updateStaffMember } from './staff-members';
import { resetPassword } from './staff-passwords';

const managerAccess = requireStaff(['manager']);

export const managerPracticeRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/practice',
    summary: "Get the practice's settings",
    access: managerAccess,
    response: PracticeSettingsSchema,
    handle: ({ db }, { scope }) => getSettings(db, scope),
  }),
  defineRoute({
    method: 'PUT',
    path: '/staff/practice',
    summary: "Change the practice's settings",
    description: 'Check-in reminders and the end of each active `child` grant follow the change.',
    access: managerAccess,
    body: PracticeUpdateSchema,
    response: PracticeSettingsSchema,
    handle: ({ db }, { scope, body }) => updateSettings(db, scope, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/members',
    summary: 'List staff members',
    access: managerAccess,
    query: PageQuerySchema,
    response: createPageSchema(StaffMemberSchema),
    handle: ({ db }, { scope, query }) => listStaffMembers(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/members',
    summary: 'Add a staff member with a temporary password',
    access: managerAccess,
    body: NewStaffMemberSchema,
    response: StaffCredentialsSchema,
    status: 201,
    handle: ({ db }, { scope, body }) => addStaffMember(db, scope, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/staff/members/{id}',
    summary: 'Change or deactivate a staff member',
    access: managerAccess,
    params: IdParamsSchema,
    body: StaffMemberUpdateSchema,
    response: StaffMemberSchema,
    handle: (services, { scope, params, body }) =>
      updateStaffMember(services, scope, params.id, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/members/{id}/reset-password',
    summary: 'Give a colleague a temporary password and end their sessions',
    access: managerAccess,
    params: IdParamsSchema,
    body: VersionCheckSchema,
    response: StaffCredentialsSchema,
    handle: (services, { scope, params, body }) => resetPassword(services, scope, params.id, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/keys',
    summary: 'List the practice keys that are not revoked',
    access: managerAccess,
    query: PageQuerySchema,
    response: createPageSchema(PracticeKeySchema),
    handle: ({ db }, { scope, query }) => listKeys(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/keys',
    summary: 'Create a practice key',
    description: 'The response holds the only copy of the key.',
    access: managerAccess,
    body: NewPracticeKeySchema,
    response: IssuedPracticeKeySchema,
    status: 201,
    handle: ({ db }, { scope, body }) => addKey(db, scope, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/staff/keys/{id}',
    summary: 'Revoke a practice key',
    access: managerAccess,
    params: IdParamsSchema,
    handle: (services, { scope, params }) => revokeKey(services, scope, params.id),
  }),
];
