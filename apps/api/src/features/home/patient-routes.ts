import { HomeSchema } from '@portal/domain';
import { requirePatient } from '../../access/patient-access';
import { defineRoute, PatientIdSchema } from '../../http/route';
import { getHome } from './queries';

export const patientHomeRoutes = [
  defineRoute({
    method: 'GET',
    path: '/home',
    summary: "Get a patient's next appointment and unread counts",
    access: requirePatient('query'),
    query: PatientIdSchema,
    response: HomeSchema,
    handle: ({ db }, { scope }) => getHome(db, scope),
  }),
];
