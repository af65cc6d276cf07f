import {
  AuditEventSchema,
  AuditFilterSchema,
  AuditSearchSchema,
  createPageSchema,
} from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { CSV_RESPONSE } from '../../http/csv';
import { defineRoute } from '../../http/route';
import { exportEvents } from './export';
import { searchEvents } from './search';

const managerAccess = requireStaff(['manager']);

export const staffAuditRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/audit-events',
    summary: "Search the practice's audit trail, newest first",
    description: "`from` and `to` are inclusive dates in the practice's time zone.",
    access: managerAccess,
    query: AuditSearchSchema,
    response: createPageSchema(AuditEventSchema),
    handle: ({ db }, { scope, query }) => searchEvents(db, scope, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/audit-events/export',
    summary: 'Download every event that matches a search, as CSV',
    access: managerAccess,
    query: AuditFilterSchema,
    ...CSV_RESPONSE,
    handle: ({ db }, { scope, query }) => exportEvents(db, scope, query),
  }),
];
