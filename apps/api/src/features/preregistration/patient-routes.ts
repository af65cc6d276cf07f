import { DemographicsSchema, DemographicsUpdateSchema, IdSchema } from '@portal/domain';
import * as v from 'valibot';
import { requirePatient, selectChart } from '../../access/patient-access';
import { defineRoute, PatientIdSchema } from '../../http/route';
import { ownAppointment } from '../appointments/patient-routes';
import { getDemographics } from './demographics';
import { correctDemographics, submitPreregistration } from './submit';

export const ownDemographics = {
  path: '/demographics/{patientId}',
  description:
    '`practiceId` selects the chart of a patient who has several. The default is the first.',
  access: requirePatient('params'),
  params: PatientIdSchema,
  query: v.object({ practiceId: v.optional(IdSchema) }),
  response: DemographicsSchema,
};

export const patientPreregistrationRoutes = [
  defineRoute({
    ...ownAppointment,
    method: 'POST',
    path: '/appointments/{id}/preregistration',
    summary: 'Submit preregistration',
    body: DemographicsUpdateSchema,
    handle: (services, { scope, params, body }) =>
      submitPreregistration(services, scope, params.id, body),
  }),
  defineRoute({
    ...ownDemographics,
    method: 'GET',
    summary: "Get a patient's demographics",
    handle: ({ db }, { scope, query }) => getDemographics(db, selectChart(scope, query.practiceId)),
  }),
  defineRoute({
    ...ownDemographics,
    method: 'PUT',
    summary: "Correct a patient's demographics",
    body: DemographicsUpdateSchema,
    handle: (services, { scope, query, body }) =>
      correctDemographics(services, selectChart(scope, query.practiceId), body),
  }),
];
