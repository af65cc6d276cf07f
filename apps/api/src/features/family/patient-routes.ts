import { DemographicsPatchSchema, FamilySchema } from '@portal/domain';
import { familyAccess, selectChart } from '../../access/patient-access';
import { defineRoute } from '../../http/route';
import { ownDemographics } from '../preregistration/patient-routes';
import { patchDemographics } from './patch-demographics';
import { getFamily } from './queries';

export const familyRoutes = [
  defineRoute({
    method: 'GET',
    path: '/family',
    summary: "Get every patient's unread counts and upcoming visits",
    access: familyAccess,
    response: FamilySchema,
    handle: ({ db }, { scope }) => getFamily(db, scope),
  }),
  defineRoute({
    ...ownDemographics,
    method: 'PATCH',
    summary: "Correct only a patient's address or insurance",
    body: DemographicsPatchSchema,
    handle: (services, { scope, query, body }) =>
      patchDemographics(services, selectChart(scope, query.practiceId), body),
  }),
];
