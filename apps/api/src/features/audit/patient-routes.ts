import { createPageSchema, PageQuerySchema, RecordViewSchema } from '@portal/domain';
import * as v from 'valibot';
import { requirePatient } from '../../access/patient-access';
import { defineRoute, PatientIdSchema } from '../../http/route';
import { listRecordViews } from './record-views';

export const patientAuditRoutes = [
  defineRoute({
    method: 'GET',
    path: '/record-views',
    summary: "List who else viewed a patient's record, newest first",
    access: requirePatient('query'),
    query: v.object({ ...PatientIdSchema.entries, ...PageQuerySchema.entries }),
    response: createPageSchema(RecordViewSchema),
    handle: ({ db }, { scope, query }) => listRecordViews(db, scope, query),
  }),
];
