import {
  createPageSchema,
  PageQuerySchema,
  PreregistrationSchema,
  PreregistrationSummarySchema,
} from '@portal/domain';
import { requireStaff, requireStaffItem } from '../../access/staff-access';
import { preregistrations } from '../../db/schema/preregistration';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { countUnreviewedSubmissions, listUnreviewedSubmissions, markReviewed } from './review';

export const staffPreregistrationRoutes = [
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
    method: 'GET',
    path: '/staff/preregistrations/summary',
    summary: 'Count the unreviewed preregistrations',
    access: requireStaff(),
    response: PreregistrationSummarySchema,
    handle: async ({ db }, { scope }) => ({
      unreviewedCount: await countUnreviewedSubmissions(db, scope),
    }),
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
