import {
  ChartSchema,
  ChartSearchSchema,
  createPageSchema,
  GrantSchema,
  InviteSchema,
  NewChartSchema,
  NewInviteSchema,
  PageQuerySchema,
} from '@portal/domain';
import { requireStaff, requireStaffItem, staffChartInPath } from '../../access/staff-access';
import { grants } from '../../db/schema/patients';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { addChart, getChart, searchCharts } from './charts';
import { listGrants, revokeGrant } from './grants';
import { issueInvite } from './issue-invite';

export const staffPatientRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/patients',
    summary: 'Search patients by name, birth date or record number',
    access: requireStaff(),
    query: ChartSearchSchema,
    response: createPageSchema(ChartSchema),
    handle: ({ db }, { scope, query }) => searchCharts(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/patients',
    summary: 'Add a patient',
    access: requireStaff(),
    body: NewChartSchema,
    response: ChartSchema,
    status: 201,
    handle: ({ db }, { scope, body }) => addChart(db, scope, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/patients/{id}',
    summary: 'Get a patient',
    access: staffChartInPath,
    params: IdParamsSchema,
    response: ChartSchema,
    handle: ({ db }, { scope }) => getChart(db, scope),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/patients/{id}/invites',
    summary: 'Issue an invite code',
    description:
      'The code works once, for 14 days. `relationship` defaults to `child` for a minor and `self` for an adult.',
    access: staffChartInPath,
    params: IdParamsSchema,
    body: NewInviteSchema,
    response: InviteSchema,
    status: 201,
    handle: (services, { scope, body }) => issueInvite(services, scope, body.relationship),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/patients/{id}/grants',
    summary: 'List the accounts that have access to a patient',
    access: staffChartInPath,
    params: IdParamsSchema,
    query: PageQuerySchema,
    response: createPageSchema(GrantSchema),
    handle: ({ db }, { scope, query }) => listGrants(db, scope, query),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/staff/grants/{id}',
    summary: "Revoke an account's access",
    description: "Also invalidates the patient's unused invite codes for the same relationship.",
    access: requireStaffItem(grants),
    params: IdParamsSchema,
    handle: (services, { scope, params }) => revokeGrant(services, scope, params.id),
  }),
];
