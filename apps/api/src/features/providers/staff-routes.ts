import {
  createPageSchema,
  NewProviderSchema,
  ProviderUpdateSchema,
  StaffProviderSchema,
  StaffProviderSearchSchema,
} from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { addProvider } from './add-provider';
import { searchStaffProviders } from './search-providers';
import { updateProvider } from './update-provider';

export const staffProviderRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/providers',
    summary: "List the practice's providers",
    access: requireStaff(),
    query: StaffProviderSearchSchema,
    response: createPageSchema(StaffProviderSchema),
    handle: ({ db }, { scope, query }) =>
      searchStaffProviders(db, { ...query, practiceId: scope.practiceId }),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/providers',
    summary: 'Add a provider',
    access: requireStaff(['manager']),
    body: NewProviderSchema,
    response: StaffProviderSchema,
    status: 201,
    handle: ({ db }, { scope, body }) => addProvider(db, scope, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/staff/providers/{id}',
    summary: 'Change or deactivate a provider',
    description:
      'An inactive provider leaves the directory and takes no new visit. Booked visits stay.',
    access: requireStaff(['manager']),
    params: IdParamsSchema,
    body: ProviderUpdateSchema,
    response: StaffProviderSchema,
    handle: ({ db }, { scope, params, body }) => updateProvider(db, scope, params.id, body),
  }),
];
