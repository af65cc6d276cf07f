import { readResponse } from '@portal/api-client';
import { RecipientCountSchema, StaffBroadcastSchema } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';

export const BROADCAST_QUERY_KEY = ['broadcast'] as const;

export function useBroadcasts() {
  return usePagedQuery({
    queryKey: [...BROADCAST_QUERY_KEY, 'list'],
    itemSchema: StaffBroadcastSchema,
    requestPage: (api, cursor) => api.GET('/staff/broadcasts', { params: { query: { cursor } } }),
  });
}

export function useRecipientCount() {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...BROADCAST_QUERY_KEY, 'recipient-count'],
    queryFn: () => readResponse(RecipientCountSchema, api.GET('/staff/broadcasts/recipient-count')),
  });
}
