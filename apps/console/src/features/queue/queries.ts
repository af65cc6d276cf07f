import { type ApiClient, assertSuccess, readResponse } from '@portal/api-client';
import { type DelayUpdate, ProviderDelaysSchema } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { useDateFormatter } from '../../wording/use-date-formatter';

export const DELAY_QUERY_KEY = ['delay'] as const;

/** The key holds the date, so that a page left open overnight drops yesterday's delays. */
export function useProviderDelays() {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...DELAY_QUERY_KEY, useDateFormatter().today],
    queryFn: () => readResponse(ProviderDelaysSchema, api.GET('/staff/delays')),
    select: ({ delays }) => delays,
  });
}

export function saveDelay(api: ApiClient, providerId: string, body: DelayUpdate) {
  const params = { path: { id: providerId } };
  return assertSuccess(api.PUT('/staff/providers/{id}/delay', { params, body }));
}
