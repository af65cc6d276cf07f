import { createPageSchema, PageQuerySchema, RecordGrantSchema } from '@portal/domain';
import * as v from 'valibot';
import { ownRecordAccess, ownRecordGrantAccess } from '../../access/own-record-access';
import { defineRoute, IdParamsSchema, PatientIdSchema } from '../../http/route';
import { revokeGrant } from '../patients/grants';
import { listRecordGrants } from './record-grants';

export const patientGuardianshipRoutes = [
  defineRoute({
    method: 'GET',
    path: '/grants',
    summary: "List the other accounts with access to the caller's own record",
    description: 'Only for an adult with a `self` grant. Other holders receive `not_own_record`.',
    access: ownRecordAccess,
    query: v.object({ ...PatientIdSchema.entries, ...PageQuerySchema.entries }),
    response: createPageSchema(RecordGrantSchema),
    handle: ({ db }, { scope, query }) => listRecordGrants(db, scope, query),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/grants/{id}',
    summary: "Revoke an account's access to the caller's own record",
    access: ownRecordGrantAccess,
    params: IdParamsSchema,
    handle: (services, { scope, params }) => revokeGrant(services, scope, params.id),
  }),
];
