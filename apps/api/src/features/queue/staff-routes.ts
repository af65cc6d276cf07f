import { DelayUpdateSchema, ProviderDelaysSchema } from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { listProviderDelays, setProviderDelay } from './delays';

export const staffQueueRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/delays',
    summary: "List today's announced delays",
    access: requireStaff(),
    response: ProviderDelaysSchema,
    handle: async ({ db }, { scope }) => ({ delays: await listProviderDelays(db, scope) }),
  }),
  defineRoute({
    method: 'PUT',
    path: '/staff/providers/{id}/delay',
    summary: "Announce, change or clear a provider's delay for today",
    description:
      '0 `minutes` clears it. Answers `version_conflict` when `expectedMinutes` is outdated.',
    access: requireStaff(),
    params: IdParamsSchema,
    body: DelayUpdateSchema,
    handle: (services, { scope, params, body }) =>
      setProviderDelay(services, scope, params.id, body),
  }),
];
