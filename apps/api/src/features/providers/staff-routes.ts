import {
  createPageSchema,
  NewProviderSchema,
  ProviderSchema,
  ProviderSearchSchema,
} from '@portal/domain';
import * as v from 'valibot';
import { requireStaff } from '../../access/staff-access';
import { defineRoute } from '../../http/route';
import { addProvider } from './add-provider';
import { searchProviders } from './queries';

export const staffProviderRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/providers',
    summary: "List the practice's providers",
    access: requireStaff(),
    query: v.omit(ProviderSearchSchema, ['practiceId']),
    response: createPageSchema(ProviderSchema),
    handle: ({ db }, { scope, query }) =>
      searchProviders(db, { ...query, practiceId: scope.practiceId }),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/providers',
    summary: 'Add a provider',
    access: requireStaff(['manager']),
    body: NewProviderSchema,
    response: ProviderSchema,
    status: 201,
    handle: ({ db }, { scope, body }) => addProvider(db, scope, body),
  }),
];
