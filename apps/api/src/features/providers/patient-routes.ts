import {
  createPageSchema,
  PageQuerySchema,
  ProviderSchema,
  ProviderSearchSchema,
  SpecialtySchema,
} from '@portal/domain';
import { accountAccess } from '../../access/patient-access';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { getProvider, listSpecialties } from './queries';
import { searchProviders } from './search-providers';

export const patientProviderRoutes = [
  defineRoute({
    method: 'GET',
    path: '/providers',
    summary: 'Search the provider directory',
    description:
      'Every word of `q` must occur in the name, specialty, practice or city, ignoring case and accents.',
    access: accountAccess,
    query: ProviderSearchSchema,
    response: createPageSchema(ProviderSchema),
    handle: ({ db }, { query }) => searchProviders(db, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/providers/specialties',
    summary: 'List the specialties in the directory',
    access: accountAccess,
    query: PageQuerySchema,
    response: createPageSchema(SpecialtySchema),
    handle: ({ db }, { query }) => listSpecialties(db, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/providers/{id}',
    summary: 'Get a provider',
    access: accountAccess,
    params: IdParamsSchema,
    response: ProviderSchema,
    handle: ({ db }, { params }) => getProvider(db, params.id),
  }),
];
