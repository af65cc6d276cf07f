import { AddPatientSchema, createPageSchema, PageQuerySchema, PatientSchema } from '@portal/domain';
import { familyAccess } from '../../access/patient-access';
import { defineRoute } from '../../http/route';
import { addPatient, listPatients } from './patients';

export const patientFamilyRoutes = [
  defineRoute({
    method: 'GET',
    path: '/patients',
    summary: "List the account's patients",
    access: familyAccess,
    query: PageQuerySchema,
    response: createPageSchema(PatientSchema),
    handle: ({ db }, { scope, query }) => listPatients(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/patients',
    summary: 'Add a patient, or another practice of a patient, by invite code',
    access: familyAccess,
    body: AddPatientSchema,
    response: PatientSchema,
    status: 201,
    handle: (services, { scope, body, clientAddress }) =>
      addPatient(services, scope, body.inviteCode, clientAddress),
  }),
];
