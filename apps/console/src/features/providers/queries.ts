import { readAllPages, readResponse } from '@portal/api-client';
import { createPageSchema, MAX_PAGE_SIZE, StaffProviderSchema } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';

export const PROVIDER_QUERY_KEY = ['provider'] as const;
const ProviderPageSchema = createPageSchema(StaffProviderSchema);

/** Includes inactive providers, who can still have booked visits. */
export function useProviders() {
  const { api } = useStaff();
  return useQuery({
    queryKey: PROVIDER_QUERY_KEY,
    queryFn: () =>
      readAllPages((cursor) => {
        const query = { cursor, limit: MAX_PAGE_SIZE, includeInactive: true };
        return readResponse(ProviderPageSchema, api.GET('/staff/providers', { params: { query } }));
      }),
  });
}
