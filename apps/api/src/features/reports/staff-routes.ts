import { MAX_REPORT_DAYS, PracticeReportSchema, ReportQuerySchema } from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { createCsvStream, CSV_RESPONSE } from '../../http/csv';
import { defineRoute } from '../../http/route';
import { buildReport } from './build-report';
import { REPORT_CSV_COLUMNS } from './csv-columns';

const managerAccess = requireStaff(['manager']);

export const staffReportRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/reports',
    summary: "Get the practice's figures by day, week or month",
    description: `\`from\` and \`to\` are inclusive dates in the practice's time zone, and span at most ${MAX_REPORT_DAYS} days.`,
    access: managerAccess,
    query: ReportQuerySchema,
    response: PracticeReportSchema,
    handle: ({ db }, { scope, query }) => buildReport(db, scope, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/reports/export',
    summary: 'Download the rows of a report, as CSV',
    access: managerAccess,
    query: ReportQuerySchema,
    ...CSV_RESPONSE,
    async handle({ db }, { scope, query }) {
      const { rows } = await buildReport(db, scope, query);
      return createCsvStream(REPORT_CSV_COLUMNS, rows);
    },
  }),
];
