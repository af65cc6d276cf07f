import {
  ChartCorrectionSchema,
  ChartDetailsSchema,
  ChartSchema,
  ChartSearchSchema,
  createPageSchema,
  DemographicsSchema,
  DemographicsUpdateSchema,
  GrantSchema,
  InviteSchema,
  NewChartSchema,
  NewInviteSchema,
  PageQuerySchema,
} from '@portal/domain';
import { requireStaff, requireStaffItem, staffChartInPath } from '../../access/staff-access';
import { grants } from '../../db/schema/patients';
import { defineRoute, IdempotencyHeadersSchema, IdParamsSchema } from '../../http/route';
import { getDemographics } from '../preregistration/demographics';
import { addChart } from './add-chart';
import { getChart } from './charts';
import { correctChart, correctChartDemographics } from './correct-chart';
import { listGrants, revokeGrant } from './grants';
import { issueInvite } from './issue-invite';
import { revokeInvites } from './revoke-invites';
import { searchCharts } from './search-charts';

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
    path: '/staff/patients/search',
    summary: 'Search patients without putting the search text in a URL',
    description:
      "`q` may end with a birth date, such as 1/2/2015 or Jan 2 2015. The practice's country gives the order of day and month.",
    access: requireStaff(),
    body: ChartSearchSchema,
    response: createPageSchema(ChartSchema),
    handle: ({ db }, { scope, body }) => searchCharts(db, scope, body),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/patients',
    summary: 'Add a patient',
    description: 'Repeating an `Idempotency-Key` returns the stored patient.',
    access: requireStaff(),
    headers: IdempotencyHeadersSchema,
    body: NewChartSchema,
    response: ChartSchema,
    status: 201,
    handle: ({ db }, { scope, body, headers }) =>
      addChart(db, scope, body, headers['idempotency-key']),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/patients/{id}',
    summary: 'Get a patient',
    access: staffChartInPath,
    params: IdParamsSchema,
    response: ChartDetailsSchema,
    handle: ({ db }, { scope }) => getChart(db, scope),
  }),
  defineRoute({
    method: 'PUT',
    path: '/staff/patients/{id}',
    summary: "Correct a patient's name, birth date or record number",
    description: 'A corrected birth date moves the end of every `child` grant.',
    access: staffChartInPath,
    params: IdParamsSchema,
    body: ChartCorrectionSchema,
    response: ChartDetailsSchema,
    handle: ({ db }, { scope, body }) => correctChart(db, scope, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/patients/{id}/demographics',
    summary: "Get a patient's demographics",
    access: staffChartInPath,
    params: IdParamsSchema,
    response: DemographicsSchema,
    handle: ({ db }, { scope }) => getDemographics(db, scope),
  }),
  defineRoute({
    method: 'PUT',
    path: '/staff/patients/{id}/demographics',
    summary: "Correct a patient's demographics",
    description: 'Any field may be empty.',
    access: staffChartInPath,
    params: IdParamsSchema,
    body: DemographicsUpdateSchema,
    response: DemographicsSchema,
    handle: ({ db }, { scope, body }) => correctChartDemographics(db, scope, body),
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
    method: 'DELETE',
    path: '/staff/patients/{id}/invites',
    summary: "Invalidate a patient's unused invite codes",
    access: staffChartInPath,
    params: IdParamsSchema,
    handle: ({ db }, { scope }) => revokeInvites(db, scope),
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
