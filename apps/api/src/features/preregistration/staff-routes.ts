import {
  createPageSchema,
  DemographicsSchema,
  PageQuerySchema,
  PreregistrationSchema,
} from '@portal/domain';
import { requireStaff, requireStaffItem, staffChartInPath } from '../../access/staff-access';
import { preregistrations } from '../../db/schema/preregistration';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { getDemographics } from './demographics';
import { listUnreviewedSubmissions, markReviewed } from './review';

export const staffPreregistrationRoutes = [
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
    method: 'GET',
    path: '/staff/preregistrations',
    summary: 'List unreviewed preregistrations, oldest first',
    access: requireStaff(),
    query: PageQuerySchema,
    response: createPageSchema(PreregistrationSchema),
    handle: ({ db }, { scope, query }) => listUnreviewedSubmissions(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/preregistrations/{id}/review',
    summary: 'Mark a preregistration as reviewed',
    access: requireStaffItem(preregistrations),
    params: IdParamsSchema,
    handle: (services, { scope, params }) => markReviewed(services, scope, params.id),
  }),
];
